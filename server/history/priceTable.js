import { parse } from 'csv-parse/sync';
import { PriceFileError } from './priceFileError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;
const EMPTY_CELL_PATTERN = /^(null|nan|none|#?n\/?a|-+)?$/i;

// Header names in lower case without punctuation, in order of preference.
const COLUMN_NAMES = {
  date: ['date', 'tradedate', 'snappedat', 'timeopen', 'datetime', 'timestamp', 'time', 'day'],
  open: ['open', 'openprice'],
  high: ['high', 'highprice'],
  low: ['low', 'lowprice'],
  close: ['close', 'closelast', 'closeprice', 'price', 'last', 'adjclose', 'adjustedclose'],
  adjustedClose: ['adjclose', 'adjustedclose'],
  volume: ['volume', 'vol', 'totalvolume'],
};

function parseRecords(content, options) {
  return parse(content, {
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
}

/** Maps each field of COLUMN_NAMES to its index in `record`, or to -1. */
function findColumnIndexes(record) {
  const headers = record.map((cell) => cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, ''));
  const indexes = {};
  for (const [field, names] of Object.entries(COLUMN_NAMES)) {
    indexes[field] = headers.indexOf(names.find((name) => headers.includes(name)));
  }
  // Exchange files append the unit, as in "Volume BTC".
  if (indexes.volume < 0) indexes.volume = headers.findIndex((name) => name.startsWith('volume'));
  return indexes;
}

/** The header is the leading line, under any delimiter, that names the most known columns. */
function findHeader(content) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRecords(content, { delimiter, to: MAX_HEADER_LINE }).map((record, recordIndex) => {
      const columnIndexes = findColumnIndexes(record);
      const matchCount = Object.values(columnIndexes).filter((index) => index >= 0).length;
      return { delimiter, recordIndex, columnIndexes, matchCount, columnCount: record.length };
    }),
  );
  const [header] = candidates.sort((first, second) => second.matchCount - first.matchCount);
  if (!header) throw new PriceFileError('The file is empty');

  const missingField = ['date', 'close'].find((field) => header.columnIndexes[field] < 0);
  if (missingField) throw new PriceFileError(`The header is missing a "${missingField}" column`);
  return header;
}

/**
 * Parses CSV `content` into { delimiter, rows }. A row has its `lineNumber` and, for each field of
 * COLUMN_NAMES, the cell's text or null. Rows without a close are left out.
 */
export function parsePriceTable(content) {
  const { delimiter, recordIndex, columnIndexes, columnCount } = findHeader(content);
  const columns = Object.entries(columnIndexes);
  const records = parseRecords(content, { delimiter }).slice(recordIndex + 1);
  const rows = records.map((record, index) => {
    const row = { lineNumber: recordIndex + index + 2 };
    if (record.slice(columnCount).some(Boolean)) {
      throw new PriceFileError(
        `Line ${row.lineNumber}: ${record.length} cells under a header of ${columnCount}. Quote any value that contains "${delimiter}"`,
      );
    }
    for (const [field, columnIndex] of columns) {
      const text = record[columnIndex]?.trim() ?? '';
      row[field] = EMPTY_CELL_PATTERN.test(text) ? null : text;
    }
    return row;
  });
  // An unadjusted close among adjusted ones would look like a jump in the price.
  const isAdjusted = rows.some((row) => row.adjustedClose);
  return { delimiter, rows: rows.filter((row) => row.close && (row.adjustedClose || !isAdjusted)) };
}
