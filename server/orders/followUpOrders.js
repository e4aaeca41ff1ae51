// What happens to an order that should have closed and has not, so that no hold stays for ever.
import { Decimal } from '../../domain/decimal.js';
import { isOrderOpen } from '../../domain/orderProgress.js';
import { enqueueCommand, isCommandQueued } from '../partner/outbox.js';
import { isOrderUnderReview, proposeEvent } from '../partner/setAsideEvents.js';
import { requestCancel } from './cancelOrder.js';
import { closeOrderIfConfirmed } from './closeOrder.js';
import { getNextFollowUpAt, listOverdueOrders } from './followUpSchedule.js';
import { findOrder } from './orderQueries.js';
import { publishOrder } from './serializeOrder.js';

const BATCH_SIZE = 100;
const MAX_REPLAY_COUNT = 3;

function requestReplay(context, order) {
  enqueueCommand(context, order.id, { type: 'order.replay', orderId: order.id });
}

function proposeClosure(context, { id: orderId, filledQty: filledQuantity }) {
  proposeEvent(
    context,
    { type: 'order.closed', orderId, outcome: 'cancelled', filledQuantity },
    `The partner has not accounted for this order after ${MAX_REPLAY_COUNT} requests. Book this to close it and release its hold, or dismiss it to keep asking`,
  );
}

/** Asks the partner for the order's events, or asks staff. Returns the order's new replayCount. */
function replayOrEscalate(context, order) {
  const isWaiting =
    isCommandQueued(context, order.id, 'order.replay') || isOrderUnderReview(context, order.id);
  requestReplay(context, order);
  if (isWaiting) return order.replayCount;
  if (order.replayCount < MAX_REPLAY_COUNT) return order.replayCount + 1;
  proposeClosure(context, order);
  return 0;
}

function followUpBatch(context) {
  const orders = listOverdueOrders(context, BATCH_SIZE);
  for (const order of orders) {
    const isClosed = order.partnerOutcome === null && requestCancel(context, order, 'expired');
    if (isClosed) continue;
    context.db.run(
      'UPDATE orders SET replayCount = ?, followUpAt = ? WHERE id = ?',
      replayOrEscalate(context, order),
      getNextFollowUpAt(context),
      order.id,
    );
  }
  return orders.length;
}

/** Cancels expired orders, and asks again for the events of orders that should have closed. */
export async function followUpOverdueOrders(context, { signal }) {
  let orderCount;
  do {
    orderCount = await context.db.write(() => followUpBatch(context));
  } while (orderCount === BATCH_SIZE && !signal.aborted);
}

function recordDismissedFill({ db }, order, quantity) {
  return db.get(
    'UPDATE orders SET hasDismissedFill = 1, dismissedQuantity = ? WHERE id = ? RETURNING *',
    Decimal(order.dismissedQuantity).plus(quantity).toString(),
    order.id,
  );
}

export function handleEventDismissed(context, { orderId, reasonCode, event }) {
  if (orderId === null) return;
  const order = findOrder(context, orderId);
  publishOrder(context, order);
  if (!isOrderOpen(order)) return;

  const isMalformed = reasonCode === 'malformed';
  if (event.type === 'order.filled') {
    const quantity = isMalformed ? 0 : event.quantity;
    closeOrderIfConfirmed(context, recordDismissedFill(context, order, quantity));
  } else if (event.type === 'order.closed' && isMalformed) {
    // The partner has probably closed the order. The cancel makes that certain.
    requestCancel(context, order, 'partner_cancelled');
  }
  if (isOrderOpen(findOrder(context, orderId))) requestReplay(context, order);
}
