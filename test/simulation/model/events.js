// What each partner event, and each staff decision on a set-aside one, must do to the books.
import { applySplits } from './accounts.js';
import { parseQuantity } from './fixedPoint.js';
import {
  bookFill,
  canStaffBookFill,
  cancelOrder,
  closeAsReported,
  closeIfAccountedFor,
  closeOrder,
  findFillFault,
} from './orders.js';
import { applyTransferOutcome } from './transfers.js';

export function getEventKey({ type, executionId, isCorrupt, proposedAt }) {
  return [type, executionId, isCorrupt, proposedAt].join();
}

function setAside(model, order, event, cause) {
  order.keysUnderReview.add(getEventKey(event));
  model.countOutcome(`event set aside: ${cause}`);
}

function applyClosure(model, order, event) {
  const isReplayAfterDismissal =
    order.closure && order.dismissedQuantity !== null && order.keysUnderReview.size === 0;
  order.closure = event;
  if (isReplayAfterDismissal) closeAsReported(model, order, 'replayed after a dismissal');
  else closeIfAccountedFor(model, order);
}

function applyOrderEvent(model, event) {
  const order = model.orders.get(event.orderId);
  const isRepeat = order.seenEventKeys.has(getEventKey(event));
  order.seenEventKeys.add(getEventKey(event));

  if (event.type === 'order.closed' && !event.isCorrupt) return applyClosure(model, order, event);
  if (isRepeat) return model.countOutcome('repeated event ignored');
  const fault = event.isCorrupt ? 'malformed' : findFillFault(order, event);
  if (fault) setAside(model, order, event, fault);
  else bookFill(model, order, event);
}

function applySplit(model, { symbol, splitCount }) {
  const asset = model.assets.find((candidate) => candidate.symbol === symbol);
  asset.announcedSplitCounts.add(splitCount);
  while (asset.announcedSplitCounts.has(asset.splitCount + 1)) {
    asset.splitCount += 1;
    for (const account of model.accounts) {
      for (const order of account.openOrders) if (order.asset === asset) cancelOrder(model, order);
      applySplits(account, asset);
    }
    model.countOutcome('split applied');
  }
}

function applyDividend(model, { dividendId, accountId, amountCents }) {
  const key = `${dividendId} ${accountId}`;
  if (model.dividendKeys.has(key)) return;
  model.dividendKeys.add(key);
  model.accounts.find(({ id }) => id === accountId).netCents += amountCents;
  model.countOutcome('dividend booked');
}

export function applyEvent(model, event) {
  if (event.orderId) applyOrderEvent(model, event);
  else if (event.type === 'asset.split') applySplit(model, event);
  else if (event.type === 'dividend.paid') applyDividend(model, event);
  else if (event.type === 'transfer.ended' && !event.isCorrupt) applyTransferOutcome(model, event);
}

export function canStaffBook(model, event) {
  if (event.isCorrupt) return false;
  if (event.type === 'order.filled') {
    return canStaffBookFill(model.orders.get(event.orderId), event);
  }
  if (event.type === 'order.closed') return true;
  const { status } = model.transfers.get(event.transferId);
  if (status === 'cancelled') return event.outcome === 'cancelled';
  return status !== 'completed' || event.outcome !== 'cancelled';
}

export function applyStaffBooking(model, event) {
  if (event.transferId) return applyTransferOutcome(model, event);
  const order = model.orders.get(event.orderId);
  order.keysUnderReview.delete(getEventKey(event));
  if (event.type === 'order.filled') bookFill(model, order, event);
  else closeOrder(model, order, 'cancelled', 'by staff');
}

export function applyStaffDismissal(model, event) {
  const order = model.orders.get(event.orderId);
  order?.keysUnderReview.delete(getEventKey(event));
  if (event.type !== 'order.filled') return;
  order.dismissedQuantity ??= 0n;
  if (!event.isCorrupt) order.dismissedQuantity += parseQuantity(event.quantity);
  closeIfAccountedFor(model, order);
}
