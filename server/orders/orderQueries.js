import { requireFound } from '../http/errors.js';
import { InvalidEventError } from '../partner/errors.js';

export function findOrder({ db }, orderId) {
  return db.get('SELECT * FROM orders WHERE id = ?', orderId);
}

export function requireUserOrder(context, userId, orderId) {
  const order = findOrder(context, orderId);
  return requireFound(order?.userId === userId && order, 'order');
}

export function requireEventOrder(context, { orderId }) {
  const order = findOrder(context, orderId);
  if (!order) throw new InvalidEventError('unknown_order', `Order ${orderId} is unknown`);
  return order;
}

// `(closedAt IS NULL) = …` repeats the expression in the index orders_by_user, so that it is used.

export function listOpenOrders({ db }, account) {
  return db.all(
    `SELECT * FROM orders
     WHERE userId = :userId AND (closedAt IS NULL) = 1 AND accountId = :id ORDER BY id`,
    account,
  );
}

/** One row more than `limit`, newest first. `state` is 'open', 'past' or undefined for both. */
export function listUserOrders(context, { userId, state, cursor, limit }) {
  if (!state) {
    return ['open', 'past']
      .flatMap((eachState) => listUserOrders(context, { userId, state: eachState, cursor, limit }))
      .sort((first, second) => (first.id < second.id ? 1 : -1));
  }
  return context.db.all(
    `SELECT * FROM orders WHERE userId = :userId AND (closedAt IS NULL) = :isOpen AND id < :cursor
     ORDER BY id DESC LIMIT :limit + 1`,
    { userId, isOpen: Number(state === 'open'), cursor, limit },
  );
}
