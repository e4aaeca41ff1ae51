import { readFileSync, statSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { CsvError } from 'csv-parse/sync';
import { Decimal, roundPrice } from '../../domain/decimal.js';
import { DAY_MS } from '../../domain/time.js';
import { selectDateParser } from './dateColumn.js';
import { selectNumberReader } from './numberColumns.js';
import { PriceFileError } from './priceFileError.js';
import { parsePriceTable } from './priceTable.js';

const MAX_FILE_MEGABYTES = 20;
const CANONICAL_PRICE_PATTERN = /^(0|[1-9]\d*)\.\d{0,11}[1-9]$/;
const MIN_WEEKLY_INTERVAL_DAYS = 6;
const MIN_MONTHLY_INTERVAL_DAYS = 26;

function createBar(row, parseDateText, readNumber) {
  const close = readNumber(row, 'close');
  const adjustedClose = readNumber(row, 'adjustedClose') ?? close;

  // Scales by the close's adjustment, so that a bar is in one unit. Vendors write 0 for unknown.
  function readPrice(field) {
    const literal = readNumber(row, field);
    if (literal === null || Number(close) === 0) return null;
    if (adjustedClose === close && CANONICAL_PRICE_PATTERN.test(literal)) return literal;
    const price = roundPrice(Decimal(literal).times(adjustedClose).div(close)).toString();
    return price === '0' ? null : price;
  }

  const volume = readNumber(row, 'volume');
  const bar = {
    date: parseDateText(row.date),
    open: readPrice('open'),
    high: readPrice('high'),
    low: readPrice('low'),
    close: readPrice('close'),
    volume: volume === null ? null : Number(volume),
  };
  if (bar.close === null) throw new PriceFileError(`Line ${row.lineNumber}: the close is 0`);
  return bar;
}

function requireDailyInterval(bars) {
  const intervalsInDays = bars
    .slice(1)
    .map((bar, index) => (Date.parse(bar.date) - Date.parse(bars[index].date)) / DAY_MS)
    .sort((first, second) => first - second);
  const medianDays = intervalsInDays[Math.floor((intervalsInDays.length - 1) / 2)] ?? 1;
  if (medianDays < MIN_WEEKLY_INTERVAL_DAYS) return;
  const intervalName = medianDays < MIN_MONTHLY_INTERVAL_DAYS ? 'weekly' : 'monthly';
  throw new PriceFileError(
    `The file holds ${intervalName} bars (${medianDays} days apart), but daily bars are required`,
  );
}

function parseBars(content) {
  const table = parsePriceTable(content);
  if (table.rows.length === 0) throw new PriceFileError('The file has no rows with a close');
  const parseDateText = selectDateParser(table.rows);
  const readNumber = selectNumberReader(table);

  const barsByDate = new Map();
  for (const row of table.rows) {
    const bar = createBar(row, parseDateText, readNumber);
    if (barsByDate.has(bar.date) && !isDeepStrictEqual(barsByDate.get(bar.date), bar)) {
      throw new PriceFileError(
        `Line ${row.lineNumber}: ${bar.date} appears again with other values, but one bar a day is required`,
      );
    }
    barsByDate.set(bar.date, bar);
  }
  const bars = [...barsByDate.keys()].sort().map((date) => barsByDate.get(date));
  requireDailyInterval(bars);
  return bars;
}

/**
 * Reads a CSV file of daily prices into bars { date, open, high, low, close, volume }, oldest
 * first. Prices are decimal strings and volume is a number; only date and close are never null.
 * Throws a PriceFileError that names the file and the cause.
 */
export function readPriceFile(filePath) {
  if (statSync(filePath).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new PriceFileError(`${filePath}: The file is larger than ${MAX_FILE_MEGABYTES} MB.`);
  }
  try {
    return parseBars(readFileSync(filePath));
  } catch (error) {
    if (!(error instanceof PriceFileError || error instanceof CsvError)) throw error;
    throw new PriceFileError(`${filePath}: ${error.message}.`, { cause: error });
  }
}
