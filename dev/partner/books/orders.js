import { PartnerRefusal, requireRecord } from '../errors.js';
import { hasAccount } from './accounts.js';
import { emitEvent } from './events.js';

function findOrder({ db }, orderId) {
  return db.get('SELECT * FROM orders WHERE id = ?', orderId);
}

export function requireOrder(state, orderId) {
  return requireRecord(findOrder(state, orderId), `order ${orderId}`);
}

export function createClosedOrderRefusal(order) {
  return new PartnerRefusal(
    409,
    'order_closed',
    `The order has already closed as ${order.outcome}.`,
  );
}

function emitClosure(state, { id, outcome, filledQuantity, reason }) {
  emitEvent(state, { type: 'order.closed', orderId: id, outcome, filledQuantity, reason });
}

export function closeOrder(state, order, outcome, reason = null) {
  state.db.run('UPDATE orders SET outcome = ?, reason = ? WHERE id = ?', outcome, reason, order.id);
  emitClosure(state, { ...order, outcome, reason });
}

export function placeOrder(state, command) {
  const order = state.db.get(
    `INSERT INTO orders
       (id, accountId, symbol, side, orderType, quantity, amountCents, capPrice, expiresAtMs)
     VALUES (:orderId, :accountId, :symbol, :side, :orderType, :quantity, :amountCents, :capPrice,
       :expiresAtMs)
     ON CONFLICT DO NOTHING RETURNING *`,
    { ...command, expiresAtMs: Date.parse(command.expiresAt) },
  );
  if (!order) return;

  const entry = state.market.findEntry(order.symbol);
  if (!hasAccount(state, order.accountId)) {
    closeOrder(state, order, 'rejected', 'This account is not open for trading.');
  } else if (!entry) {
    closeOrder(state, order, 'rejected', 'This asset is no longer listed.');
  } else if (order.expiresAtMs <= state.clock.now()) {
    closeOrder(state, order, 'expired');
  } else if (command.splitCount !== entry.splitCount) {
    closeOrder(state, order, 'split');
  }
}

export function cancelOrder(state, { orderId }) {
  const order = findOrder(state, orderId);
  if (!order || order.outcome !== null) return;
  if (state.behaviour.holdCancels) {
    state.db.run('UPDATE orders SET isCancelHeld = 1 WHERE id = ?', orderId);
  } else {
    closeOrder(state, order, 'cancelled');
  }
}

export function rejectOrder(state, { orderId, reason }) {
  const order = requireOrder(state, orderId);
  if (order.outcome !== null) throw createClosedOrderRefusal(order);
  closeOrder(state, order, 'rejected', reason);
}

export function replayOrder(state, { orderId }) {
  const fills = state.db.all('SELECT * FROM fills WHERE orderId = ? ORDER BY rowid', orderId);
  for (const fill of fills) emitEvent(state, { type: 'order.filled', ...fill });
  const order = findOrder(state, orderId);
  if (order?.outcome) emitClosure(state, order);
}

export function answerHeldCancels(state) {
  if (state.behaviour.holdCancels) return;
  const orders = state.db.all('SELECT * FROM orders WHERE outcome IS NULL AND isCancelHeld = 1');
  for (const order of orders) closeOrder(state, order, 'cancelled');
}

export function expireOrders(state) {
  const orders = state.db.all(
    'SELECT * FROM orders WHERE outcome IS NULL AND expiresAtMs <= ?',
    state.clock.now(),
  );
  for (const order of orders) closeOrder(state, order, 'expired');
}
