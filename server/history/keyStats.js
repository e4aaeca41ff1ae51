import { roundToPercent } from '../../domain/percent.js';
import { parseDate } from '../../domain/time.js';
import { findQuote } from '../market/quotes.js';
import { getLastFinishedDate } from './barDates.js';
import { findFirstBarDate, listAppliedSplits, scaleToCurrentUnit } from './barStore.js';
import { getCachedResult, getHistoryVersion } from './caches.js';
import { ensureAnyHistory, findClose } from './dailyBars.js';
import { readBarSeries } from './barSeries.js';

const AVERAGE_VOLUME_BAR_COUNT = 30;

function findPriceRange(prices) {
  const sortedPrices = prices.filter(Boolean).sort((first, second) => first - second);
  return { yearHigh: sortedPrices.at(-1) ?? null, yearLow: sortedPrices[0] ?? null };
}

function readAverageVolume(context, symbol, lastDate) {
  const series = readBarSeries(context, {
    symbol,
    lastDate,
    maxBarCount: AVERAGE_VOLUME_BAR_COUNT,
  });
  const volumes = series.volumes.filter((volume) => volume > 0);
  if (volumes.length === 0) return null;
  return Math.round(volumes.reduce((total, volume) => total + volume) / volumes.length);
}

function readYearStats(context, asset) {
  const { symbol } = asset;
  const lastDate = getLastFinishedDate(context);
  const yearAgoDate = parseDate(lastDate).minus({ years: 1 }).toISODate();
  const bars = context.db.all(
    `SELECT coalesce(high, close) AS high, coalesce(low, close) AS low, splitCount FROM daily_bars
     WHERE symbol = :symbol AND date > :yearAgoDate AND date <= :lastDate`,
    { symbol, yearAgoDate, lastDate },
  );
  const splits = listAppliedSplits(context, symbol);
  const prices = bars.flatMap(({ high, low, splitCount }) =>
    [high, low].map((price) => scaleToCurrentUnit(price, splitCount, splits)),
  );
  return {
    ...findPriceRange(prices),
    averageVolume: readAverageVolume(context, symbol, lastDate),
    yearAgoClose: findClose(context, symbol, yearAgoDate),
    firstBarDate: findFirstBarDate(context, symbol),
  };
}

export async function getKeyStats(context, asset) {
  await ensureAnyHistory(context, asset.symbol);
  const cacheKey = `stats:${getHistoryVersion(context, asset)}`;
  const stats = await getCachedResult(context, cacheKey, () => readYearStats(context, asset));
  const price = findQuote(context, asset.symbol)?.price;
  const hasYearChange = Boolean(price && stats.yearAgoClose);
  return {
    ...findPriceRange([stats.yearHigh, stats.yearLow, price]),
    averageVolume: stats.averageVolume,
    yearChangePct: hasYearChange ? roundToPercent(price / stats.yearAgoClose - 1) : null,
    firstBarDate: stats.firstBarDate,
  };
}
