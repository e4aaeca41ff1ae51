import { scalePriceForSplit } from '../../domain/decimal.js';
import { findAsset, storeSplitCount } from '../market/assets.js';
import { findQuote, storeQuotes } from '../market/quotes.js';
import { InvalidEventError } from '../partner/errors.js';
import { SPLIT_JOB_NAME, processSplitBatch } from './pendingSplits.js';

export function requireEventAsset(context, { symbol }) {
  const asset = findAsset(context, symbol);
  if (!asset) throw new InvalidEventError('unknown_asset', `Asset ${symbol} is unknown`);
  return asset;
}

function findNextSplit({ db }, symbol) {
  return db.get(
    `SELECT splits.* FROM splits JOIN assets USING (symbol)
     WHERE symbol = ? AND splits.splitCount = assets.splitCount + 1`,
    symbol,
  );
}

function splitPositions(context, split) {
  const { db, scheduler } = context;
  db.run(
    `INSERT INTO pending_splits (accountId, symbol, splitCount)
     SELECT accountId, symbol, :splitCount FROM holdings WHERE symbol = :symbol AND quantity != '0'
     UNION
     SELECT accountId, symbol, :splitCount FROM orders WHERE symbol = :symbol AND closedAt IS NULL`,
    split,
  );
  processSplitBatch(context);
  db.afterCommit(() => scheduler.triggerJob(SPLIT_JOB_NAME));
}

function splitQuote(context, { symbol, ratio }) {
  const quote = findQuote(context, symbol);
  if (!quote) return;
  const price = scalePriceForSplit(quote.price, ratio);
  const previousClose = scalePriceForSplit(quote.previousClose, ratio);
  storeQuotes(context, [{ ...quote, price, previousClose }]);
}

export function handleAssetSplit(context, event) {
  const { db, events } = context;
  const { symbol } = requireEventAsset(context, event);
  db.run('INSERT OR IGNORE INTO splits VALUES (:symbol, :splitCount, :ratio, :effectiveAt)', event);

  let split = findNextSplit(context, symbol);
  while (split) {
    storeSplitCount(context, split);
    splitPositions(context, split);
    // History and alert levels scale before the quote does, so the new price crosses no level.
    events.emit('assetSplit', split);
    splitQuote(context, split);
    split = findNextSplit(context, symbol);
  }
}
