// The `when` of a seed step maps the clock's fresh-start value to the times at which the step runs.
import { getCurrentOrNextSession } from '../../domain/calendar.js';
import {
  DAY_MS,
  MINUTE_MS,
  addMonths,
  getNewYorkPeriod,
  getNewYorkTimeMs,
} from '../../domain/time.js';

export const HISTORY_DAY_COUNT = 427;

export function atStart(startMs) {
  return [startMs];
}

/** During the first trading session from `dayCount` days before the start. Use 6 or more. */
export function daysAgo(dayCount) {
  return (startMs) => {
    const { opensAtMs } = getCurrentOrNextSession(startMs - dayCount * DAY_MS);
    // The time of day varies, and stays before the earliest close.
    return [opensAtMs + (15 + ((dayCount * 37) % 180)) * MINUTE_MS];
  };
}

/** At 06:00 on the first day of each month since the test logins were created. */
export function atEachMonthStart(startMs) {
  const [firstMs] = daysAgo(HISTORY_DAY_COUNT)(startMs);
  return Array.from({ length: Math.ceil(HISTORY_DAY_COUNT / 28) }, (_, index) =>
    getNewYorkTimeMs(`${addMonths(getNewYorkPeriod(firstMs), index + 1)}-01`, '06:00'),
  ).filter((timeMs) => timeMs <= startMs);
}
