import { isToken } from '../../domain/assets.js';
import { getTradingSession, isTradingDay } from '../../domain/calendar.js';
import { memoize } from '../../domain/memoize.js';
import { addDays, getNewYorkDate, getNewYorkTimeMs } from '../../domain/time.js';

const getPreviousDate = memoize((date) => addDays(date, -1));

/** A day is finished, and so can have a bar, from the next midnight in New York. */
export function getLastFinishedDate({ clock }) {
  return getPreviousDate(getNewYorkDate(clock.now()));
}

/** The date of the asset's session in progress at `timeMs`, or else of its last one. */
export function getLatestSessionDate(asset, timeMs) {
  let date = getNewYorkDate(timeMs);
  if (isToken(asset)) return date;
  while (!isTradingDay(date) || getTradingSession(date).opensAtMs > timeMs) {
    date = getPreviousDate(date);
  }
  return date;
}

export function getStartOfTodayMs({ clock }) {
  return getNewYorkTimeMs(getNewYorkDate(clock.now()));
}
