import { HALF_YEAR, MONTH, PERIOD_NAMES, QUARTER, YEAR } from '../periods.js';
import { computeMeanBy, findMaximum, findMinimum } from '../statistics.js';

const MONTH_OFFSETS = Array.from({ length: 11 }, (_, monthIndex) => monthIndex * MONTH);

function computeRangePosition(closes) {
  const minimum = findMinimum(closes);
  return (closes.at(-1) - minimum) / (findMaximum(closes) - minimum);
}

export const MOMENTUM_FACTORS = [
  ...[MONTH, QUARTER, HALF_YEAR, YEAR].map((barCount) => ({
    id: `return_${barCount}`,
    name: `Return over ${PERIOD_NAMES[barCount]}`,
    aboveText: `Up over ${PERIOD_NAMES[barCount]}`,
    belowText: `Down over ${PERIOD_NAMES[barCount]}`,
    compute: ({ asset }) => asset.getScaledReturn(barCount),
  })),
  {
    id: 'seasonal_return',
    name: 'Return in the coming month last year',
    aboveText: 'Rose at this time last year',
    belowText: 'Fell at this time last year',
    compute: ({ asset }) => asset.getScaledReturn(MONTH, YEAR - MONTH),
  },
  {
    id: 'up_day_ratio',
    name: 'Share of up days in 3 months',
    aboveText: 'More up days than down days',
    belowText: 'More down days than up days',
    compute: ({ asset }) => computeMeanBy(asset.getReturns(QUARTER), Math.sign),
  },
  {
    id: 'up_month_ratio',
    name: 'Share of up months in a year',
    neutralValue: 5.5,
    aboveText: 'Rose in most recent months',
    belowText: 'Did not rise in most recent months',
    compute: ({ asset }) =>
      MONTH_OFFSETS.filter((offset) => asset.getTotalReturn(MONTH, offset) > 0).length,
  },
  {
    id: 'year_high_distance',
    name: 'Price against its 12-month high',
    neutralValue: -10,
    aboveText: 'Not far from its 12-month high',
    belowText: 'Far below its 12-month high',
    compute: ({ asset }) => asset.getDistanceFromHigh(YEAR),
  },
  {
    id: 'year_low_distance',
    name: 'Rise from its 12-month low',
    neutralValue: 10,
    aboveText: 'Far above its 12-month low',
    belowText: 'Not far from its 12-month low',
    compute: ({ asset }) =>
      asset.getScaledDistance(asset.close, findMinimum(asset.getCloses(YEAR))),
  },
  {
    id: 'range_position',
    name: 'Price within its 3-month range',
    neutralValue: 0.5,
    aboveText: 'High in its 3-month range',
    belowText: 'Low in its 3-month range',
    compute: ({ asset }) => computeRangePosition(asset.getCloses(QUARTER)),
  },
];
