import { DateTime } from 'luxon';

const EARLIEST_YEAR = 1900;
// In the US an all-digit date has its month before its day.
const DATE_FORMATS = [
  'yyyy M d',
  'M d yyyy',
  'MMddyyyy',
  'yyyyMMdd',
  'MMM d yyyy',
  'MMMM d yyyy',
  'd MMM yyyy',
  'd MMMM yyyy',
];

/** Parses a birth date as a person types it. Returns { date } as YYYY-MM-DD, or { error }. */
export function parseBirthDate(typedText) {
  const text = typedText
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s/.,\-–]+/g, ' ')
    .trim();
  if (text === '') return { error: 'Enter your date of birth' };
  if (!/\d{4}/.test(text)) return { error: 'Include all 4 digits of the year, like 04/25/1990' };

  const date = DATE_FORMATS.map((format) =>
    DateTime.fromFormat(text, format, { zone: 'utc', locale: 'en-US' }),
  ).find(({ isValid, year }) => isValid && year >= EARLIEST_YEAR);
  if (!date) return { error: 'Enter a real date with the month first, like 04/25/1990' };
  return { date: date.toISODate() };
}

/** Adds the slashes of MM/DD/YYYY during typing, because a number pad has no key for them. */
export function insertDateSlashes(typedText) {
  return typedText.replace(/^(0[1-9]|1[0-2])(\d)/, '$1/$2').replace(/^(\d\d\/\d\d)(\d)/, '$1/$2');
}
