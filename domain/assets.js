import { isStockMarketOpen } from './calendar.js';
import { Decimal } from './decimal.js';
import { formatQuantity } from './formatNumber.js';
import { MINUTE_MS } from './time.js';

export const ASSET_CLASS_LABELS = {
  stock: 'Stock',
  etf: 'ETF',
  index_fund: 'Index fund',
  crypto: 'Coin',
  crypto_etf: 'Bitcoin ETF',
};
export const ASSET_CLASSES = Object.keys(ASSET_CLASS_LABELS);
export const MAX_QUOTE_AGE_MS = 15 * MINUTE_MS;

const TICKER_TAGS = { crypto: 'Coin', crypto_etf: 'ETF' };

export function isToken(asset) {
  return asset.class === 'crypto';
}

/** A Bitcoin ETF is listed under both the ETF and the crypto filter. */
export function matchesClassFilter(asset, classFilter) {
  if (asset.class === 'crypto_etf' && ['etf', 'crypto'].includes(classFilter)) return true;
  return asset.class === classFilter;
}

export function getTicker(symbol) {
  return symbol.replace(/-USD$/, '');
}

/** "Coin" or "ETF" where a ticker alone could name either, otherwise null. */
export function getTickerTag(asset) {
  return TICKER_TAGS[asset.class] ?? null;
}

/** The unambiguous short name for plain text: "AAPL", "BTC (Coin)" or "BTC (ETF)". */
export function formatAssetLabel(asset) {
  const tag = getTickerTag(asset);
  return tag ? `${getTicker(asset.symbol)} (${tag})` : asset.symbol;
}

/** "1 share", "2.5 shares" or "0.00005 BTC". */
export function formatUnits(quantity, asset) {
  if (isToken(asset)) return `${formatQuantity(quantity)} ${getTicker(asset.symbol)}`;
  return `${formatQuantity(quantity)} ${Decimal(quantity).eq(1) ? 'share' : 'shares'}`;
}

export function getTickSize(asset, limitPrice) {
  if (isToken(asset)) return asset.tickSize;
  return Decimal(limitPrice).lt(1) ? '0.0001' : '0.01';
}

export function isAssetMarketOpen(asset, nowMs) {
  return isToken(asset) || isStockMarketOpen(nowMs);
}

export function isQuoteStale(quote, nowMs) {
  return nowMs - Date.parse(quote.asOf) > MAX_QUOTE_AGE_MS;
}
