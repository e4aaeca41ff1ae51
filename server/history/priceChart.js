import { z } from 'zod';
import {
  addDays,
  getNewYorkDate,
  getNewYorkTimeMs,
  parseDate,
  toIsoTime,
} from '../../domain/time.js';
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
const MAX_MARKET_CLOSURE_DAYS = 7;

/** Ends `prices` with the quote, unless they already reach past it. */
function appendQuote(prices, quote) {
  if (!quote || prices.at(-1)?.at > quote.asOf) return prices;
  return [...prices.filter(({ at }) => at < quote.asOf), { at: quote.asOf, price: quote.price }];
}

/** If a range starts in a long gap without bars, such as a halt, the earlier close spans the gap. */
function listLeadingGapPoints(context, { symbol }, { firstDate, firstBarDate }) {
  if (firstBarDate <= addDays(firstDate, MAX_MARKET_CLOSURE_DAYS)) return [];
  const price = findClose(context, symbol, firstDate);
  if (price === null) return [];
  return [firstDate, addDays(firstBarDate, -1)].map((at) => ({ at, price }));
}

function readDailyChart(context, asset, range) {
  const lastDate = getLastFinishedDate(context);
  const firstDate = parseDate(lastDate).minus(DAILY_RANGE_DURATIONS[range]).toISODate();
  const bars = context.db.all(
    `SELECT date, close, splitCount, isSimulated FROM daily_bars
     WHERE symbol = :symbol AND date BETWEEN :firstDate AND :lastDate ORDER BY date`,
    { symbol: asset.symbol, firstDate, lastDate },
  );
  const firstBarDate = bars[0]?.date ?? addDays(lastDate, 1);
  const gapPoints = listLeadingGapPoints(context, asset, { firstDate, firstBarDate });
  const splits = listAppliedSplits(context, asset.symbol);
  const barPoints = sampleEvenly(bars, MAX_POINT_COUNT - gapPoints.length).map((bar) => ({
    at: bar.date,
    price: scaleToCurrentUnit(bar.close, bar.splitCount, splits),
  }));
  return {
    points: [...gapPoints, ...barPoints],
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
  const { db, clock } = context;
  const prices = await listIntradayPrices(context, asset.symbol);
  const weekPoints = appendQuote(prices, findQuote(context, asset.symbol));
  const dayStartAt = toIsoTime(getNewYorkTimeMs(getLatestSessionDate(asset, clock.now())));
  const points = range === '1D' ? weekPoints.filter(({ at }) => at >= dayStartAt) : weekPoints;
  const state = db.get('SELECT simulatedFrom FROM history_states WHERE symbol = ?', asset.symbol);
  return {
    points: sampleEvenly(points, MAX_POINT_COUNT),
    isSimulated: state.simulatedFrom !== null,
  };
}

export async function getPriceChart(context, asset, range) {
  await ensureAnyHistory(context, asset.symbol);
  const getChart = range in DAILY_RANGE_DURATIONS ? getDailyChart : getIntradayChart;
  return getChart(context, asset, range);
}
