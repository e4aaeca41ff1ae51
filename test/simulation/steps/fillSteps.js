// What the partner does with the orders that it has. The server learns of it in a later step.
import { toIsoTime } from '../../../domain/time.js';
import { formatPrice, formatQuantity } from '../model/fixedPoint.js';
import { getFillableQuantity } from '../model/orders.js';

function pickPartnerOrder({ random, model, link }, isEligible = () => true) {
  const orders = [...link.openOrders.keys()].map((orderId) => model.orders.get(orderId));
  return random.pickItem(orders.filter(isEligible));
}

function pickOrderForBadFill(round) {
  return pickPartnerOrder(round, (order) => order.account.investor.getsBadFills);
}

function pickValidPrice(random, { isBuy, capPrice }) {
  const improvement = random.pickBoolean(40) ? 0n : random.pickBigInt(0n, capPrice / 20n);
  return isBuy ? capPrice - improvement : capPrice + improvement;
}

function pickPricePastCap(random, { isBuy, capPrice }) {
  const excess = random.pickBoolean(30) ? 1n : random.pickBigInt(1n, capPrice / 5n);
  return isBuy ? capPrice + excess : capPrice - excess;
}

function getRemainingQuantity({ link }, order, price) {
  return getFillableQuantity(order, link.openOrders.get(order.id), price);
}

/** All that is left, a part of it, or dust. */
function pickValidQuantity(round, order, price) {
  const { random } = round;
  const remainingQuantity = getRemainingQuantity(round, order, price);
  if (remainingQuantity < 1000n || random.pickBoolean(45)) return remainingQuantity;
  return random.pickBigInt(10n, random.pickBoolean(15) ? 900n : remainingQuantity - 100n);
}

function executeFill({ partner, link }, order, quantity, price) {
  if (quantity === 0n) return false;
  const progress = link.openOrders.get(order.id);
  progress.filledQuantity += quantity;
  progress.cost += quantity * price;
  partner.controls.fillOrder({
    orderId: order.id,
    quantity: formatQuantity(quantity),
    price: formatPrice(price),
  });
  link.collectEvents();
}

export function fillOrder(round) {
  const order = pickPartnerOrder(round);
  if (!order) return false;
  const price = pickValidPrice(round.random, order);
  return executeFill(round, order, pickValidQuantity(round, order, price), price);
}

export function fillPastCap(round) {
  const order = pickOrderForBadFill(round);
  if (!order) return false;
  const price = pickPricePastCap(round.random, order);
  return executeFill(round, order, pickValidQuantity(round, order, price), price);
}

export function overfillOrder(round) {
  const order = pickOrderForBadFill(round);
  if (!order) return false;
  const price = pickValidPrice(round.random, order);
  const remainingQuantity = getRemainingQuantity(round, order, price);
  const excessQuantity = round.random.pickItem([1n, 1n + remainingQuantity]);
  return executeFill(round, order, remainingQuantity + excessQuantity, price);
}

/** A fill that the partner's own books, and so its final quantity, do not include. */
export function sendUnrecordedFill(round) {
  const order = pickOrderForBadFill(round);
  if (!order) return false;
  round.link.eventsInTransit.push({
    type: 'order.filled',
    orderId: order.id,
    executionId: `unrecorded-${round.model.nowMs}`,
    quantity: formatQuantity(round.random.pickBigInt(1n, order.estimatedQuantity)),
    price: formatPrice(pickPricePastCap(round.random, order)),
    executedAt: toIsoTime(round.model.nowMs),
  });
}

/** From now on one type of the order's events arrives malformed, replays included. */
export function corruptOrderEvents(round) {
  const order = pickOrderForBadFill(round);
  if (!order) return false;
  order.corruptEventType = round.random.pickItem(['order.filled', 'order.closed']);
}

export function rejectOrder(round) {
  const order = pickPartnerOrder(round);
  if (!order) return false;
  round.partner.controls.rejectOrder({ orderId: order.id, reason: 'Trading is halted.' });
  round.link.collectEvents();
}
