// The expected books. Of the product's code, the model uses only the calendar.
import { addDays, getNewYorkDate } from '../../../domain/time.js';
import { parsePrice } from './fixedPoint.js';
import { recordEndOfDay } from './monthEnd.js';

export function createModel({ nowMs, countOutcome }) {
  return {
    nowMs,
    countOutcome,
    assets: [],
    accounts: [],
    orders: new Map(),
    transfers: new Map(),
    schedules: [],
    months: new Map(),
    runs: [],
    dividendKeys: new Set(),
    fillCount: 0,
  };
}

/** `splitRatios` and `price` are the partner's. `splitCount` counts the splits known to the server. */
export function createAsset(listing, startPrice) {
  return {
    symbol: listing.symbol,
    isToken: listing.class === 'crypto',
    isFractional: listing.fractional,
    tickSize: parsePrice(listing.tickSize),
    startPrice,
    price: startPrice,
    lastQuote: { price: startPrice, splitCount: 0 },
    splitRatios: [],
    splitCount: 0,
    announcedSplitCounts: new Set(),
  };
}

function isDueOn({ frequency, dayOfWeek, dayOfMonth }, date) {
  const day = new Date(date);
  return frequency === 'weekly'
    ? day.getUTCDay() === dayOfWeek % 7
    : day.getUTCDate() === dayOfMonth;
}

export function advanceTime(model, toMs) {
  const today = getNewYorkDate(toMs);
  let date = getNewYorkDate(model.nowMs);
  while (date < today) {
    recordEndOfDay(model, date.slice(0, 7));
    date = addDays(date, 1);
    for (const schedule of model.schedules) if (isDueOn(schedule, date)) schedule.dueDateCount += 1;
  }
  for (const account of model.accounts) {
    account.unsettledSales = account.unsettledSales.filter(({ settlesOn }) => settlesOn > today);
  }
  model.nowMs = toMs;
}
