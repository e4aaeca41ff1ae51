import { DateTime } from 'luxon';
import { memoize } from '../../domain/memoize.js';
import { PriceFileError } from './priceFileError.js';

const LUXON_OPTIONS = { zone: 'utc', locale: 'en-US' };
const TIME_SUFFIX_PATTERN = /[T\s]+\d{1,2}:\d{2}.*$/;
const SEPARATOR_PATTERN = /[\s,./-]+/g;

// Separators are normalized to a space before these are matched.
const DATE_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'M d yy',
  'd M yy',
  'MMM d yy',
  'MMMM d yy',
  'd MMM yy',
  'd MMMM yy',
];

// Memoized because the files of one directory repeat the same dates.
const DATE_PARSERS = DATE_FORMATS.map((format) => {
  const formatParser = DateTime.buildFormatParser(format, LUXON_OPTIONS);
  return memoize((text) => {
    const dateText = text.replace(TIME_SUFFIX_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim();
    return DateTime.fromFormatParser(dateText, formatParser, LUXON_OPTIONS).toISODate();
  });
});

/** Returns a function from date text to YYYY-MM-DD, for the one format that fits every row. */
export function selectDateParser(rows) {
  let parsers = DATE_PARSERS;
  for (const { date, lineNumber } of rows) {
    if (date === null) throw new PriceFileError(`Line ${lineNumber}: the date is missing`);
    parsers = parsers.filter((parseDateText) => parseDateText(date) !== null);
    if (parsers.length === 0) {
      throw new PriceFileError(
        `Line ${lineNumber}: date "${date}" is invalid, or in another format than the lines above. Write dates as YYYY-MM-DD`,
      );
    }
  }

  const [firstParser] = parsers;
  const ambiguousRow = rows.find(({ date }) =>
    parsers.some((parseDateText) => parseDateText(date) !== firstParser(date)),
  );
  if (ambiguousRow) {
    throw new PriceFileError(
      `Line ${ambiguousRow.lineNumber}: date "${ambiguousRow.date}" is ambiguous, since no line shows whether the month or the day is first. Write dates as YYYY-MM-DD`,
    );
  }
  return firstParser;
}
