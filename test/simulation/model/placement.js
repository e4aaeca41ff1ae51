import { isStockMarketOpen } from '../../../domain/calendar.js';
import { getBalances, getHeldCents, getPosition, getSellableQuantity } from './accounts.js';
import {
  ONE_DOLLAR,
  ONE_UNIT,
  convertToCost,
  divideHalfUp,
  parsePrice,
  parseQuantity,
} from './fixedPoint.js';

const MAX_QUOTE_AGE_MS = 15 * 60_000;

export function getTickSize(asset, price) {
  if (asset.isToken) return asset.tickSize;
  return price < ONE_DOLLAR ? ONE_DOLLAR / 10_000n : ONE_DOLLAR / 100n;
}

function getCollarPrice(isBuy, asset, lastPrice) {
  const buyPercent = asset.isToken ? 101n : 105n;
  return divideHalfUp(lastPrice * (isBuy ? buyPercent : 95n), 100n);
}

/** The order that `body`, a POST /orders request, would create. */
export function buildOrder({ account, asset, body, quote }) {
  const isBuy = body.side === 'buy';
  const isLimit = body.type === 'limit';
  const referencePrice = parsePrice(isLimit ? body.limitPrice : quote.price);
  const estimatedQuantity = body.quantity
    ? parseQuantity(body.quantity)
    : convertToCost(body.amountCents) / referencePrice;
  const isBuyByDollars = isBuy && !body.quantity;
  return {
    account,
    asset,
    isBuy,
    referencePrice,
    estimatedQuantity,
    quantity: isBuyByDollars ? null : estimatedQuantity,
    amountCents: isBuyByDollars ? body.amountCents : null,
    capPrice: isLimit ? referencePrice : getCollarPrice(isBuy, asset, referencePrice),
    splitCount: asset.splitCount,
    status: 'open',
    filledQuantity: 0n,
    cost: 0n,
    mayHaveBeenSent: false,
    closure: null,
    // Null until a fill is dismissed.
    dismissedQuantity: null,
    seenEventKeys: new Set(),
    keysUnderReview: new Set(),
  };
}

/** The code of every rule that the order breaks. The server must refuse it with one of them. */
export function listOrderRefusals(model, order, { body, quote }) {
  const { account, asset, isBuy, estimatedQuantity, referencePrice } = order;
  const { cashAvailableCents, debtCents } = getBalances(account);
  const sellableQuantity = getSellableQuantity(account, asset);
  const isMarket = body.type === 'market';
  const isSellAll = !isBuy && estimatedQuantity === sellableQuantity;
  const isWhole = body.quantity && (isSellAll || estimatedQuantity % ONE_UNIT === 0n);
  const notional = body.quantity
    ? estimatedQuantity * referencePrice
    : convertToCost(body.amountCents);
  const exceedsCash = getHeldCents(order) > cashAvailableCents;
  const fitsWithoutCollar = notional <= convertToCost(cashAvailableCents);

  const rules = {
    split_pending: getPosition(account, asset).splitCount < asset.splitCount,
    whole_shares_only: !asset.isFractional && !isWhole,
    invalid_tick: !isMarket && referencePrice % getTickSize(asset, referencePrice) !== 0n,
    market_closed: isMarket && !asset.isToken && !isStockMarketOpen(model.nowMs),
    stale_quote: isMarket && model.nowMs - Date.parse(quote.asOf) > MAX_QUOTE_AGE_MS,
    debt_outstanding: isBuy && debtCents > 0,
    below_minimum: isBuy && notional < convertToCost(5_00),
    quantity_too_small: estimatedQuantity === 0n,
    collar_exceeds_cash: exceedsCash && fitsWithoutCollar,
    insufficient_cash: exceedsCash && !fitsWithoutCollar,
    exceeds_holdings: !isBuy && estimatedQuantity > sellableQuantity,
  };
  return Object.keys(rules).filter((code) => rules[code]);
}
