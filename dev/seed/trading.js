// Trades for a seeded investor, through the server's own order code.
import { orderRequestSchema } from '../../domain/orderRequest.js';
import { findQuote } from '../../server/market/quotes.js';
import { placeOrder } from '../../server/orders/placeOrder.js';
import { exchangeWithPartner } from '../stack/sync.js';

export function getCurrentPrice({ context }, symbol) {
  return findQuote(context, symbol).price;
}

/** The price that the asset will have when seeding ends. */
export function getFinalPrice({ partner, clock }, symbol) {
  return partner.getPriceAt({ symbol, timeMs: clock.startMs });
}

/** `terms` is the body of POST /orders, without the account. */
export async function submitOrder(sandbox, { userId, accountId }, terms) {
  const { context } = sandbox;
  const request = orderRequestSchema.parse({ accountId, ...terms });
  const order = await context.db.write(() => placeOrder(context, userId, request));
  await exchangeWithPartner(sandbox);
  return order;
}

/** Submits an order, and fills all of it at the current price unless `fill` says otherwise. */
export async function executeOrder(sandbox, investor, terms, fill) {
  const order = await submitOrder(sandbox, investor, terms);
  const price = getCurrentPrice(sandbox, order.symbol);
  await sandbox.partner.fillOrder({ orderId: order.id, price, ...fill });
  await exchangeWithPartner(sandbox);
}
