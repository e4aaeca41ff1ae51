import { isToken } from '../../domain/assets.js';
import { getTradingSession, isTradingDay } from '../../domain/calendar.js';
import { memoize } from '../../domain/memoize.js';
import { addDays, getNewYorkDate } from '../../domain/time.js';

const getPreviousDate = memoize((date) => addDays(date, -1));

/** The newest trading day whose session boundary `boundaryName` is at or before `nowMs`. */
function findLatestTradingDay(nowMs, boundaryName) {
  let date = getNewYorkDate(nowMs);
  while (!isTradingDay(date) || getTradingSession(date)[boundaryName] > nowMs) {
    date = getPreviousDate(date);
  }
  return date;
}

/** The date of the newest daily bar that can exist at `nowMs`. */
export function getLastFinishedDate(asset, nowMs) {
  if (isToken(asset)) return getPreviousDate(getNewYorkDate(nowMs));
  return findLatestTradingDay(nowMs, 'closesAtMs');
}

/** The date of the session in progress, or else of the last one. */
export function getLatestSessionDate(asset, nowMs) {
  return isToken(asset) ? getNewYorkDate(nowMs) : findLatestTradingDay(nowMs, 'opensAtMs');
}
