import { getNowIso } from '../clock.js';
import { deleteUnsentCommand, enqueueCommand } from '../partner/outbox.js';
import { closeOrder } from './closeOrder.js';
import { listOverdueOrders, scheduleFollowUp } from './followUpSchedule.js';
import { publishOrder } from './serializeOrder.js';

const FOLLOW_UP_BATCH_SIZE = 100;

function closeIfUnsent(context, order, closeReason) {
  if (!deleteUnsentCommand(context, order.id, 'order.place')) return false;
  deleteUnsentCommand(context, order.id, 'order.cancel');
  deleteUnsentCommand(context, order.id, 'order.replay');
  closeOrder(context, order, { status: 'cancelled', closeReason });
  return true;
}

/**
 * Inside a write, cancels an open order. One that never reached the partner closes at once.
 * Any other keeps its hold until the partner confirms, because it may still fill.
 * Returns whether the order closed.
 */
export function requestCancel(context, order, reason) {
  const cancelReason = order.cancelReason ?? reason;
  if (closeIfUnsent(context, order, cancelReason)) return true;
  context.db.run(
    'UPDATE orders SET cancelReason = ?, cancelRequestedAt = ? WHERE id = ?',
    cancelReason,
    order.cancelRequestedAt ?? getNowIso(context),
    order.id,
  );
  enqueueCommand(context, order.id, { type: 'order.cancel', orderId: order.id });
  scheduleFollowUp(context, order);
  publishOrder(context, order);
  return false;
}

function followUpBatch(context) {
  const orders = listOverdueOrders(context, FOLLOW_UP_BATCH_SIZE);
  for (const order of orders) {
    const isClosed = order.partnerOutcome === null && requestCancel(context, order, 'expired');
    if (!isClosed) {
      enqueueCommand(context, order.id, { type: 'order.replay', orderId: order.id });
      scheduleFollowUp(context, order);
    }
  }
  return orders.length;
}

/** Cancels expired orders, and asks again for the events of orders that should have closed. */
export async function followUpOverdueOrders(context, { signal }) {
  let orderCount;
  do {
    orderCount = await context.db.write(() => followUpBatch(context));
  } while (orderCount === FOLLOW_UP_BATCH_SIZE && !signal.aborted);
}
