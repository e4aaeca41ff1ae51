import { isAssetMarketOpen } from '../../../domain/assets.js';
import { Decimal } from '../../../domain/decimal.js';
import { SECOND_MS } from '../../../domain/time.js';
import { createSeed } from '../prices/noise.js';
import { executeFill, getRemainingQuantity } from './fills.js';
import { closeOrder } from './orders.js';

const PARTIAL_FILL_INTERVAL_MS = 3 * SECOND_MS;
const MAX_FILLS_PER_ASSET = 2000;

// The float comparison only narrows the search. isMarketable decides exactly.
const SELECT_CANDIDATES = `
  SELECT * FROM orders WHERE outcome IS NULL AND symbol = :symbol AND side = 'buy'
    AND CAST(capPrice AS REAL) >= CAST(:price AS REAL)
  UNION ALL
  SELECT * FROM orders WHERE outcome IS NULL AND symbol = :symbol AND side = 'sell'
    AND CAST(capPrice AS REAL) <= CAST(:price AS REAL)
  LIMIT ${MAX_FILLS_PER_ASSET}`;

function isMarketable({ side, capPrice }, price) {
  return side === 'buy' ? Decimal(price).lte(capPrice) : Decimal(price).gte(capPrice);
}

/** One limit order in three fills in two parts. */
function chooseFillQuantity(order, price) {
  const remainingQuantity = getRemainingQuantity(order, price);
  const isPartial =
    order.orderType === 'limit' && order.filledQuantity === '0' && createSeed(order.id) % 3 === 0;
  if (!isPartial) return remainingQuantity;
  const decimalCount = remainingQuantity.mod(1).eq(0) ? 0 : 8;
  const halfQuantity = remainingQuantity.div(2).round(decimalCount, Decimal.roundDown);
  return halfQuantity.gt(0) ? halfQuantity : remainingQuantity;
}

/** Fills, at the quoted price, the open orders that it has reached. */
export function matchOrders(state) {
  const nowMs = state.clock.now();
  for (const { listing, quote } of state.market.listEntries()) {
    if (!isAssetMarketOpen(listing, nowMs)) continue;
    for (const order of state.db.all(SELECT_CANDIDATES, quote)) {
      const isDue = nowMs - order.lastFillAtMs >= PARTIAL_FILL_INTERVAL_MS;
      if (!isDue || !isMarketable(order, quote.price)) continue;
      const quantity = chooseFillQuantity(order, quote.price);
      if (quantity.gt(0)) executeFill(state, order, { quantity, price: quote.price });
      else closeOrder(state, order, order.filledQuantity === '0' ? 'cancelled' : 'filled');
    }
  }
}
