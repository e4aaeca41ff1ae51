import {
  ADX,
  ATR,
  Aroon,
  CCI,
  CMF,
  EMA,
  MACD,
  MFI,
  PercentB,
  RSI,
  SMA,
  UlcerIndex,
  UltimateOscillator,
  VortexIndicator,
  WilliamsR,
} from 'trading-signals';
import { YEAR } from './periods.js';

const WINDOWED_WARM_UP_BAR_COUNT = 32;
const MAX_UNCHANGED_BAR_COUNT = 12;

// SMA smoothing replaces Wilder's, whose result depends on where the series starts. MACD's EMAs do
// too, but after a year the start has a weight below 1e-8.
const INDICATORS = Object.entries({
  adx: { create: () => new ADX(14, SMA) },
  aroon: { create: () => new Aroon(25) },
  atr: { create: () => new ATR(14, SMA) },
  cci: { create: () => new CCI(20) },
  cmf: { create: () => new CMF(20) },
  macd: { create: () => new MACD(new EMA(12), new EMA(26), new EMA(9)), warmUpBarCount: YEAR },
  mfi: { create: () => new MFI(14) },
  percentB: { create: () => new PercentB() },
  rsi: { create: () => new RSI(14, SMA) },
  ulcer: { create: () => new UlcerIndex(14) },
  ultimate: { create: () => new UltimateOscillator() },
  vortex: { create: () => new VortexIndicator(14) },
  williamsR: { create: () => new WilliamsR(14) },
});

/**
 * Returns a function from a bar index to the result of each indicator, by name. Call it with
 * consecutive indexes from `startIndex`. It returns {} while prices are flat, where the library
 * reports extremes such as an RSI of 100.
 */
export function createIndicatorReader({ highs, lows, closes, volumes }, startIndex) {
  function addBar(indicator, index) {
    const close = closes[index];
    if (indicator.inputShape === 'price') return indicator.add(close);
    return indicator.add({ high: highs[index], low: lows[index], close, volume: volumes[index] });
  }

  const indicators = INDICATORS.map(([name, definition]) => {
    const { create, warmUpBarCount = WINDOWED_WARM_UP_BAR_COUNT } = definition;
    const indicator = create();
    for (let index = startIndex - warmUpBarCount; index < startIndex; index += 1) {
      addBar(indicator, index);
    }
    return { name, indicator };
  });

  return (index) => {
    const results = {};
    for (const { name, indicator } of indicators) results[name] = addBar(indicator, index);
    const recentCloses = closes.subarray(index - MAX_UNCHANGED_BAR_COUNT, index);
    return recentCloses.every((close) => close === closes[index]) ? {} : results;
  };
}
