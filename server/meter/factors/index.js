import { MARKET_STATE_FACTORS } from './marketState.js';
import { MOMENTUM_FACTORS } from './momentum.js';
import { RELATIVE_STRENGTH_FACTORS } from './relativeStrength.js';
import { REVERSAL_FACTORS } from './reversal.js';
import { TREND_FACTORS } from './trend.js';
import { VOLATILITY_FACTORS } from './volatility.js';
import { VOLUME_FACTORS } from './volume.js';

/**
 * A factor is { id, group, name, indicatorName?, neutralValue, aboveText, belowText, compute }.
 * `compute({ asset, market, indicators })` takes two BarWindows and the indicator results; any
 * result but a finite number means unknown. The texts describe a result on each side of
 * neutralValue. Where a factor has no natural midpoint, that is its median on a random walk.
 */
export const FACTORS = Object.entries({
  trend: TREND_FACTORS,
  momentum: MOMENTUM_FACTORS,
  reversal: REVERSAL_FACTORS,
  volatility: VOLATILITY_FACTORS,
  volume: VOLUME_FACTORS,
  relative_strength: RELATIVE_STRENGTH_FACTORS,
  market_state: MARKET_STATE_FACTORS,
}).flatMap(([group, factors]) => factors.map((factor) => ({ neutralValue: 0, ...factor, group })));
