import {
  BITCOIN_DAILY_VOLATILITY,
  STOCK_DAILY_VOLATILITY,
  getBitcoinFactor,
  getCalendarTime,
  getStockFactor,
  getWeekdayTime,
} from './marketFactors.js';
import { createRandomWalk } from './noise.js';

const LONGEST_NOISE_PERIOD_DAYS = 900;
const FUND_VOLATILITY_RATIO = 0.35;

// `beta` scales the market factor. `volatility` (daily) and `yearlyDrift` are the asset's own.
const DEFAULT_PROFILE = { beta: 1, volatility: 0.012, yearlyDrift: 0.01 };
const TRACKER_PROFILE = { beta: 1, volatility: 0, yearlyDrift: 0 };
const ALTCOIN_PROFILE = { beta: 1.1, volatility: 0.028, yearlyDrift: -0.25 };
const SECTOR_PROFILES = {
  'Information Technology': { beta: 1.3, volatility: 0.014, yearlyDrift: 0.05 },
  'Consumer Discretionary': { beta: 1.15, volatility: 0.014, yearlyDrift: 0.03 },
  'Health Care': { beta: 0.7, volatility: 0.011, yearlyDrift: 0.03 },
  'Consumer Staples': { beta: 0.55, volatility: 0.008, yearlyDrift: 0.03 },
  Utilities: { beta: 0.5, volatility: 0.009, yearlyDrift: 0.03 },
  Bonds: { beta: -0.05, volatility: 0.009, yearlyDrift: 0.025 },
  Commodities: { beta: 0.05, volatility: 0.026, yearlyDrift: 0.09 },
};

function getProfile(asset) {
  if (['index_fund', 'crypto_etf'].includes(asset.class)) return TRACKER_PROFILE;
  if (asset.class === 'crypto')
    return asset.symbol === 'BTC-USD' ? TRACKER_PROFILE : ALTCOIN_PROFILE;
  const profile = SECTOR_PROFILES[asset.sector] ?? DEFAULT_PROFILE;
  if (asset.class === 'stock') return profile;
  return { ...profile, volatility: profile.volatility * FUND_VOLATILITY_RATIO };
}

// A session runs from 09:30 for 6.5 hours of the coin's 24.
function getBitcoinFactorInSession({ day, fraction }) {
  return getBitcoinFactor({ day, fraction: (9.5 + 6.5 * fraction) / 24 });
}

const STOCK_MARKET = {
  getFactor: getStockFactor,
  getTime: getWeekdayTime,
  factorVolatility: STOCK_DAILY_VOLATILITY,
};
const TOKEN_MARKET = {
  getFactor: getBitcoinFactor,
  getTime: getCalendarTime,
  factorVolatility: BITCOIN_DAILY_VOLATILITY,
};
const MARKETS_BY_CLASS = {
  crypto: TOKEN_MARKET,
  crypto_etf: { ...TOKEN_MARKET, getFactor: getBitcoinFactorInSession },
};

/** `getLogLevel(marketTime)` is the logarithm of the asset's price, up to a constant. */
export function createPriceModel(asset) {
  const { beta, volatility, yearlyDrift } = getProfile(asset);
  const { getFactor, getTime, factorVolatility } = MARKETS_BY_CLASS[asset.class] ?? STOCK_MARKET;
  // Share classes of one company, such as BRK.A and BRK.B, move together.
  const walk = createRandomWalk(asset.symbol.split('.')[0], LONGEST_NOISE_PERIOD_DAYS);
  return {
    dailyVolatility: Math.hypot(beta * factorVolatility, volatility),
    getLogLevel: (marketTime) =>
      beta * getFactor(marketTime) +
      volatility * walk(getTime(marketTime)) +
      (yearlyDrift * getCalendarTime(marketTime)) / 365,
  };
}
