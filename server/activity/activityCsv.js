import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { ACCOUNT_LABELS } from '../../domain/accounts.js';
import { formatAssetLabel } from '../../domain/assets.js';
import { convertToDollars } from '../../domain/decimal.js';
import { LEDGER_KIND_LABELS } from '../../domain/ledger.js';
import { getNewYorkDate } from '../../domain/time.js';
import { FIRST_PAGE_CURSOR, MAX_PAGE_SIZE, createPage } from '../http/paging.js';
import { getAssetSummary } from '../market/assets.js';
import { listLedgerEntries } from './ledgerQueries.js';

const COLUMN_NAMES = [
  'Date (New York)',
  'Time (UTC)',
  'Account',
  'Type',
  'Description',
  'Symbol',
  'Name',
  'Amount',
  'Cash after',
];

// Text is escaped so that a spreadsheet cannot run it. Amounts are exempt, to keep their minus sign.
const CSV_OPTIONS = {
  escape_formulas: true,
  cast: { object: (dollars) => ({ value: dollars.toFixed(2), escape_formulas: false }) },
};

function buildRow(context, accounts, entry) {
  const asset = entry.symbol && getAssetSummary(context, entry.symbol);
  return [
    getNewYorkDate(Date.parse(entry.createdAt)),
    entry.createdAt,
    ACCOUNT_LABELS[accounts.find((account) => account.id === entry.accountId).type],
    LEDGER_KIND_LABELS[entry.kind],
    entry.description,
    asset && formatAssetLabel(asset),
    asset?.name,
    convertToDollars(entry.amountCents),
    convertToDollars(entry.cashAfterCents),
  ];
}

async function* generateCsvChunks(context, accounts, { kind, symbol }) {
  // The byte order mark makes Excel read the file as UTF-8.
  yield stringify([COLUMN_NAMES], { bom: true });
  let cursor = FIRST_PAGE_CURSOR;
  while (cursor) {
    const query = { kind, symbol, cursor, limit: MAX_PAGE_SIZE };
    const entries = listLedgerEntries(context, accounts, query);
    const page = createPage(entries, query, (entry) => buildRow(context, accounts, entry));
    yield stringify(page.items, CSV_OPTIONS);
    cursor = page.next;
    // Lets other requests run between pages.
    await setImmediate();
  }
}

export function createActivityCsvStream(context, accounts, filters) {
  return Readable.from(generateCsvChunks(context, accounts, filters));
}
