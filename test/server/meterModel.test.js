import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runBacktest } from '../../server/backtest/runBacktest.js';
import { createBarSeries } from '../../server/history/barSeries.js';
import { explainLatestScore } from '../../server/meter/explainScore.js';
import { computeFactorRows } from '../../server/meter/factorRows.js';
import { FACTORS } from '../../server/meter/factors/index.js';
import { readModelFile } from '../../server/meter/modelFile.js';
import { findYearlyFit } from '../../server/meter/score.js';
import { computeScoreSeries } from '../../server/meter/scoreSeries.js';
import { computeCorrelation } from '../../server/meter/statistics.js';
import { fitWalkForward } from '../../server/meter/training/fitModel.js';
import { createRandomBars } from '../support/randomBars.js';

const MODEL = readModelFile().models.securities;
const BARS = createRandomBars({ seed: 1, barCount: 1400 });
const MARKET_BARS = createRandomBars({ seed: 2, barCount: 1400 });
const MARKET_SERIES = createBarSeries(MARKET_BARS);

const explainBars = (bars, marketSeries = MARKET_SERIES) =>
  explainLatestScore(MODEL, createBarSeries(bars), marketSeries);
const listGroupValues = ({ factors }, groupName) =>
  new Set(factors.filter(({ group }) => group === groupName).map(({ value }) => value));

test('no two of at least 60 factors are near copies', () => {
  const rows = computeFactorRows(createBarSeries(BARS), MARKET_SERIES);
  const columns = FACTORS.map((_factor, index) => rows.map(({ rawValues }) => rawValues[index]));
  assert.ok(columns.length >= 60);
  for (const [index, column] of columns.entries()) {
    for (const [otherIndex, otherColumn] of columns.slice(0, index).entries()) {
      const correlation = Math.abs(computeCorrelation(column, otherColumn));
      assert.ok(correlation < 0.99, `${FACTORS[index].id} and ${FACTORS[otherIndex].id}`);
    }
  }
});

test('the live score from the last 252 bars equals the backtest score', () => {
  const scores = computeScoreSeries(MODEL, createBarSeries(BARS), MARKET_SERIES);
  for (let end = 252; end <= BARS.length; end += 7) {
    assert.equal(explainBars(BARS.slice(end - 252, end)).score, scores[end - 1]);
  }
});

test('weight × value over all factors rounds to the score', () => {
  for (let end = 252; end <= BARS.length; end += 23) {
    const { score, factors } = explainBars(BARS.slice(0, end));
    const sum = factors.reduce((total, { weight, value }) => total + weight * value, 0);
    assert.ok(Math.abs(sum - score) < 0.51, `sum ${sum}, score ${score}`);
  }
});

test('251 bars have no score', () => {
  assert.deepEqual(explainBars(BARS.slice(0, 251)), { score: null, label: null, factors: [] });
});

test('a year of flat prices has no score', () => {
  assert.equal(explainBars(BARS.map(({ date }) => ({ date, close: '1.1' }))).score, null);
});

test('a flat month is neutral, not overbought', () => {
  const flatBars = BARS.slice(300, 330).map(({ date }) => ({ date, close: BARS[299].close }));
  const { factors } = explainBars([...BARS.slice(0, 300), ...flatBars]);
  assert.equal(factors.find(({ id }) => id === 'rsi').value, 0);
});

test('closes without volume score with neutral volume factors', () => {
  const result = explainBars(BARS.map(({ date, close }) => ({ date, close })));
  assert.ok(Number.isInteger(result.score));
  assert.deepEqual(listGroupValues(result, 'volume'), new Set([0]));
});

test('a missing market history scores with neutral market factors', () => {
  const result = explainBars(BARS, createBarSeries([]));
  assert.ok(Number.isInteger(result.score));
  assert.deepEqual(listGroupValues(result, 'market_state'), new Set([0]));
});

test('the score does not depend on the price unit', () => {
  const splitSeries = createBarSeries(BARS, () => 10_000_000);
  assert.equal(
    explainLatestScore(MODEL, splitSeries, MARKET_SERIES).score,
    explainBars(BARS).score,
  );
});

describe('no look-ahead', () => {
  const CHANGE_DATE = '2026-01-01';
  const CHANGE_INDEX = BARS.findIndex(({ date }) => date === CHANGE_DATE);
  const OTHER_BARS = createRandomBars({ seed: 3, barCount: BARS.length });

  const keepBars = (bars) => bars;
  const replaceLaterBars = (bars) => [
    ...bars.slice(0, CHANGE_INDEX),
    ...OTHER_BARS.slice(CHANGE_INDEX),
  ];

  function scoreHistory(transformBars) {
    const series = createBarSeries(transformBars(BARS));
    const marketSeries = createBarSeries(transformBars(MARKET_BARS));
    return { series, scores: computeScoreSeries(MODEL, series, marketSeries) };
  }

  function fitHistory(transformBars) {
    const assets = [4, 5, 6, 7].map((seed) => ({
      series: createBarSeries(transformBars(createRandomBars({ seed, barCount: BARS.length }))),
      marketSeries: createBarSeries(transformBars(MARKET_BARS)),
    }));
    return { fits: fitWalkForward(assets, MODEL.settings) };
  }

  test('changing later bars changes no earlier score', () => {
    const [original, changed] = [keepBars, replaceLaterBars].map(scoreHistory);
    assert.deepEqual(changed.scores.slice(0, CHANGE_INDEX), original.scores.slice(0, CHANGE_INDEX));
    assert.notDeepEqual(changed.scores, original.scores);
  });

  test("changing later bars changes no trade up to that day's open", () => {
    const [original, changed] = [keepBars, replaceLaterBars].map((transformBars) =>
      runBacktest(scoreHistory(transformBars), {})
        .meter.trades.filter(({ date }) => date <= CHANGE_DATE)
        .map(({ date, side }) => ({ date, side })),
    );
    assert.ok(original.length > 2);
    assert.deepEqual(changed, original);
  });

  test("changing a year's bars changes the next year's weights and not its own", () => {
    const [original, changed] = [keepBars, replaceLaterBars].map(fitHistory);
    assert.equal(findYearlyFit(original, '2026-12-31').year, 2026);
    assert.deepEqual(findYearlyFit(changed, '2026-12-31'), findYearlyFit(original, '2026-12-31'));
    assert.notDeepEqual(
      findYearlyFit(changed, '2027-01-01'),
      findYearlyFit(original, '2027-01-01'),
    );
  });

  test('bars from before the first fitted year have no score', () => {
    const bars = createRandomBars({ seed: 1, barCount: 400, lastDate: '1985-06-01' });
    assert.equal(explainBars(bars).score, null);
  });
});
