export const STOCK = { symbol: 'INTC', class: 'stock', tradable: true, fractional: true };
export const WHOLE_SHARE_STOCK = { ...STOCK, symbol: 'BRK.A', fractional: false };
export const BITCOIN_ETF = { ...STOCK, symbol: 'BTC', class: 'crypto_etf' };
export const TOKEN = { ...STOCK, symbol: 'SHIB-USD', class: 'crypto', tickSize: '0.00000001' };

/** previewOrder()'s input without the request: $100 and 10 shares at $30, on a Thursday morning. */
export function createMarket({
  asset = STOCK,
  price = '30',
  now = '2027-01-07T10:00:00-05:00',
  asOf = now,
  sellableQuantity = '10',
  ...accountFields
} = {}) {
  return {
    asset,
    quote: price && { price, asOf },
    account: { status: 'active', cashAvailableCents: 100_00, debtCents: 0, ...accountFields },
    sellableQuantity,
    nowMs: Date.parse(now),
  };
}
