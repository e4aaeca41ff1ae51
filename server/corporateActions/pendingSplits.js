import { formatAssetLabel, formatUnits } from '../../domain/assets.js';
import { findAccount } from '../accounts/accounts.js';
import { getHolding, recordSplit } from '../holdings/holdings.js';
import { listPendingSplits } from '../holdings/splitUnits.js';
import { publishToUser } from '../live/publish.js';
import { getAssetSummary } from '../market/assets.js';
import { createNotice } from '../notices/createNotice.js';
import { requestCancel } from '../orders/cancelOrder.js';
import { listOpenOrders } from '../orders/orderQueries.js';

export const SPLIT_JOB_NAME = 'process-splits';
export const POSITIONS_PER_BATCH = 25;

function listPositionOrders(context, { accountId, symbol }) {
  const orders = listOpenOrders(context, findAccount(context, accountId));
  return orders.filter((order) => order.symbol === symbol);
}

export function checkNoPendingSplit(context, position) {
  if (listPendingSplits(context, position).length === 0) return null;
  const message = "We're updating this position after a stock split. Try again in a moment.";
  return { code: 'split_pending', message, field: 'symbol' };
}

function applySplit(context, account, position, split) {
  const quantityBefore = getHolding(context, position).quantity;
  if (quantityBefore === '0') return;
  const { quantity } = recordSplit(context, position, split);
  const asset = getAssetSummary(context, position.symbol);
  createNotice(context, {
    userId: account.userId,
    kind: 'account',
    title: `${formatAssetLabel(asset)} has split`,
    body: `Your ${formatUnits(quantityBefore, asset)} became ${formatUnits(quantity, asset)}. What you paid in total is unchanged.`,
    symbol: asset.symbol,
  });
  publishToUser(context, account.userId, 'split', () => ({ symbol: asset.symbol }));
}

/** Scales a position, unless an open order could still fill in the units from before the split. */
export function applyPendingSplits(context, { accountId, symbol }) {
  const position = { accountId, symbol };
  const splits = listPendingSplits(context, position);
  if (splits.length === 0 || listPositionOrders(context, position).length > 0) return;

  const account = findAccount(context, accountId);
  for (const split of splits) applySplit(context, account, position, split);
  context.db.run(
    'DELETE FROM pending_splits WHERE accountId = :accountId AND symbol = :symbol',
    position,
  );
}

function listQueuedPositions({ db }) {
  return db.all(
    `SELECT accountId, symbol FROM pending_splits WHERE isQueued = 1 LIMIT ${POSITIONS_PER_BATCH}`,
  );
}

/** Inside a write, cancels the next positions' open orders, and scales those that have none. */
export function processSplitBatch(context) {
  for (const position of listQueuedPositions(context)) {
    context.db.run(
      'UPDATE pending_splits SET isQueued = 0 WHERE accountId = :accountId AND symbol = :symbol',
      position,
    );
    for (const order of listPositionOrders(context, position)) {
      requestCancel(context, order, 'split');
    }
    applyPendingSplits(context, position);
  }
}

export async function processQueuedSplits(context, { signal }) {
  while (!signal.aborted && listQueuedPositions(context).length > 0) {
    await context.db.write(() => processSplitBatch(context));
  }
}
