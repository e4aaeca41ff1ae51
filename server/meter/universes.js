import { isToken } from '../../domain/assets.js';

const MARKET_SYMBOLS = { securities: ['SPY', 'IVV', 'VOO'], tokens: ['BTC-USD'] };

/** Securities and tokens each have their own weights, and their own measure of "the market". */
export function getUniverse(asset) {
  return isToken(asset) ? 'tokens' : 'securities';
}

/** The symbols that can stand for the asset's market, in order of preference. */
export function listMarketSymbols(asset) {
  return MARKET_SYMBOLS[getUniverse(asset)];
}
