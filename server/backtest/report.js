import { STARTING_DOLLARS } from '../../domain/backtest.js';
import { roundPrice } from '../../domain/decimal.js';
import { roundToPercent } from '../../domain/percent.js';
import { sampleEvenly } from '../history/sampleEvenly.js';
import { measurePerformance, toCents } from './performance.js';
import { runBacktest } from './runBacktest.js';

const MAX_CURVE_POINT_COUNT = 120;
const TRADE_PRICE_DIGITS = 7;

function listYearlyReturns(points) {
  const yearEndPoints = new Map(points.map((point) => [point.date.slice(0, 4), point]));
  return [...yearEndPoints].map(([year, point], index, entries) => {
    const previousPoint = entries[index - 1]?.[1];
    const getReturnPct = (strategy) =>
      roundToPercent(point[strategy] / (previousPoint?.[strategy] ?? STARTING_DOLLARS) - 1);
    return {
      year: Number(year),
      meterReturnPct: getReturnPct('meter'),
      holdReturnPct: getReturnPct('hold'),
    };
  });
}

/** The result of a backtest as the API gives it, or null if `dateRange` has too few scored bars. */
export function buildBacktestReport(history, dateRange) {
  const backtest = runBacktest(history, dateRange);
  if (!backtest) return null;
  const { period, meter, hold } = backtest;
  const points = period.dates.map((date, index) => ({
    date,
    meter: meter.values[index],
    hold: hold.values[index],
  }));
  return {
    from: period.dates[0],
    to: period.dates.at(-1),
    startCents: toCents(STARTING_DOLLARS),
    meter: measurePerformance(period.dates, meter),
    hold: measurePerformance(period.dates, hold),
    curve: sampleEvenly(points, MAX_CURVE_POINT_COUNT).map((point) => ({
      date: point.date,
      meterCents: toCents(point.meter),
      holdCents: toCents(point.hold),
    })),
    years: listYearlyReturns(points),
    trades: meter.trades.map(({ date, side, price, value }) => ({
      date,
      side,
      price: roundPrice(price.toPrecision(TRADE_PRICE_DIGITS)).toString(),
      valueCents: toCents(value),
    })),
  };
}
