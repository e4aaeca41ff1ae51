// A market time is { day, fraction }: a New York date as days since 1970, and how much of the
// asset's trading hours on it has passed. It spares decades of bars any time zone conversion.
import { isToken } from '../../../domain/assets.js';
import { getEndOfDayMs, getTradingSession, isTradingDay } from '../../../domain/calendar.js';
import { memoize } from '../../../domain/memoize.js';
import { DAY_MS, getNewYorkDate, getNewYorkTimeMs, toIsoTime } from '../../../domain/time.js';

export const formatEpochDay = memoize((day) => toIsoTime(day * DAY_MS).slice(0, 10));

export function parseEpochDay(date) {
  return Date.parse(date) / DAY_MS;
}

export function getEpochDay(timeMs) {
  return parseEpochDay(getNewYorkDate(timeMs));
}

export function isTradedOn(asset, day) {
  return isToken(asset) || isTradingDay(formatEpochDay(day));
}

export function findLatestTradedDay(asset, day) {
  return isTradedOn(asset, day) ? day : findLatestTradedDay(asset, day - 1);
}

function getSession(asset, day) {
  const date = formatEpochDay(day);
  return isToken(asset)
    ? { day, opensAtMs: getNewYorkTimeMs(date), closesAtMs: getEndOfDayMs(date) }
    : { day, ...getTradingSession(date) };
}

function findLatestSession(asset, timeMs) {
  const session = getSession(asset, findLatestTradedDay(asset, getEpochDay(timeMs)));
  if (session.opensAtMs <= timeMs) return session;
  return getSession(asset, findLatestTradedDay(asset, session.day - 1));
}

/** `timeMs` while the asset's market is open, and otherwise the instant at which it closed. */
export function getLatestTradingTimeMs(asset, timeMs) {
  return Math.min(timeMs, findLatestSession(asset, timeMs).closesAtMs);
}

export function getMarketTime(asset, timeMs) {
  const { day, opensAtMs, closesAtMs } = findLatestSession(asset, timeMs);
  return { day, fraction: Math.min(1, (timeMs - opensAtMs) / (closesAtMs - opensAtMs)) };
}
