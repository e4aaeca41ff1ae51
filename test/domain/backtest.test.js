import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateBuyAndHold, simulateLabelStrategy } from '../../domain/backtest.js';
import { getRangeStartDate } from '../../domain/backtestRanges.js';
import { getMeterLabel } from '../../domain/meter.js';

const ONE_MONTH = {
  dates: ['2020-01-06', '2020-01-07', '2020-01-08', '2020-01-09'],
  opens: [80, 100, 110, 120],
  closes: [90, 105, 115, 150],
};
const THREE_MONTHS = {
  dates: ['2020-01-30', '2020-01-31', '2020-02-28', '2020-03-31'],
  opens: [100, 100, 100, 100],
  closes: [100, 100, 100, 100],
};

const getEndValue = ({ values }) => values.at(-1).toFixed(2);
const listTrades = ({ trades }) => trades.map(({ date, side }) => `${side} ${date}`);

test('the label changes at +30 and −30 inclusive', () => {
  assert.deepEqual([30, 29, -29, -30].map(getMeterLabel), ['buy', 'hold', 'hold', 'sell']);
});

test('buy-and-hold pays 0.1% over the first open', () => {
  // 10,000 / 80.08 × 150
  assert.equal(getEndValue(simulateBuyAndHold(ONE_MONTH)), '18731.27');
});

test('a label is traded at the next open', () => {
  const result = simulateLabelStrategy(ONE_MONTH, ['buy', 'hold', 'sell', 'buy']);
  assert.deepEqual(listTrades(result), ['buy 2020-01-07', 'sell 2020-01-09']);
});

test('a round trip pays 0.1% on each side', () => {
  // 10,000 / 100.10 × 119.88
  const result = simulateLabelStrategy(ONE_MONTH, ['buy', 'hold', 'sell', 'hold']);
  assert.equal(getEndValue(result), '11976.02');
});

test('a label that matches the position makes no trade', () => {
  const result = simulateLabelStrategy(ONE_MONTH, ['sell', 'buy', 'buy', 'buy']);
  assert.deepEqual(listTrades(result), ['buy 2020-01-08']);
});

test('idle cash pays the fee for every month but the final one', () => {
  // 10,000 × 0.9995²
  assert.equal(getEndValue(simulateLabelStrategy(THREE_MONTHS, [])), '9990.00');
});

test('units pay the same fee as cash', () => {
  // 10,000 / 1.001 × 0.9995²
  assert.equal(getEndValue(simulateBuyAndHold(THREE_MONTHS)), '9980.02');
});

test('each range has its start date', () => {
  assert.deepEqual(
    ['5Y', '10Y', 'SINCE_2010', 'ALL'].map((range) => getRangeStartDate(range, '2024-02-29')),
    ['2019-02-28', '2014-02-28', '2010-01-01', undefined],
  );
});
