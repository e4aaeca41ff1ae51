// How fills change an order. Rounding applies to the order's running total, never to one fill.
import {
  Decimal,
  SMALLEST_QUANTITY,
  ceilToCents,
  convertToDollars,
  floorToCents,
  roundPrice,
} from './decimal.js';

export function isOrderOpen(order) {
  return order.status === 'submitted' || order.status === 'partially_filled';
}

/** The quantity still to fill. Not defined for a buy by dollars. */
export function getUnfilledQuantity({ quantity, filledQty }) {
  const unfilledQuantity = Decimal(quantity).minus(filledQty);
  return unfilledQuantity.gt(0) ? unfilledQuantity.toString() : '0';
}

/** The total charged for a buy (rounded up) or paid out for a sale (rounded down). */
export function getExecutedCents({ side, exactCost }) {
  return side === 'buy' ? ceilToCents(exactCost) : floorToCents(exactCost);
}

/** The cash that an order holds while it is open. */
export function getReservedCents(order) {
  if (order.side === 'sell') return 0;
  const maximumCostCents =
    order.amountCents ??
    ceilToCents(Decimal(getUnfilledQuantity(order)).times(order.capPrice).plus(order.exactCost));
  return Math.max(0, maximumCostCents - getExecutedCents(order));
}

/** Returns the order's { filledQty, exactCost } after `fill`. */
export function addFill(order, fill) {
  return {
    filledQty: Decimal(order.filledQty).plus(fill.quantity).toString(),
    exactCost: Decimal(fill.quantity).times(fill.price).plus(order.exactCost).toString(),
  };
}

export function isFullyFilled(order, lastFillPrice) {
  if (order.amountCents === null) return Decimal(order.filledQty).gte(order.quantity);
  const remainingDollars = convertToDollars(order.amountCents).minus(order.exactCost);
  return remainingDollars.lt(Decimal(lastFillPrice).times(SMALLEST_QUANTITY));
}

export function isOverfilled(order) {
  return order.amountCents === null
    ? Decimal(order.filledQty).gt(order.quantity)
    : Decimal(order.exactCost).gt(convertToDollars(order.amountCents));
}

export function isPricePastCap({ side, capPrice }, price) {
  return side === 'buy' ? Decimal(price).gt(capPrice) : Decimal(price).lt(capPrice);
}

export function getAveragePrice({ exactCost, filledQty }) {
  return filledQty === '0' ? null : roundPrice(Decimal(exactCost).div(filledQty)).toString();
}

/** Accounts for a buy's hold: held + extra = paid + returned + stillHeld. */
export function getCashReceipt({ initialReservedCents, executedCents, reservedCents }) {
  const unusedCents = initialReservedCents - executedCents - reservedCents;
  return {
    heldCents: initialReservedCents,
    paidCents: executedCents,
    returnedCents: Math.max(0, unusedCents),
    // Above 0 only after staff book a fill that was past the order's cap or size.
    extraCents: Math.max(0, -unusedCents),
    stillHeldCents: reservedCents,
  };
}

/** Asked to cancel, and not yet confirmed by the partner. It may still fill. */
export function isOrderCancelling(order) {
  return isOrderOpen(order) && order.cancelRequestedAt !== null;
}
