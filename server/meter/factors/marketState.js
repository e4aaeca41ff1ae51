import { MONTH, PERIOD_NAMES, QUARTER, WEEK, YEAR } from '../periods.js';
import { findMaximum } from '../statistics.js';

export const MARKET_STATE_FACTORS = [
  ...[50, 200].map((barCount) => ({
    id: `market_sma_distance_${barCount}`,
    name: `Market against its ${barCount}-day average`,
    aboveText: `Market is above its ${barCount}-day average`,
    belowText: `Market is below its ${barCount}-day average`,
    compute: ({ market }) => market.getDistanceFromAverage(barCount),
  })),
  ...[WEEK, MONTH, QUARTER, YEAR].map((barCount) => ({
    id: `market_return_${barCount}`,
    name: `Market return over ${PERIOD_NAMES[barCount]}`,
    aboveText: `Market is up over ${PERIOD_NAMES[barCount]}`,
    belowText: `Market is down over ${PERIOD_NAMES[barCount]}`,
    compute: ({ market }) => market.getScaledReturn(barCount),
  })),
  {
    id: 'market_high_ratio',
    name: 'Market against its 12-month high',
    neutralValue: 0.9,
    aboveText: 'Market is within 10% of its high',
    belowText: 'Market is over 10% below its high',
    compute: ({ market }) => market.close / findMaximum(market.getCloses(YEAR)),
  },
  {
    id: 'market_volatility',
    name: 'Market swings this month',
    neutralValue: 0.01,
    aboveText: 'Market swings over 1% a day',
    belowText: 'Market swings under 1% a day',
    compute: ({ market }) => market.getVolatility(MONTH),
  },
  {
    id: 'market_volatility_ratio',
    name: 'Market swings against the past year',
    neutralValue: 1,
    aboveText: 'Market is jumpier than usual',
    belowText: 'Market is calmer than usual',
    compute: ({ market }) => market.getVolatility(MONTH) / market.yearVolatility,
  },
];
