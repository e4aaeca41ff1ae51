import {
  checkAccountActive,
  checkMaximumAmount,
  checkMinimumAmount,
  checkNoDebt,
} from './accounts.js';
import { formatAssetLabel, getTickSize, isAssetMarketOpen, isQuoteStale } from './assets.js';
import { getCurrentOrNextSession } from './calendar.js';
import { Decimal, floorToCents } from './decimal.js';
import { formatCents, formatPrice } from './formatNumber.js';
import { formatRelativeTime } from './formatTime.js';
import { calculateOrderTerms } from './orderTerms.js';
import { toIsoTime } from './time.js';

function getSizeField(request) {
  return request.quantity === null ? 'amountCents' : 'quantity';
}

function checkAsset({ request, asset, sellableQuantity }) {
  if (!asset.tradable) {
    const message = `${formatAssetLabel(asset)} can't be traded right now.`;
    return { code: 'not_tradable', message, field: 'symbol' };
  }
  // A split can leave a fraction of a whole-share asset, and any position can be sold.
  const isSellAll = request.side === 'sell' && request.quantity === sellableQuantity;
  if (asset.fractional || isSellAll) return null;
  if (request.quantity !== null && Decimal(request.quantity).mod(1).eq(0)) return null;
  const message = `${formatAssetLabel(asset)} trades in whole shares only`;
  return { code: 'whole_shares_only', message, field: getSizeField(request) };
}

function checkLimitPrice({ request, asset }) {
  const tickSize = getTickSize(asset, request.limitPrice);
  if (Decimal(request.limitPrice).mod(tickSize).eq(0)) {
    return checkMaximumAmount(floorToCents(request.limitPrice), 'limitPrice');
  }
  const message = `Limit price moves in steps of ${formatPrice(tickSize)}`;
  return { code: 'invalid_tick', message, field: 'limitPrice' };
}

/** Whether a market order could be placed now, whatever its size. */
export function checkMarketConditions({ asset, quote, nowMs }) {
  if (!isAssetMarketOpen(asset, nowMs)) {
    const opensAt = toIsoTime(getCurrentOrNextSession(nowMs).opensAtMs);
    const message = `The market is closed. A limit order would start working ${formatRelativeTime(opensAt, nowMs)}.`;
    return { code: 'market_closed', message, field: 'type' };
  }
  if (quote && !isQuoteStale(quote, nowMs)) return null;
  const message = 'We have no price from the last 15 minutes. Use a limit order to set your own.';
  return { code: 'stale_quote', message, field: 'type' };
}

function checkSize({ request }, terms) {
  const field = getSizeField(request);
  if (terms.estimatedQuantity === '0') {
    return { code: 'quantity_too_small', message: 'That is too small to trade', field };
  }
  return checkMaximumAmount(terms.estimatedCents, field);
}

function checkCash({ request, account }, terms) {
  if (terms.reservedCents <= account.cashAvailableCents) return null;
  const field = getSizeField(request);
  const needed = formatCents(terms.reservedCents);
  const available = formatCents(account.cashAvailableCents);
  if (terms.estimatedCents <= account.cashAvailableCents) {
    const message = `We hold ${needed} in case the price rises, and you have ${available}. Order in dollars or set a limit price instead.`;
    return { code: 'collar_exceeds_cash', message, field };
  }
  const message = `Not enough cash. This order needs ${needed} and you have ${available} available.`;
  return { code: 'insufficient_cash', message, field };
}

function checkBuy(input, terms) {
  return (
    checkNoDebt(input.account) ??
    checkMinimumAmount(floorToCents(terms.notional), getSizeField(input.request)) ??
    checkSize(input, terms) ??
    checkCash(input, terms)
  );
}

function checkSell(input, terms) {
  if (Decimal(terms.quantity).lte(input.sellableQuantity)) return checkSize(input, terms);
  const field = getSizeField(input.request);
  return { code: 'exceeds_holdings', message: 'Exceeds holdings', field };
}

/**
 * The single order check, used by both the ticket and the server.
 * `input` is { request, asset, quote, account, sellableQuantity, nowMs }.
 * Returns { terms, refusal }. `terms` is null only for a market order without a quote.
 */
export function previewOrder(input) {
  const { request, quote, account } = input;
  const isLimit = request.type === 'limit';
  const terms = isLimit || quote ? calculateOrderTerms(input) : null;
  const refusal =
    checkAccountActive(account) ??
    checkAsset(input) ??
    (isLimit ? checkLimitPrice(input) : checkMarketConditions(input)) ??
    (request.side === 'buy' ? checkBuy(input, terms) : checkSell(input, terms));
  return { terms, refusal };
}
