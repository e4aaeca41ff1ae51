import { isOrderCancelling } from '../../domain/orderProgress.js';
import { getNowIso } from '../clock.js';
import { deleteUnsentCommand, enqueueCommand } from '../partner/outbox.js';
import { closeOrder } from './closeOrder.js';
import { scheduleFollowUp } from './followUpSchedule.js';
import { findOrder } from './orderQueries.js';
import { publishOrder } from './serializeOrder.js';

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

/** Closes an order that was cancelled during a placement attempt that the partner then refused. */
export function handleCommandNotProcessed(context, command) {
  if (command.type !== 'order.place') return;
  const order = findOrder(context, command.orderId);
  if (isOrderCancelling(order)) closeIfUnsent(context, order, order.cancelReason);
}
