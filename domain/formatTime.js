// Every function takes an ISO time or a plain date, and shows it in New York time.
import { DateTime } from 'luxon';
import { NEW_YORK_ZONE, addDays, getNewYorkDate } from './time.js';

function formatInNewYork(isoText, format) {
  return DateTime.fromISO(isoText, { zone: NEW_YORK_ZONE, locale: 'en-US' }).toFormat(format);
}

export const formatClockTime = (isoTime) => formatInNewYork(isoTime, "h:mm a 'ET'");
export const formatDate = (isoText) => formatInNewYork(isoText, 'MMM d, yyyy');
export const formatWeekdayDate = (isoText) => formatInNewYork(isoText, 'ccc, MMM d');
export const formatDateTime = (isoTime) => formatInNewYork(isoTime, "MMM d, h:mm a 'ET'");
export const formatTimestamp = (isoTime) => formatInNewYork(isoTime, "MMM d, h:mm:ss a 'ET'");
export const formatMonth = (isoText) => formatInNewYork(isoText, 'MMMM yyyy');

/** "today at 4:00 PM ET", "tomorrow at 9:30 AM ET" or "Mon, Jan 11 at 9:30 AM ET". */
export function formatRelativeTime(isoTime, nowMs) {
  const today = getNewYorkDate(nowMs);
  const dayNames = { [today]: 'today', [addDays(today, 1)]: 'tomorrow' };
  const dayName = dayNames[getNewYorkDate(Date.parse(isoTime))] ?? formatWeekdayDate(isoTime);
  return `${dayName} at ${formatClockTime(isoTime)}`;
}

/** The clock time for an instant of today, and the date as well for any other. */
export function formatAsOf(isoTime, nowMs) {
  const isToday = getNewYorkDate(Date.parse(isoTime)) === getNewYorkDate(nowMs);
  return isToday ? formatClockTime(isoTime) : formatDateTime(isoTime);
}
