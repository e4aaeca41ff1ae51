import { HALF_YEAR, MONTH, PERIOD_NAMES, QUARTER, WEEK, YEAR } from '../periods.js';
import { computeCorrelation, computeCovariance, computeMeanBy } from '../statistics.js';

function computeOutperformingDayRatio({ asset, market }) {
  const returns = asset.getReturns(QUARTER);
  return computeMeanBy(market.getReturns(QUARTER), (marketReturn, index) =>
    Math.sign(returns[index] - marketReturn),
  );
}

export const RELATIVE_STRENGTH_FACTORS = [
  ...[WEEK, MONTH, QUARTER, HALF_YEAR, YEAR].map((barCount) => ({
    id: `excess_return_${barCount}`,
    name: `Return against the market over ${PERIOD_NAMES[barCount]}`,
    aboveText: `Ahead of the market over ${PERIOD_NAMES[barCount]}`,
    belowText: `Behind the market over ${PERIOD_NAMES[barCount]}`,
    compute: ({ asset, market }) =>
      (asset.getTotalReturn(barCount) - market.getTotalReturn(barCount)) / asset.yearVolatility,
  })),
  {
    id: 'outperforming_day_ratio',
    name: 'Share of days it beat the market',
    aboveText: 'Beat the market on most days',
    belowText: 'Trailed the market on most days',
    compute: computeOutperformingDayRatio,
  },
  {
    id: 'beta',
    name: 'Sensitivity to market moves',
    indicatorName: 'Beta',
    neutralValue: 1,
    aboveText: 'Reacts strongly to the market',
    belowText: 'Reacts mildly to the market',
    compute: ({ asset, market }) =>
      computeCovariance(asset.getReturns(YEAR), market.getReturns(YEAR)) /
      market.yearVolatility ** 2,
  },
  {
    id: 'market_correlation',
    name: 'How closely it follows the market',
    neutralValue: 0.5,
    aboveText: 'Moves in step with the market',
    belowText: 'Moves apart from the market',
    compute: ({ asset, market }) =>
      computeCorrelation(asset.getReturns(QUARTER), market.getReturns(QUARTER)),
  },
];
