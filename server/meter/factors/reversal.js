import { MONTH, PERIOD_NAMES, WEEK } from '../periods.js';

/** The number of consecutive up days at the end of `returns`, negative for down days. */
function computeStreak(returns) {
  const direction = Math.sign(returns.at(-1));
  const breakIndex = returns.findLastIndex((dailyReturn) => Math.sign(dailyReturn) !== direction);
  return direction * (returns.length - 1 - breakIndex);
}

export const REVERSAL_FACTORS = [
  ...[1, WEEK, 2 * WEEK].map((barCount) => ({
    id: `return_${barCount}`,
    name: `Return over ${PERIOD_NAMES[barCount]}`,
    aboveText: `Up over ${PERIOD_NAMES[barCount]}`,
    belowText: `Down over ${PERIOD_NAMES[barCount]}`,
    compute: ({ asset }) => asset.getScaledReturn(barCount),
  })),
  {
    id: 'streak',
    name: 'Run of up days in a row',
    aboveText: 'On a rising streak',
    belowText: 'On a falling streak',
    compute: ({ asset }) => computeStreak(asset.getReturns(2 * WEEK)),
  },
  {
    id: 'month_high_distance',
    name: 'Price against its 1-month high',
    neutralValue: -2.5,
    aboveText: 'Near its 1-month high',
    belowText: 'Pulled back from its 1-month high',
    compute: ({ asset }) => asset.getDistanceFromHigh(MONTH),
  },
  {
    id: 'rsi',
    name: 'Recent gains against recent losses',
    indicatorName: 'RSI',
    neutralValue: 50,
    aboveText: 'Recent gains outweigh losses',
    belowText: 'Recent losses outweigh gains',
    compute: ({ indicators }) => indicators.rsi,
  },
  {
    id: 'williams_r',
    name: 'Price within its 14-day range',
    indicatorName: 'Williams %R',
    neutralValue: -50,
    aboveText: 'High in its 14-day range',
    belowText: 'Low in its 14-day range',
    compute: ({ indicators }) => indicators.williamsR,
  },
  {
    id: 'percent_b',
    name: 'Price within its normal band',
    indicatorName: 'Bollinger %B',
    neutralValue: 0.5,
    aboveText: 'High in its normal price band',
    belowText: 'Low in its normal price band',
    compute: ({ indicators }) => indicators.percentB,
  },
  {
    id: 'cci',
    name: 'How stretched the price is',
    indicatorName: 'CCI',
    aboveText: 'Price is stretched upward',
    belowText: 'Price is stretched downward',
    compute: ({ indicators }) => indicators.cci,
  },
  {
    id: 'ultimate_oscillator',
    name: 'Buying pressure late in the day',
    indicatorName: 'Ultimate Oscillator',
    neutralValue: 50,
    aboveText: 'Buyers have been winning the day',
    belowText: 'Sellers have been winning the day',
    compute: ({ indicators }) => indicators.ultimate,
  },
];
