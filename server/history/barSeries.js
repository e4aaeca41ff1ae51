import { listAppliedSplits } from './barStore.js';

const NO_LIMIT = -1;

function multiplyRatios(splits) {
  return splits.reduce((product, { ratio }) => product * Number(ratio), 1);
}

function getRatioToCurrentUnit(bar, splits) {
  return multiplyRatios(splits.filter(({ splitCount }) => splitCount > bar.splitCount));
}

function getRatioToOriginalUnit(bar, splits) {
  return 1 / multiplyRatios(splits.filter(({ splitCount }) => splitCount <= bar.splitCount));
}

/**
 * Converts bars to columns of floats, for statistics. A missing open, high or low becomes the
 * close, and a missing volume 0. Each bar is scaled as by a split of `getSplitRatio(bar)`.
 */
export function createBarSeries(bars, getSplitRatio = () => 1) {
  const ratios = bars.map(getSplitRatio);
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

/**
 * The newest `maxBarCount` stored bars up to `lastDate`, then `unfinishedBar` if it is newer.
 * Scores use `inOriginalUnit`: scaling floats breaks ties, so a split would change past scores.
 */
export function readBarSeries(
  context,
  { symbol, lastDate, maxBarCount = NO_LIMIT, unfinishedBar, inOriginalUnit = false },
) {
  const bars = context.db.all(
    `SELECT date, open, high, low, close, volume, splitCount FROM daily_bars
     WHERE symbol = :symbol AND date <= :lastDate ORDER BY date DESC LIMIT :maxBarCount`,
    { symbol, lastDate, maxBarCount },
  );
  bars.reverse();
  if (unfinishedBar?.date > bars.at(-1)?.date) bars.push(unfinishedBar);
  const splits = listAppliedSplits(context, symbol);
  const getRatio = inOriginalUnit ? getRatioToOriginalUnit : getRatioToCurrentUnit;
  return createBarSeries(bars, (bar) => getRatio(bar, splits));
}
