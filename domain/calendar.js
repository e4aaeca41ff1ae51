import { getHolidays } from './holidays.js';
import { memoize } from './memoize.js';
import { addDays, getNewYorkDate, getNewYorkTimeMs, getYear, parseDate } from './time.js';

const FRIDAY = 5;

const getNextDate = memoize((date) => addDays(date, 1));

function getHolidaysForDate(date) {
  return getHolidays(getYear(date));
}

export const isTradingDay = memoize(
  (date) => parseDate(date).weekday <= FRIDAY && !getHolidaysForDate(date).marketClosed.has(date),
);

function isSettlementDay(date) {
  return isTradingDay(date) && !getHolidaysForDate(date).banksClosed.has(date);
}

function findDateAfter(date, predicate) {
  let candidate = getNextDate(date);
  while (!predicate(candidate)) candidate = getNextDate(candidate);
  return candidate;
}

/** Returns { date, opensAtMs, closesAtMs } for a trading day. */
export function getTradingSession(date) {
  const closingTime = getHolidaysForDate(date).marketClosesEarly.has(date) ? '13:00' : '16:00';
  return {
    date,
    opensAtMs: getNewYorkTimeMs(date, '09:30'),
    closesAtMs: getNewYorkTimeMs(date, closingTime),
  };
}

export function getCurrentOrNextSession(nowMs) {
  const today = getNewYorkDate(nowMs);
  const hasSessionLeft = isTradingDay(today) && nowMs < getTradingSession(today).closesAtMs;
  return getTradingSession(hasSessionLeft ? today : findDateAfter(today, isTradingDay));
}

export function isStockMarketOpen(nowMs) {
  return nowMs >= getCurrentOrNextSession(nowMs).opensAtMs;
}

export function getEndOfDayMs(date) {
  return getNewYorkTimeMs(getNextDate(date));
}

/** The first date after `tradeDate` on which both the market and the banks are open. */
export function getSettlementDate(tradeDate) {
  return findDateAfter(tradeDate, isSettlementDay);
}
