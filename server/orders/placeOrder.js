import { getAvailableCents } from '../../domain/accounts.js';
import { previewOrder } from '../../domain/orderPreview.js';
import { requireUserAccount } from '../accounts/accounts.js';
import { changeCash } from '../cash/cash.js';
import { getNowIso } from '../clock.js';
import { checkNoPendingSplit } from '../corporateActions/pendingSplits.js';
import { createId } from '../db/ids.js';
import { getHolding, getSellableQuantity } from '../holdings/holdings.js';
import { throwIfRefused } from '../http/errors.js';
import { requireAsset } from '../market/assets.js';
import { findQuote } from '../market/quotes.js';
import { enqueueCommand } from '../partner/outbox.js';
import { findOrder } from './orderQueries.js';
import { publishOrder } from './serializeOrder.js';

function insertOrder(context, { userId, request, asset, terms, account }) {
  const id = createId();
  context.db.run(
    `INSERT INTO orders (id, userId, accountId, symbol, side, type, timeInForce, amountCents,
       quantity, capPrice, splitCount, initialReservedCents, reservedCents,
       availableAfterSubmitCents, createdAt, expiresAt, followUpAt)
     VALUES (:id, :userId, :accountId, :symbol, :side, :type, :timeInForce, :amountCents,
       :quantity, :capPrice, :splitCount, :reservedCents, :reservedCents,
       :availableAfterSubmitCents, :createdAt, :expiresAt, :expiresAt)`,
    {
      id,
      userId,
      accountId: account.id,
      symbol: asset.symbol,
      side: request.side,
      type: request.type,
      timeInForce: request.timeInForce,
      amountCents: terms.amountCents,
      quantity: terms.quantity,
      capPrice: terms.capPrice,
      splitCount: asset.splitCount,
      reservedCents: terms.reservedCents,
      availableAfterSubmitCents: getAvailableCents(account),
      createdAt: getNowIso(context),
      expiresAt: terms.expiresAt,
    },
  );
  return findOrder(context, id);
}

function enqueuePlacement(context, order) {
  enqueueCommand(context, order.id, {
    type: 'order.place',
    orderId: order.id,
    accountId: order.accountId,
    symbol: order.symbol,
    side: order.side,
    orderType: order.type,
    quantity: order.quantity,
    amountCents: order.amountCents,
    capPrice: order.capPrice,
    expiresAt: order.expiresAt,
    splitCount: order.splitCount,
  });
}

/** Inside a write: checks the order, holds its cash or shares, and queues it for the partner. */
export function placeOrder(context, userId, request) {
  const accountBefore = requireUserAccount(context, userId, request.accountId);
  const asset = requireAsset(context, request.symbol);
  const { terms, refusal } = previewOrder({
    request,
    asset,
    quote: findQuote(context, asset.symbol),
    account: { ...accountBefore, cashAvailableCents: getAvailableCents(accountBefore) },
    sellableQuantity:
      request.side === 'sell' ? getSellableQuantity(context, getHolding(context, request)) : null,
    nowMs: context.clock.now(),
  });
  throwIfRefused(checkNoPendingSplit(context, request) ?? refusal);

  const account = changeCash(context, request.accountId, {
    reservedDeltaCents: terms.reservedCents,
  });
  const order = insertOrder(context, { userId, request, asset, terms, account });
  enqueuePlacement(context, order);
  publishOrder(context, order);
  return order;
}
