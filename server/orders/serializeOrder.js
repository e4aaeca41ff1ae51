import { roundToCents } from '../../domain/decimal.js';
import { getAveragePrice, getExecutedCents } from '../../domain/orderProgress.js';
import { publishToUser } from '../live/publish.js';
import { getAssetSummary } from '../market/assets.js';
import { isOrderUnderReview } from '../partner/setAsideEvents.js';
import { findOrder } from './orderQueries.js';

export function serializeOrder(context, order) {
  const limitPrice = order.type === 'limit' ? order.capPrice : null;
  const avgPrice = getAveragePrice(order);
  return {
    id: order.id,
    accountId: order.accountId,
    symbol: order.symbol,
    asset: getAssetSummary(context, order.symbol),
    side: order.side,
    type: order.type,
    timeInForce: order.timeInForce,
    amountCents: order.amountCents,
    quantity: order.quantity,
    limitPrice,
    limitPriceCents: limitPrice && roundToCents(limitPrice),
    capPrice: order.capPrice,
    status: order.status,
    filledQty: order.filledQty,
    avgPrice,
    avgPriceCents: roundToCents(avgPrice ?? 0),
    executedCents: getExecutedCents(order),
    initialReservedCents: order.initialReservedCents,
    reservedCents: order.reservedCents,
    rejectReason: order.rejectReason,
    closeReason: order.closeReason,
    createdAt: order.createdAt,
    expiresAt: order.expiresAt,
    cancelRequestedAt: order.cancelRequestedAt,
    closedAt: order.closedAt,
  };
}

/** The order with what its timeline needs. */
export function serializeOrderDetail(context, order) {
  const { db } = context;
  return {
    ...serializeOrder(context, order),
    availableAfterSubmitCents: order.availableAfterSubmitCents,
    availableAfterCloseCents: order.availableAfterCloseCents,
    isUnderReview: isOrderUnderReview(context, order.id),
    fills: db.all(
      `SELECT executionId, quantity, price, amountCents, realizedGainCents, availableAfterCents,
         executedAt, settlesOn
       FROM fills WHERE orderId = ? ORDER BY id`,
      order.id,
    ),
  };
}

export function publishOrder(context, { id, userId }) {
  publishToUser(context, userId, 'order', () =>
    serializeOrderDetail(context, findOrder(context, id)),
  );
}
