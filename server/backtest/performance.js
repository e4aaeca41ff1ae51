import { STARTING_DOLLARS } from '../../domain/backtest.js';
import { roundToPercent } from '../../domain/percent.js';
import { DAY_MS } from '../../domain/time.js';
import { computeMaxDrawdown, computeMean, computeStandardDeviation } from '../meter/statistics.js';

const YEAR_MS = 365.25 * DAY_MS;

export const toCents = (dollars) => Math.round(dollars * 100);

/** Summarizes a simulation. A period under a year is too short to have a yearly return. */
export function measurePerformance(dates, { values, trades }) {
  const yearCount = (Date.parse(dates.at(-1)) - Date.parse(dates[0])) / YEAR_MS;
  const growthRatio = values.at(-1) / STARTING_DOLLARS;
  const returns = values.map((value, index) => value / (values[index - 1] ?? STARTING_DOLLARS) - 1);
  const dailySharpeRatio = computeMean(returns) / computeStandardDeviation(returns) || 0;
  return {
    endCents: toCents(values.at(-1)),
    yearlyReturnPct: yearCount < 1 ? null : roundToPercent(growthRatio ** (1 / yearCount) - 1),
    worstFallPct: roundToPercent(computeMaxDrawdown(Float64Array.of(STARTING_DOLLARS, ...values))),
    sharpeRatio: Math.round(100 * dailySharpeRatio * Math.sqrt(dates.length / yearCount)) / 100,
    tradeCount: trades.length,
  };
}
