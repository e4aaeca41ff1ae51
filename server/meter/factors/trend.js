import { MONTH } from '../periods.js';

export const TREND_FACTORS = [
  ...[20, 50, 100, 200].map((barCount) => ({
    id: `sma_distance_${barCount}`,
    name: `Price against its ${barCount}-day average`,
    aboveText: `Above its ${barCount}-day average`,
    belowText: `Below its ${barCount}-day average`,
    compute: ({ asset }) => asset.getDistanceFromAverage(barCount),
  })),
  {
    id: 'sma_crossover',
    name: '50-day against 200-day average',
    aboveText: 'Recent average is above long-term',
    belowText: 'Recent average is below long-term',
    compute: ({ asset }) =>
      asset.getScaledDistance(asset.getMovingAverage(50), asset.getMovingAverage(200)),
  },
  {
    id: 'sma_slope',
    name: 'Slope of the long-term trend',
    aboveText: 'Long-term trend is rising',
    belowText: 'Long-term trend is falling',
    compute: ({ asset }) =>
      asset.getScaledDistance(asset.getMovingAverage(200), asset.getMovingAverage(200, MONTH)),
  },
  {
    id: 'macd',
    name: 'Slope of the short-term trend',
    indicatorName: 'MACD',
    aboveText: 'Short-term trend is rising',
    belowText: 'Short-term trend is falling',
    compute: ({ asset, indicators }) => indicators.macd?.macd / asset.close / asset.yearVolatility,
  },
  {
    id: 'macd_histogram',
    name: 'How fast the trend is turning up',
    indicatorName: 'MACD histogram',
    aboveText: 'Trend is turning up',
    belowText: 'Trend is turning down',
    compute: ({ asset, indicators }) =>
      indicators.macd?.histogram / asset.close / asset.yearVolatility,
  },
  {
    id: 'adx',
    name: 'Strength of the trend, up or down',
    indicatorName: 'ADX',
    neutralValue: 30,
    aboveText: 'Moving in a clear direction',
    belowText: 'Moving with no clear direction',
    compute: ({ indicators }) => indicators.adx,
  },
  {
    id: 'aroon',
    name: 'Fresh highs against fresh lows',
    indicatorName: 'Aroon',
    aboveText: 'Made a high since its last low',
    belowText: 'Made a low since its last high',
    compute: ({ indicators: { aroon } }) => aroon?.aroonUp - aroon?.aroonDown,
  },
  {
    id: 'vortex',
    name: 'Upward against downward swings',
    indicatorName: 'Vortex',
    aboveText: 'Upward swings are larger',
    belowText: 'Downward swings are larger',
    compute: ({ indicators: { vortex } }) => vortex?.plus - vortex?.minus,
  },
];
