import { Decimal } from '../../domain/decimal.js';
import {
  addFill,
  getUnfilledQuantity,
  isOrderOpen,
  isOverfilled,
  isPricePastCap,
} from '../../domain/orderProgress.js';
import { getHolding, getSellableQuantity } from '../holdings/holdings.js';
import { convertToPositionUnits } from '../holdings/splitUnits.js';
import { InvalidEventError } from '../partner/errors.js';

/** Throws if the fill breaks the order's terms. Staff can override these checks. */
export function assertFillMatchesOrder(order, fill) {
  if (isOverfilled({ ...order, ...addFill(order, fill) })) {
    const message = `Fill of ${fill.quantity} at ${fill.price} exceeds what is left of the order`;
    throw new InvalidEventError('overfill', message);
  }
  if (!isOrderOpen(order)) {
    throw new InvalidEventError('order_closed', `Order was already ${order.status}`);
  }
  if (isPricePastCap(order, fill.price)) {
    const message = `Fill price ${fill.price} is past the order's cap of ${order.capPrice}`;
    throw new InvalidEventError('price_past_cap', message);
  }
}

/** Throws if booking the fill would corrupt a position. Nobody can override these checks. */
export function assertFillIsBookable(context, order, fill) {
  const { quantity } = convertToPositionUnits(context, order, fill.quantity);
  if (quantity === '0') {
    const message = `Fill quantity ${fill.quantity} is 0 after the split of ${order.symbol}`;
    throw new InvalidEventError('before_split', message);
  }
  if (order.side === 'buy') return;
  const sellableQuantity = getSellableQuantity(context, getHolding(context, order));
  const heldQuantity = isOrderOpen(order) ? getUnfilledQuantity(order) : 0;
  const maxQuantity = Decimal(sellableQuantity).plus(heldQuantity);
  if (maxQuantity.lt(quantity)) {
    const message = `Fill quantity ${quantity} exceeds the ${maxQuantity} that can be sold`;
    throw new InvalidEventError('exceeds_holdings', message);
  }
}
