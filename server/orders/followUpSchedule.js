import { MINUTE_MS, toIsoTime } from '../../domain/time.js';

const FOLLOW_UP_DELAY_MS = 5 * MINUTE_MS;

export function getNextFollowUpAt({ clock }) {
  return toIsoTime(clock.now() + FOLLOW_UP_DELAY_MS);
}

/** Marks an order that should close soon, so that a lost event cannot leave its hold in place. */
export function scheduleFollowUp(context, order) {
  context.db.run(
    'UPDATE orders SET followUpAt = min(followUpAt, ?) WHERE id = ?',
    getNextFollowUpAt(context),
    order.id,
  );
}

export function listOverdueOrders({ db, clock }, limit) {
  return db.all(
    'SELECT * FROM orders WHERE closedAt IS NULL AND followUpAt <= ? LIMIT ?',
    toIsoTime(clock.now()),
    limit,
  );
}
