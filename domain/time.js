// Naming: `…Ms` is epoch milliseconds, `…At` an ISO 8601 UTC time, `date` a New York YYYY-MM-DD,
// and `period` a New York YYYY-MM. Zone conversions go through Intl, so they are memoized.
import { DateTime } from 'luxon';
import { memoize } from './memoize.js';

export const NEW_YORK_ZONE = 'America/New_York';
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIsoTime(timeMs) {
  return new Date(timeMs).toISOString();
}

/** Parses a date or a period as a zoneless Luxon value, for calendar arithmetic. */
export function parseDate(date) {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
}

// New York's offset is a whole number of hours, so the date is constant within a UTC hour.
const getDateOfEpochHour = memoize((epochHour) =>
  DateTime.fromMillis(epochHour * HOUR_MS, { zone: NEW_YORK_ZONE }).toISODate(),
);

export function getNewYorkDate(timeMs) {
  return getDateOfEpochHour(Math.floor(timeMs / HOUR_MS));
}

export function getNewYorkPeriod(timeMs) {
  return getNewYorkDate(timeMs).slice(0, 7);
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function getNewYorkYear(timeMs) {
  return getYear(getNewYorkDate(timeMs));
}

const parseNewYorkTime = memoize((localTime) =>
  DateTime.fromISO(localTime, { zone: NEW_YORK_ZONE }).toMillis(),
);

/** The instant of `clockTime` (HH:mm) in New York on `date`. */
export function getNewYorkTimeMs(date, clockTime = '00:00') {
  return parseNewYorkTime(`${date}T${clockTime}`);
}

export function addDays(date, dayCount) {
  return parseDate(date).plus({ days: dayCount }).toISODate();
}

export function addMonths(period, monthCount) {
  return parseDate(period).plus({ months: monthCount }).toFormat('yyyy-MM');
}

/** The first instant after `period`. */
export const getPeriodEndMs = memoize((period) => getNewYorkTimeMs(`${addMonths(period, 1)}-01`));
