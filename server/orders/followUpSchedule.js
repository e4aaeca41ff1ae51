import { MINUTE_MS, toIsoTime } from '../../domain/time.js';

const FOLLOW_UP_DELAY_MS = 5 * MINUTE_MS;

/** Marks an order that should close soon, so that a lost event cannot leave its hold in place. */
export function scheduleFollowUp({ db, clock }, order) {
  const followUpAt = toIsoTime(clock.now() + FOLLOW_UP_DELAY_MS);
  db.run('UPDATE orders SET followUpAt = ? WHERE id = ?', followUpAt, order.id);
}

export function listOverdueOrders({ db, clock }, limit) {
  return db.all(
    'SELECT * FROM orders WHERE closedAt IS NULL AND followUpAt <= ? LIMIT ?',
    toIsoTime(clock.now()),
    limit,
  );
}
