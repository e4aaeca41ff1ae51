import { z } from 'zod';
import { getNewYorkDate, getNewYorkTimeMs, parseDate, toIsoTime } from '../../domain/time.js';
import { findQuote } from '../market/quotes.js';
import { getLastFinishedDate, getLatestSessionDate } from './barDates.js';
import { listAppliedSplits, scaleToCurrentUnit } from './barStore.js';
import { getCachedResult, getHistoryVersion } from './caches.js';
import { ensureAnyHistory, findClose } from './dailyBars.js';
import { listIntradayPrices } from './intradayPrices.js';
import { sampleEvenly } from './sampleEvenly.js';

export const chartQuerySchema = z.object({
  range: z.enum(['1D', '1W', '1M', '1Y', 'ALL']).default('1D'),
});

const DAILY_RANGE_DURATIONS = { '1M': { months: 1 }, '1Y': { years: 1 }, ALL: { years: 200 } };
const MAX_POINT_COUNT = 199;

/** Ends `prices` with the quote, unless they already reach past it. */
function appendQuote(prices, quote) {
  if (!quote || prices.at(-1)?.at > quote.asOf) return prices;
  return [...prices.filter(({ at }) => at < quote.asOf), { at: quote.asOf, price: quote.price }];
}

function hasSimulatedQuotes({ db }, symbol) {
  const state = db.get('SELECT simulatedFrom FROM history_states WHERE symbol = ?', symbol);
  return state.simulatedFrom !== null;
}

/** In a range without bars, such as a long halt, the last close before it stands. */
function readFlatChart(context, { symbol }, dates) {
  const price = findClose(context, symbol, dates[0]);
  const points = price === null ? [] : dates.map((at) => ({ at, price }));
  return { points, isSimulated: hasSimulatedQuotes(context, symbol) };
}

function readDailyChart(context, asset, range) {
  const lastDate = getLastFinishedDate(context);
  const firstDate = parseDate(lastDate).minus(DAILY_RANGE_DURATIONS[range]).toISODate();
  const bars = context.db.all(
    `SELECT date, close, splitCount, isSimulated FROM daily_bars
     WHERE symbol = :symbol AND date BETWEEN :firstDate AND :lastDate ORDER BY date`,
    { symbol: asset.symbol, firstDate, lastDate },
  );
  if (bars.length === 0) return readFlatChart(context, asset, [firstDate, lastDate]);
  const splits = listAppliedSplits(context, asset.symbol);
  return {
    points: sampleEvenly(bars, MAX_POINT_COUNT).map((bar) => ({
      at: bar.date,
      price: scaleToCurrentUnit(bar.close, bar.splitCount, splits),
    })),
    isSimulated: bars.some((bar) => bar.isSimulated),
  };
}

async function getDailyChart(context, asset, range) {
  const cacheKey = `chart:${range}:${getHistoryVersion(context, asset)}`;
  const chart = await getCachedResult(context, cacheKey, () =>
    readDailyChart(context, asset, range),
  );
  const quote = findQuote(context, asset.symbol);
  const quoteDate = quote && getNewYorkDate(Date.parse(quote.asOf));
  if (!quote || quoteDate <= getLastFinishedDate(context)) return chart;
  return { ...chart, points: [...chart.points, { at: quoteDate, price: quote.price }] };
}

async function getIntradayChart(context, asset, range) {
  const { clock } = context;
  const prices = await listIntradayPrices(context, asset.symbol);
  const weekPoints = appendQuote(prices, findQuote(context, asset.symbol));
  const dayStartAt = toIsoTime(getNewYorkTimeMs(getLatestSessionDate(asset, clock.now())));
  const points = range === '1D' ? weekPoints.filter(({ at }) => at >= dayStartAt) : weekPoints;
  return {
    points: sampleEvenly(points, MAX_POINT_COUNT),
    isSimulated: hasSimulatedQuotes(context, asset.symbol),
  };
}

export async function getPriceChart(context, asset, range) {
  await ensureAnyHistory(context, asset.symbol);
  const getChart = range in DAILY_RANGE_DURATIONS ? getDailyChart : getIntradayChart;
  return getChart(context, asset, range);
}
