import { listAppliedSplits } from './barStore.js';

const NO_LIMIT = -1;

/**
 * Converts bars to columns of floats, for statistics. A missing open, high or low becomes the
 * close, and a missing volume 0. Bars from before any of `splits` are scaled to the current unit.
 */
export function createBarSeries(bars, splits = []) {
  const ratios = bars.map((bar) =>
    splits
      .filter(({ splitCount }) => splitCount > bar.splitCount)
      .reduce((product, { ratio }) => product * Number(ratio), 1),
  );
  const createPriceColumn = (field) =>
    new Float64Array(bars.map((bar, index) => Number(bar[field] ?? bar.close) / ratios[index]));
  return {
    dates: bars.map((bar) => bar.date),
    opens: createPriceColumn('open'),
    highs: createPriceColumn('high'),
    lows: createPriceColumn('low'),
    closes: createPriceColumn('close'),
    volumes: new Float64Array(bars.map((bar, index) => (bar.volume ?? 0) * ratios[index])),
  };
}

/** The newest `maxBarCount` stored bars up to `lastDate`, then `unfinishedBar` if it is newer. */
export function readBarSeries(
  context,
  { symbol, lastDate, maxBarCount = NO_LIMIT, unfinishedBar },
) {
  const bars = context.db.all(
    `SELECT date, open, high, low, close, volume, splitCount FROM daily_bars
     WHERE symbol = :symbol AND date <= :lastDate ORDER BY date DESC LIMIT :maxBarCount`,
    { symbol, lastDate, maxBarCount },
  );
  bars.reverse();
  if (unfinishedBar?.date > bars.at(-1)?.date) bars.push(unfinishedBar);
  return createBarSeries(bars, listAppliedSplits(context, symbol));
}
