import { MIN_BAR_COUNT } from '../../domain/meter.js';
import { DAY_MS } from '../../domain/time.js';
import { BarWindow } from './barWindow.js';
import { FACTORS } from './factors/index.js';
import { createIndicatorReader } from './indicators.js';

const MAX_MARKET_CLOSE_AGE_MS = 7 * DAY_MS;
const MIN_DAILY_VOLATILITY = 1e-9;

/** The market's last close on or before each of `dates`, or NaN where it has no recent one. */
function alignMarketCloses(dates, marketSeries) {
  let marketIndex = -1;
  return Float64Array.from(dates, (date) => {
    while (marketSeries.dates[marketIndex + 1] <= date) marketIndex += 1;
    if (marketSeries.dates[marketIndex] === date) return marketSeries.closes[marketIndex];
    const ageMs = Date.parse(date) - Date.parse(marketSeries.dates[marketIndex]);
    return ageMs <= MAX_MARKET_CLOSE_AGE_MS ? marketSeries.closes[marketIndex] : NaN;
  });
}

/**
 * Computes { index, date, volatility, rawValues } for each bar from `startIndex`, where rawValues
 * follows the order of FACTORS. Bars with too little history, or a flat year, get no row.
 */
export function computeFactorRows(series, marketSeries, startIndex = 0) {
  const firstIndex = Math.max(startIndex, MIN_BAR_COUNT - 1);
  if (firstIndex >= series.dates.length) return [];
  const asset = new BarWindow(series);
  const market = new BarWindow({ closes: alignMarketCloses(series.dates, marketSeries) });
  const readIndicators = createIndicatorReader(series, firstIndex);

  const rows = [];
  for (let index = firstIndex; index < series.dates.length; index += 1) {
    asset.moveTo(index);
    market.moveTo(index);
    const inputs = { asset, market, indicators: readIndicators(index) };
    if (asset.yearVolatility < MIN_DAILY_VOLATILITY) continue;
    const rawValues = FACTORS.map((factor) => factor.compute(inputs) ?? NaN);
    rows.push({ index, date: series.dates[index], volatility: asset.yearVolatility, rawValues });
  }
  return rows;
}
