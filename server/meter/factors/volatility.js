import { HALF_YEAR, MONTH, PERIOD_NAMES, QUARTER, WEEK } from '../periods.js';
import {
  computeMaxDrawdown,
  computeMeanBy,
  computeStandardDeviation,
  findMaximum,
  findMinimum,
} from '../statistics.js';

function computeDownsideRatio(returns) {
  const downsideVariance = computeMeanBy(returns, (value) => (value < 0 ? value * value : 0));
  return downsideVariance / computeMeanBy(returns, (value) => value * value);
}

/** Rises with kurtosis, but is far less sensitive to a single outlier. */
function computeTailRatio(returns) {
  return computeStandardDeviation(returns) / computeMeanBy(returns, Math.abs);
}

export const VOLATILITY_FACTORS = [
  ...[WEEK, MONTH, QUARTER].map((barCount) => ({
    id: `volatility_ratio_${barCount}`,
    name: `Price swings over ${PERIOD_NAMES[barCount]}`,
    neutralValue: 1,
    aboveText: `Jumpier than usual over ${PERIOD_NAMES[barCount]}`,
    belowText: `Calmer than usual over ${PERIOD_NAMES[barCount]}`,
    compute: ({ asset }) => asset.getVolatility(barCount) / asset.yearVolatility,
  })),
  {
    id: 'atr',
    name: 'Gap between daily highs and lows',
    indicatorName: 'ATR',
    neutralValue: 1.4,
    aboveText: 'Wide daily price ranges',
    belowText: 'Narrow daily price ranges',
    compute: ({ asset, indicators }) => indicators.atr / asset.close / asset.yearVolatility,
  },
  {
    id: 'downside_ratio',
    name: 'Share of swings that were drops',
    neutralValue: 0.5,
    aboveText: 'Its big moves were mostly drops',
    belowText: 'Its big moves were mostly gains',
    compute: ({ asset }) => computeDownsideRatio(asset.getReturns(QUARTER)),
  },
  {
    id: 'tail_ratio',
    name: 'Sudden jumps and drops',
    neutralValue: 1.25,
    aboveText: 'Has had sudden large moves',
    belowText: 'Few sudden large moves',
    compute: ({ asset }) => computeTailRatio(asset.getReturns(QUARTER)),
  },
  {
    id: 'max_daily_gain',
    name: 'Biggest one-day gain this month',
    neutralValue: 2,
    aboveText: 'A big one-day gain this month',
    belowText: 'No big one-day gain this month',
    compute: ({ asset }) => findMaximum(asset.getReturns(MONTH)) / asset.yearVolatility,
  },
  {
    id: 'max_daily_loss',
    name: 'Biggest one-day drop this month',
    neutralValue: 2,
    aboveText: 'A big one-day drop this month',
    belowText: 'No big one-day drop this month',
    compute: ({ asset }) => -findMinimum(asset.getReturns(MONTH)) / asset.yearVolatility,
  },
  {
    id: 'ulcer_index',
    name: 'Depth of recent dips',
    indicatorName: 'Ulcer Index',
    neutralValue: 150,
    aboveText: 'Recent dips were deep',
    belowText: 'Recent dips were shallow',
    compute: ({ asset, indicators }) => indicators.ulcer / asset.yearVolatility,
  },
  {
    id: 'max_drawdown',
    name: 'Size of the worst fall in 6 months',
    neutralValue: 11,
    aboveText: 'A deep fall within 6 months',
    belowText: 'No deep fall in 6 months',
    compute: ({ asset }) => computeMaxDrawdown(asset.getCloses(HALF_YEAR)) / asset.yearVolatility,
  },
];
