import { getSettlementDate } from '../../../domain/calendar.js';
import { getNewYorkDate } from '../../../domain/time.js';
import {
  applySplits,
  convertQuantity,
  getCashEffectCents,
  getPosition,
  getSellableQuantity,
  getUnfilledQuantity,
} from './accounts.js';
import { convertToCost, parsePrice, parseQuantity } from './fixedPoint.js';

export function closeOrder(model, order, status, cause) {
  if (order.status !== 'open') return;
  order.status = status;
  order.account.openOrders.delete(order);
  applySplits(order.account, order.asset);
  model.countOutcome(`order closed: ${cause}`);
}

/** Only an order that cannot have reached the partner closes without the partner's word. */
export function cancelOrder(model, order) {
  if (!order.mayHaveBeenSent) closeOrder(model, order, 'cancelled', 'never sent');
}

export function closeAsReported(model, order, cause) {
  const { outcome, filledQuantity } = order.closure;
  const isFilled = outcome === 'filled' && order.filledQuantity >= parseQuantity(filledQuantity);
  closeOrder(model, order, isFilled || outcome === 'rejected' ? outcome : 'cancelled', cause);
}

export function closeIfAccountedFor(model, order) {
  if (!order.closure) return;
  const missingQuantity = parseQuantity(order.closure.filledQuantity) - order.filledQuantity;
  if (missingQuantity <= 0n) closeAsReported(model, order, order.closure.outcome);
  else if (missingQuantity === order.dismissedQuantity) {
    closeAsReported(model, order, 'fill dismissed');
  }
}

/** What `order` can still fill at `price`. `progress` is { filledQuantity, cost }. */
export function getFillableQuantity(order, progress, price) {
  return order.amountCents === null
    ? order.quantity - progress.filledQuantity
    : (convertToCost(order.amountCents) - progress.cost) / price;
}

/** Why the server must set `fill` aside, or null. */
export function findFillFault(order, fill) {
  const price = parsePrice(fill.price);
  if (parseQuantity(fill.quantity) > getFillableQuantity(order, order, price)) return 'overfill';
  if (order.status !== 'open') return 'order already closed';
  const isPastCap = order.isBuy ? price > order.capPrice : price < order.capPrice;
  return isPastCap ? 'price past the cap' : null;
}

function getQuantityInPositionUnits({ account, asset, splitCount }, fill) {
  const position = getPosition(account, asset);
  return convertQuantity(parseQuantity(fill.quantity), asset, splitCount, position.splitCount);
}

export function canStaffBookFill(order, fill) {
  const quantity = getQuantityInPositionUnits(order, fill);
  if (quantity === 0n) return false;
  if (order.isBuy) return true;
  const heldQuantity = order.status === 'open' ? getUnfilledQuantity(order) : 0n;
  return quantity <= getSellableQuantity(order.account, order.asset) + heldQuantity;
}

export function bookFill(model, order, fill) {
  const { account, asset, isBuy } = order;
  const position = getPosition(account, asset);
  const price = parsePrice(fill.price);
  const previousEffectCents = getCashEffectCents(order);
  order.filledQuantity += parseQuantity(fill.quantity);
  order.cost += parseQuantity(fill.quantity) * price;

  const amountCents = getCashEffectCents(order) - previousEffectCents;
  account.netCents += amountCents;
  position.cashEffectCents += amountCents;
  position.quantity += (isBuy ? 1n : -1n) * getQuantityInPositionUnits(order, fill);
  const settlesOn = getSettlementDate(getNewYorkDate(Date.parse(fill.executedAt)));
  if (!isBuy && !asset.isToken && settlesOn > getNewYorkDate(model.nowMs)) {
    account.unsettledSales.push({ amountCents, settlesOn });
  }

  model.fillCount += 1;
  model.countOutcome(`fill booked: ${isBuy ? 'buy' : 'sell'}`);
  if (order.closure) model.countOutcome('fill booked after the closure arrived');
  if (order.splitCount < asset.splitCount) model.countOutcome('fill booked after a split');
  if (getFillableQuantity(order, order, price) <= 0n) closeOrder(model, order, 'filled', 'filled');
  else closeIfAccountedFor(model, order);
}
