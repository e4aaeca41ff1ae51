import { getAvailableCents } from '../../domain/accounts.js';
import { Decimal } from '../../domain/decimal.js';
import { formatCents } from '../../domain/formatNumber.js';
import { isOrderOpen } from '../../domain/orderProgress.js';
import { CLOSE_REASON_TEXTS, describeOrder } from '../../domain/orderText.js';
import { changeCash } from '../cash/cash.js';
import { getNowIso } from '../clock.js';
import { getAssetSummary } from '../market/assets.js';
import { createNotice } from '../notices/createNotice.js';
import { isOrderUnderReview } from '../partner/setAsideEvents.js';
import { scheduleFollowUp } from './followUpSchedule.js';
import { requireEventOrder } from './orderQueries.js';
import { publishOrder } from './serializeOrder.js';

function createClosureNotice(context, order, { status, closeReason }) {
  const description = describeOrder({ ...order, asset: getAssetSummary(context, order.symbol) });
  const cause = status === 'rejected' ? order.rejectReason : CLOSE_REASON_TEXTS[closeReason];
  const release =
    order.reservedCents > 0 ? ` We released the ${formatCents(order.reservedCents)} it held.` : '';
  createNotice(context, {
    userId: order.userId,
    kind: 'order',
    title: `Order ${status}: ${description}`,
    body: (/[.!?]$/.test(cause) ? cause : `${cause}.`) + release,
    symbol: order.symbol,
    orderId: order.id,
  });
}

/** The single place where an order ends and its remaining hold is released. */
export function closeOrder(context, order, { status, closeReason = null }) {
  const account = changeCash(context, order.accountId, {
    reservedDeltaCents: -order.reservedCents,
  });
  const { changes } = context.db.run(
    `UPDATE orders SET status = ?, closeReason = ?, reservedCents = 0, closedAt = ?,
       availableAfterCloseCents = ?
     WHERE id = ? AND closedAt IS NULL`,
    status,
    closeReason,
    getNowIso(context),
    getAvailableCents(account),
    order.id,
  );
  if (changes === 0) throw new Error(`Order ${order.id} is already closed`);

  const isExpectedByUser = status === 'filled' || closeReason === 'user_cancelled';
  if (!isExpectedByUser) createClosureNotice(context, order, { status, closeReason });
  publishOrder(context, order);
  context.events.emit('orderClosed', order);
}

function getClosure({ partnerOutcome, cancelReason, filledQty, finalQuantity }) {
  switch (partnerOutcome) {
    case 'filled':
      return Decimal(filledQty).gte(finalQuantity)
        ? { status: 'filled' }
        : { status: 'cancelled', closeReason: 'fill_dismissed' };
    case 'rejected':
      return { status: 'rejected' };
    case 'cancelled':
      return { status: 'cancelled', closeReason: cancelReason ?? 'partner_cancelled' };
    default:
      return { status: 'cancelled', closeReason: partnerOutcome };
  }
}

// Dismissed fills must match exactly: one that the partner never counted could hide a late fill.
function areAllFillsAccountedFor({ filledQty, dismissedQuantity, finalQuantity }) {
  const missingQuantity = Decimal(finalQuantity).minus(filledQty);
  return missingQuantity.lte(0) || missingQuantity.eq(dismissedQuantity);
}

/** Closes an order once the partner has closed it and all its fills are booked or dismissed. */
export function closeOrderIfConfirmed(context, order) {
  if (!isOrderOpen(order) || order.partnerOutcome === null) return;
  if (areAllFillsAccountedFor(order)) closeOrder(context, order, getClosure(order));
  else scheduleFollowUp(context, order);
}

function savePartnerOutcome({ db }, order, { outcome, filledQuantity, reason }) {
  return db.get(
    'UPDATE orders SET partnerOutcome = ?, finalQuantity = ?, rejectReason = ? WHERE id = ? RETURNING *',
    outcome,
    filledQuantity,
    outcome === 'rejected' ? reason || 'Our broker partner refused it.' : null,
    order.id,
  );
}

export function handleOrderClosed(context, event, { isStaffOverride }) {
  const order = requireEventOrder(context, event);
  if (!isOrderOpen(order)) return;
  // A replay repeats every fill before the closure, so what is missing now is what staff dismissed.
  const isReplayAfterDismissal =
    order.partnerOutcome !== null &&
    order.hasDismissedFill === 1 &&
    !isOrderUnderReview(context, order.id);
  const updatedOrder = savePartnerOutcome(context, order, event);
  if (isStaffOverride || isReplayAfterDismissal) {
    closeOrder(context, updatedOrder, getClosure(updatedOrder));
  } else {
    closeOrderIfConfirmed(context, updatedOrder);
  }
}
