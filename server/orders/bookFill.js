import { ACCOUNT_LABELS, getAvailableCents } from '../../domain/accounts.js';
import { formatAssetLabel, isToken } from '../../domain/assets.js';
import { getSettlementDate } from '../../domain/calendar.js';
import { formatCents, formatPrice, formatQuantity } from '../../domain/formatNumber.js';
import {
  addFill,
  getExecutedCents,
  getReservedCents,
  isFullyFilled,
  isOrderOpen,
} from '../../domain/orderProgress.js';
import { getNewYorkDate } from '../../domain/time.js';
import { changeCash } from '../cash/cash.js';
import { getNowIso } from '../clock.js';
import { recordPurchase, recordSale } from '../holdings/holdings.js';
import { convertToPositionUnits } from '../holdings/splitUnits.js';
import { getAssetSummary } from '../market/assets.js';
import { createNotice } from '../notices/createNotice.js';
import { wasEventSetAside } from '../partner/setAsideEvents.js';
import { closeOrder, closeOrderIfConfirmed } from './closeOrder.js';
import { requireEventOrder } from './orderQueries.js';
import { publishOrder } from './serializeOrder.js';
import { assertFillIsBookable, assertFillMatchesOrder } from './validateFill.js';

function describeFill(order, asset, fill) {
  const verb = order.side === 'buy' ? 'Bought' : 'Sold';
  return `${verb} ${formatQuantity(fill.quantity)} ${formatAssetLabel(asset)} at ${formatPrice(fill.price)}`;
}

function saveProgress({ db }, order, fill) {
  const updatedOrder = { ...order, ...addFill(order, fill) };
  if (isOrderOpen(order)) {
    updatedOrder.status = 'partially_filled';
    updatedOrder.reservedCents = getReservedCents(updatedOrder);
  }
  db.run(
    `UPDATE orders SET status = :status, filledQty = :filledQty, exactCost = :exactCost,
       reservedCents = :reservedCents
     WHERE id = :id`,
    updatedOrder,
  );
  return updatedOrder;
}

/** A wrong time from the partner must not hasten or postpone settlement. */
function clampExecutionTime(context, order, { executedAt }) {
  const now = getNowIso(context);
  if (executedAt > now) return now;
  return executedAt < order.createdAt ? order.createdAt : executedAt;
}

/** Books the fill's cash, units and notice. Returns the updated order. */
function bookFill(context, order, fill, { allowDebt }) {
  const isBuy = order.side === 'buy';
  const asset = getAssetSummary(context, order.symbol);
  const description = describeFill(order, asset, fill);
  const updatedOrder = saveProgress(context, order, fill);
  const amountCents = getExecutedCents(updatedOrder) - getExecutedCents(order);

  const account = changeCash(context, order.accountId, {
    entry: {
      kind: 'trade',
      amountCents: isBuy ? -amountCents : amountCents,
      description,
      symbol: order.symbol,
      orderId: order.id,
    },
    reservedDeltaCents: updatedOrder.reservedCents - order.reservedCents,
    allowDebt,
  });

  const executedAt = clampExecutionTime(context, order, fill);
  const units = convertToPositionUnits(context, order, fill.quantity);
  const trade = { ...units, amountCents, executedAt };
  let realizedGainCents = null;
  if (isBuy) recordPurchase(context, order, trade);
  else realizedGainCents = recordSale(context, order, trade);

  const needsSettlement = !isBuy && !isToken(asset);
  context.db.run(
    `INSERT INTO fills (orderId, executionId, accountId, quantity, price, amountCents,
       realizedGainCents, availableAfterCents, executedAt, settlesOn)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    order.id,
    fill.executionId,
    order.accountId,
    fill.quantity,
    fill.price,
    amountCents,
    realizedGainCents,
    getAvailableCents(account),
    executedAt,
    needsSettlement ? getSettlementDate(getNewYorkDate(Date.parse(executedAt))) : null,
  );

  createNotice(context, {
    userId: order.userId,
    kind: 'order',
    title: description,
    body: `${formatCents(amountCents)} ${isBuy ? 'paid from' : 'added to'} your ${ACCOUNT_LABELS[account.type]} account.`,
    symbol: order.symbol,
    orderId: order.id,
  });
  publishOrder(context, order);
  return updatedOrder;
}

function isFillBooked({ db }, fill) {
  return Boolean(
    db.get('SELECT 1 FROM fills WHERE orderId = :orderId AND executionId = :executionId', fill),
  );
}

export function handleOrderFilled(context, fill, { isStaffOverride }) {
  const order = requireEventOrder(context, fill);
  if (isFillBooked(context, fill)) return;
  if (isStaffOverride) {
    assertFillIsBookable(context, order, fill);
  } else {
    if (wasEventSetAside(context, { type: 'order.filled', ...fill })) return;
    assertFillMatchesOrder(order, fill);
  }

  const updatedOrder = bookFill(context, order, fill, { allowDebt: isStaffOverride });
  if (isOrderOpen(updatedOrder) && isFullyFilled(updatedOrder, fill.price)) {
    closeOrder(context, updatedOrder, { status: 'filled' });
  } else {
    closeOrderIfConfirmed(context, updatedOrder);
  }
}
