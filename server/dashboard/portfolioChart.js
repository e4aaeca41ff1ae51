// Each point is valued by index look-ups, so the cost depends on the number of points and symbols,
// and not on the length of the history.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isToken } from '../../domain/assets.js';
import { getEndOfDayMs, isStockMarketOpen } from '../../domain/calendar.js';
import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  getNewYorkDate,
  parseDate,
  toIsoTime,
} from '../../domain/time.js';
import { listUserAccounts } from '../accounts/accounts.js';
import { getNowIso } from '../clock.js';
import { ensureAnyHistory, findClose, listIntradayPrices } from '../history/dailyBars.js';
import { sampleEvenly } from '../history/sampleEvenly.js';
import { findAsset } from '../market/assets.js';
import {
  findDayStartPrice,
  serializeValuation,
  valuePortfolio,
  valuePortfolioNow,
} from './valuation.js';

const MAX_SAMPLE_COUNT = 78;
const POINTS_PER_SLICE = 10;
const INTRADAY_STEP_MS = 5 * MINUTE_MS;
const RANGES = {
  '1D': { duration: { days: 1 }, isIntraday: true },
  '1W': { duration: { weeks: 1 }, isIntraday: true },
  '1M': { duration: { months: 1 } },
  '1Y': { duration: { years: 1 } },
  ALL: { duration: { years: 200 } },
};

function listTimesMs(startMs, endMs, stepMs) {
  const length = Math.ceil((endMs - startMs) / stepMs);
  return Array.from({ length }, (_, index) => startMs + index * stepMs);
}

/** A range starts at the end of this date, which is never before the eve of the first account. */
function getBaselineDate({ clock }, accounts, duration) {
  const openedAtMs = Math.min(clock.now(), ...accounts.map(({ openedAt }) => Date.parse(openedAt)));
  const earliestDate = addDays(getNewYorkDate(openedAtMs), -1);
  const date = parseDate(getNewYorkDate(clock.now())).minus(duration).toISODate();
  return date > earliestDate ? date : earliestDate;
}

/** The assets held at any time from `startAt` on, less those that the partner no longer lists. */
function listHeldAssets(context, userId, startAt) {
  const rows = context.db.all(
    `SELECT DISTINCT symbol FROM accounts JOIN holdings ON accountId = accounts.id
     WHERE userId = :userId AND (quantity != '0' OR EXISTS (
       SELECT 1 FROM holding_history
       WHERE accountId = holdings.accountId AND symbol = holdings.symbol AND changedAt >= :startAt))`,
    { userId, startAt },
  );
  return rows.map(({ symbol }) => findAsset(context, symbol)).filter(({ tradable }) => tradable);
}

function listDailySamples(context, baselineDate) {
  const today = getNewYorkDate(context.clock.now());
  const utcMidnightsMs = listTimesMs(Date.parse(baselineDate), Date.parse(today), DAY_MS);
  return sampleEvenly(utcMidnightsMs, MAX_SAMPLE_COUNT).map((midnightMs) => {
    const date = toIsoTime(midnightMs).slice(0, 10);
    const findPrice = (symbol) => findClose(context, symbol, date);
    return { at: date, isoTime: toIsoTime(getEndOfDayMs(date)), findPrice };
  });
}

async function listIntradaySamples(context, { assets, startAt, findStartPrice }) {
  const pricesBySymbol = new Map();
  await Promise.all(
    assets.map(async ({ symbol }) => {
      const prices = await listIntradayPrices(context, symbol);
      const pricesInRange = prices.filter(({ at }) => at > startAt);
      pricesBySymbol.set(symbol, pricesInRange);
    }),
  );

  // Hours in which nothing held can trade are left out, as they are on a price chart.
  const isCharted = (timeMs, index) =>
    index === 0 || assets.length === 0 || assets.some(isToken) || isStockMarketOpen(timeMs);
  const timesMs = listTimesMs(Date.parse(startAt), context.clock.now(), INTRADAY_STEP_MS);
  return sampleEvenly(timesMs.filter(isCharted), MAX_SAMPLE_COUNT).map((timeMs) => {
    const isoTime = toIsoTime(timeMs);
    const findPrice = (symbol) =>
      pricesBySymbol.get(symbol)?.findLast(({ at }) => at <= isoTime)?.price ??
      findStartPrice(symbol);
    return { at: isoTime, isoTime, findPrice };
  });
}

/** Resolves to { at, isoTime, findPrice } for each past point. `at` is a date in daily ranges. */
async function listSamples(context, { userId, accounts, range }) {
  const { duration, isIntraday } = RANGES[range];
  const baselineDate = getBaselineDate(context, accounts, duration);
  const startAt = toIsoTime(getEndOfDayMs(baselineDate));
  const assets = listHeldAssets(context, userId, startAt);

  if (range === '1D') {
    const findStartPrice = (symbol) => findDayStartPrice(context, symbol);
    return listIntradaySamples(context, { assets, startAt, findStartPrice });
  }
  await Promise.all(assets.map(({ symbol }) => ensureAnyHistory(context, symbol)));
  if (!isIntraday) return listDailySamples(context, baselineDate);
  const findStartPrice = (symbol) => findClose(context, symbol, baselineDate);
  return listIntradaySamples(context, { assets, startAt, findStartPrice });
}

/** Resolves to { at, valueCents, netDepositCents } points, from the start of `range` to now. */
export async function listPortfolioPoints(context, userId, range) {
  const accounts = listUserAccounts(context, userId);
  const samples = await listSamples(context, { userId, accounts, range });
  const points = [];
  for (const { at, isoTime, findPrice } of samples) {
    points.push(serializeValuation(at, valuePortfolio(context, accounts, isoTime, findPrice)));
    if (points.length % POINTS_PER_SLICE === 0) await yieldToEventLoop();
  }
  const now = RANGES[range].isIntraday ? getNowIso(context) : getNewYorkDate(context.clock.now());
  return [...points, serializeValuation(now, valuePortfolioNow(context, accounts))];
}
