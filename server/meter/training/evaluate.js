import { simulateLabelStrategy } from '../../../domain/backtest.js';
import { METER_LABELS } from '../../../domain/meter.js';
import { measurePerformance } from '../../backtest/performance.js';
import { runBacktest } from '../../backtest/runBacktest.js';
import { computeScoreSeries } from '../scoreSeries.js';
import { computeMean } from '../statistics.js';

const FIRST_DATE = '2010-01-01';
const AVERAGE_BAR_COUNT = 200;

function simulateAverageRule({ closes }, { period, startIndex }) {
  const labels = period.dates.map((_date, offset) => {
    const end = startIndex + offset + 1;
    const average = computeMean(closes.subarray(end - AVERAGE_BAR_COUNT, end));
    return period.closes[offset] > average ? 'buy' : 'sell';
  });
  return simulateLabelStrategy(period, labels);
}

/** Backtests the meter and both reference strategies on one asset, from 2010. */
export function evaluateAsset(model, { series, marketSeries }) {
  const scores = computeScoreSeries(model, series, marketSeries);
  const backtest = runBacktest({ series, scores }, { from: FIRST_DATE });
  if (!backtest) return null;
  const { dates } = backtest.period;
  return {
    labels: backtest.labels,
    meter: measurePerformance(dates, backtest.meter),
    averageRule: measurePerformance(dates, simulateAverageRule(series, backtest)),
    hold: measurePerformance(dates, backtest.hold),
  };
}

/** For an even count, the upper of the two middle values, so that it is a real asset's result. */
function findMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

export function summarizeEvaluations(evaluations) {
  const findMedians = (strategy) =>
    Object.fromEntries(
      ['endCents', 'sharpeRatio', 'worstFallPct', 'tradeCount'].map((metric) => [
        metric,
        findMedian(evaluations.map((evaluation) => evaluation[strategy][metric])),
      ]),
    );
  const labels = evaluations.flatMap((evaluation) => evaluation.labels);
  return {
    meter: findMedians('meter'),
    averageRule: findMedians('averageRule'),
    hold: findMedians('hold'),
    winCount: evaluations.filter(({ meter, hold }) => meter.endCents > hold.endCents).length,
    labelShares: Object.keys(METER_LABELS).map((label) => ({
      label,
      sharePct: (100 * labels.filter((dayLabel) => dayLabel === label).length) / labels.length,
    })),
  };
}
