// This arithmetic is deliberately not the server's, so that reconciliation compares two opinions.
import { Decimal } from '../../../domain/decimal.js';
import { toIsoTime } from '../../../domain/time.js';
import { PartnerRefusal } from '../errors.js';
import { addCash, getPosition, setPosition } from './accounts.js';
import { emitEvent } from './events.js';
import { closeOrder, createClosedOrderRefusal, requireOrder } from './orders.js';

/** What the order could still fill at `price`. It is negative after an overfill. */
export function getRemainingQuantity(order, price) {
  if (order.quantity !== null) return Decimal(order.quantity).minus(order.filledQuantity);
  const remainingDollars = Decimal(order.amountCents).div(100).minus(order.exactCost);
  return remainingDollars.div(price).round(8, Decimal.roundDown);
}

/** The order's signed effect on cash so far. */
function getCashEffectCents({ side, exactCost }) {
  const exactCents = Decimal(exactCost).times(100);
  return side === 'buy'
    ? -exactCents.round(0, Decimal.roundUp).toNumber()
    : exactCents.round(0, Decimal.roundDown).toNumber();
}

function emitFill(state, fill, deliveries) {
  for (let count = 0; count < deliveries; count += 1) {
    emitEvent(state, { type: 'order.filled', ...fill });
  }
}

function createExecutionId({ db }) {
  return `execution-${db.get('SELECT coalesce(max(rowid), 0) + 1 AS number FROM fills').number}`;
}

/** Books a fill without checking it against the order's terms, and closes a completed order. */
export function executeFill(state, order, { quantity, price, executionId, deliveries = 1 }) {
  const { db, clock } = state;
  const fill = {
    orderId: order.id,
    executionId: executionId ?? createExecutionId(state),
    quantity: quantity.toString(),
    price,
    executedAt: toIsoTime(clock.now()),
  };
  const updatedOrder = {
    ...order,
    filledQuantity: Decimal(order.filledQuantity).plus(quantity).toString(),
    exactCost: Decimal(price).times(quantity).plus(order.exactCost).toString(),
    lastFillAtMs: clock.now(),
  };
  db.run('INSERT INTO fills VALUES (:orderId, :executionId, :quantity, :price, :executedAt)', fill);
  db.run(
    `UPDATE orders SET filledQuantity = :filledQuantity, exactCost = :exactCost,
       lastFillAtMs = :lastFillAtMs
     WHERE id = :id`,
    updatedOrder,
  );
  addCash(state, order.accountId, getCashEffectCents(updatedOrder) - getCashEffectCents(order));
  const position = getPosition(state, order);
  setPosition(
    state,
    order,
    order.side === 'buy' ? position.plus(quantity) : position.minus(quantity),
  );

  emitFill(state, fill, deliveries);
  if (order.outcome === null && getRemainingQuantity(updatedOrder, price).lte(0)) {
    closeOrder(state, updatedOrder, 'filled');
  }
  return fill;
}

/** Fills as told, even past the order's size or cap. A known `executionId` is only sent again. */
export function fillOrder(state, { orderId, price, quantity, executionId, deliveries = 1 }) {
  const order = requireOrder(state, orderId);
  const knownFill = state.db.get(
    'SELECT * FROM fills WHERE orderId = ? AND executionId = ?',
    orderId,
    executionId ?? null,
  );
  if (knownFill) {
    emitFill(state, knownFill, deliveries);
    return knownFill;
  }
  if (order.outcome !== null && order.outcome !== 'filled') throw createClosedOrderRefusal(order);

  const fillQuantity = Decimal(quantity ?? getRemainingQuantity(order, price));
  if (fillQuantity.lte(0)) {
    const message = 'The order has nothing left to fill. Give a quantity to overfill it.';
    throw new PartnerRefusal(409, 'nothing_to_fill', message);
  }
  return executeFill(state, order, { quantity: fillQuantity, price, executionId, deliveries });
}
