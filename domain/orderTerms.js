import { isAssetMarketOpen, isToken } from './assets.js';
import { getCurrentOrNextSession, getEndOfDayMs } from './calendar.js';
import {
  Decimal,
  ceilToCents,
  convertToDollars,
  floorQuantity,
  floorToCents,
  roundPrice,
} from './decimal.js';
import { getReservedCents } from './orderProgress.js';
import { DAY_MS, MINUTE_MS, getNewYorkDate, toIsoTime } from './time.js';

const MARKET_ORDER_LIFETIME_MS = 2 * MINUTE_MS;
const GOOD_UNTIL_CANCELLED_LIFETIME_MS = 90 * DAY_MS;
const SECURITY_BUY_COLLAR = '1.05';
const TOKEN_BUY_COLLAR = '1.01';
const SELL_COLLAR = '0.95';

/** The worst price at which the partner may fill: the limit, or a market order's collar. */
export function getCapPrice({ side, type, limitPrice }, asset, lastPrice) {
  if (type === 'limit') return limitPrice;
  const buyCollar = isToken(asset) ? TOKEN_BUY_COLLAR : SECURITY_BUY_COLLAR;
  return roundPrice(Decimal(lastPrice).times(side === 'buy' ? buyCollar : SELL_COLLAR)).toString();
}

export function getExpiryMs({ type, timeInForce }, asset, nowMs) {
  if (type === 'market') return nowMs + MARKET_ORDER_LIFETIME_MS;
  if (timeInForce === 'gtc') return nowMs + GOOD_UNTIL_CANCELLED_LIFETIME_MS;
  return isToken(asset)
    ? getEndOfDayMs(getNewYorkDate(nowMs))
    : getCurrentOrNextSession(nowMs).closesAtMs;
}

/** The largest quantity that `amountCents` pays for at `price`. */
export function getAffordableQuantity(amountCents, price) {
  return floorQuantity(convertToDollars(amountCents).div(price)).toString();
}

function isLimitMarketable({ side, limitPrice }, quote) {
  if (limitPrice === null || !quote) return false;
  const limit = Decimal(limitPrice);
  return side === 'buy' ? limit.gte(quote.price) : limit.lte(quote.price);
}

/**
 * Works out what an order would hold and cost. `request` is the output of orderRequestSchema.
 * `quote` may be missing only for a limit order.
 */
export function calculateOrderTerms({ request, asset, quote, nowMs }) {
  const isBuy = request.side === 'buy';
  const referencePrice = request.limitPrice ?? quote.price;
  const capPrice = getCapPrice(request, asset, quote?.price);
  const estimatedQuantity =
    request.quantity ?? getAffordableQuantity(request.amountCents, referencePrice);
  // Only a buy stays in dollars. A sell by dollars becomes a quantity.
  const amountCents = isBuy ? request.amountCents : null;
  const quantity = amountCents === null ? estimatedQuantity : null;
  const notional =
    amountCents === null ? Decimal(quantity).times(referencePrice) : convertToDollars(amountCents);
  const size = { side: request.side, quantity, amountCents, capPrice };

  return {
    quantity,
    amountCents,
    capPrice,
    estimatedQuantity,
    notional: notional.toString(),
    estimatedCents: isBuy ? ceilToCents(notional) : floorToCents(notional),
    reservedCents: getReservedCents({ ...size, filledQty: '0', exactCost: '0' }),
    isMarketableLimit: isLimitMarketable(request, quote),
    startsAt: isAssetMarketOpen(asset, nowMs)
      ? null
      : toIsoTime(getCurrentOrNextSession(nowMs).opensAtMs),
    expiresAt: toIsoTime(getExpiryMs(request, asset, nowMs)),
  };
}
