import { addDays } from '../../domain/time.js';
import { findAsset } from '../market/assets.js';
import { PartnerError } from '../partner/errors.js';
import { readEvents } from '../partner/eventReader.js';
import { incrementHistoryRevision, upsertBar } from './barStore.js';

const BARS_PER_WRITE = 600;

/** Throws unless prices in the unit of `splitCount` match the books, after reading new events. */
export async function requireCurrentUnit(context, symbol, splitCount) {
  if (splitCount > findAsset(context, symbol).splitCount) await readEvents(context, {});
  const expectedSplitCount = findAsset(context, symbol).splitCount;
  if (splitCount === expectedSplitCount) return;
  throw new PartnerError(
    `Partner prices of ${symbol} have splitCount ${splitCount}, expected ${expectedSplitCount}`,
  );
}

function storeBars(context, symbol, { bars, splitCount, simulatedFrom }) {
  const { db } = context;
  const importedRanges = db.all('SELECT * FROM imported_ranges WHERE symbol = ?', symbol);
  const isImportedDate = (date) =>
    importedRanges.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);

  for (const bar of bars.filter(({ date }) => !isImportedDate(date))) {
    const isSimulated = simulatedFrom !== null && bar.date >= simulatedFrom;
    upsertBar(context, bar, { symbol, splitCount, isSimulated });
  }
  incrementHistoryRevision(context, symbol);
  db.run(
    'UPDATE history_states SET lastDownloadedDate = ? WHERE symbol = ?',
    bars.at(-1).date,
    symbol,
  );
}

function saveDownloadState({ db }, symbol, { simulatedFrom, completeThrough = null, checkedAtMs }) {
  db.run(
    `INSERT INTO history_states (symbol, simulatedFrom, checkedAtMs)
     VALUES (:symbol, :simulatedFrom, :checkedAtMs)
     ON CONFLICT (symbol) DO UPDATE SET simulatedFrom = :simulatedFrom, checkedAtMs = :checkedAtMs`,
    { symbol, simulatedFrom, checkedAtMs },
  );
  // Days that will never have a bar, such as those of a halt, count as downloaded.
  db.run(
    `UPDATE history_states SET lastDownloadedDate = :completeThrough
     WHERE symbol = :symbol AND lastDownloadedDate < :completeThrough`,
    { symbol, completeThrough },
  );
}

export function findDownloadState({ db }, symbol) {
  return db.get(
    'SELECT lastDownloadedDate, checkedAtMs FROM history_states WHERE symbol = ?',
    symbol,
  );
}

export function hasCompletedDownload(context, symbol) {
  return Boolean(findDownloadState(context, symbol)?.checkedAtMs);
}

/** Stores the partner's bars after the last downloaded one. An interrupted download resumes. */
export async function downloadNewBars(context, symbol, signal) {
  const { db, partner, clock } = context;
  const checkedAtMs = clock.now();
  const lastDownloadedDate = findDownloadState(context, symbol)?.lastDownloadedDate;
  const from = lastDownloadedDate && addDays(lastDownloadedDate, 1);
  const page = await partner.listDailyBars(symbol, { from, signal });
  await requireCurrentUnit(context, symbol, page.splitCount);

  for (let startIndex = 0; startIndex < page.bars.length; startIndex += BARS_PER_WRITE) {
    const bars = page.bars.slice(startIndex, startIndex + BARS_PER_WRITE);
    await db.write(() => storeBars(context, symbol, { ...page, bars }));
  }
  await db.write(() => saveDownloadState(context, symbol, { ...page, checkedAtMs }));
}
