import { HALF_YEAR, MONTH, QUARTER, WEEK } from '../periods.js';
import {
  computeCorrelation,
  computeMean,
  computeMeanBy,
  computeStandardDeviation,
} from '../statistics.js';

/** Skips bars without a volume, such as the one for the session in progress. */
function computeAverageVolume(asset, barCount) {
  const volumes = asset.getVolumes(barCount);
  return computeMean(volumes) / computeMeanBy(volumes, Math.sign);
}

/** The volume-weighted mean of `transform(dailyReturn)`. */
function computeVolumeWeightedMean(asset, barCount, transform) {
  const returns = asset.getReturns(barCount);
  const volumes = asset.getVolumes(barCount);
  const weightedMean = computeMeanBy(
    volumes,
    (volume, index) => volume * transform(returns[index]),
  );
  return weightedMean / computeMean(volumes);
}

function hasVolume(asset) {
  return computeMean(asset.getVolumes(2 * WEEK)) > 0;
}

export const VOLUME_FACTORS = [
  {
    id: 'relative_volume_5',
    name: 'Trading activity this week',
    neutralValue: 1,
    aboveText: 'Busier trading than usual this week',
    belowText: 'Quieter trading than usual this week',
    compute: ({ asset }) =>
      computeAverageVolume(asset, WEEK) / computeAverageVolume(asset, QUARTER),
  },
  {
    id: 'relative_volume_21',
    name: 'Trading activity this month',
    neutralValue: 1,
    aboveText: 'Busier trading than usual this month',
    belowText: 'Quieter trading than usual this month',
    compute: ({ asset }) =>
      computeAverageVolume(asset, MONTH) / computeAverageVolume(asset, HALF_YEAR),
  },
  {
    id: 'signed_volume_21',
    name: 'Trading on up days this month',
    aboveText: 'More trading on up days this month',
    belowText: 'More trading on down days this month',
    compute: ({ asset }) => computeVolumeWeightedMean(asset, MONTH, Math.sign),
  },
  {
    id: 'signed_volume_126',
    name: 'Trading on up days over 6 months',
    aboveText: 'More trading on up days in 6 months',
    belowText: 'More trading on down days in 6 months',
    compute: ({ asset }) => computeVolumeWeightedMean(asset, HALF_YEAR, Math.sign),
  },
  {
    id: 'mfi',
    name: 'Money flowing in',
    indicatorName: 'Money Flow Index',
    neutralValue: 50,
    aboveText: 'Money is flowing in',
    belowText: 'Money is flowing out',
    compute: ({ asset, indicators }) => (hasVolume(asset) ? indicators.mfi : NaN),
  },
  {
    id: 'cmf',
    name: 'Strong closes on busy days',
    indicatorName: 'Chaikin Money Flow',
    aboveText: 'Busy days end near their highs',
    belowText: 'Busy days end near their lows',
    compute: ({ asset, indicators }) => (hasVolume(asset) ? indicators.cmf : NaN),
  },
  {
    id: 'volume_variation',
    name: 'Bursts of trading',
    neutralValue: 0.4,
    aboveText: 'Trading comes in bursts',
    belowText: 'Trading is steady',
    compute: ({ asset }) =>
      computeStandardDeviation(asset.getVolumes(QUARTER)) / computeAverageVolume(asset, QUARTER),
  },
  {
    id: 'volume_return_correlation',
    name: 'Link between busy days and gains',
    aboveText: 'Tends to rise on busy days',
    belowText: 'Tends to fall on busy days',
    compute: ({ asset }) =>
      computeCorrelation(asset.getVolumes(QUARTER), asset.getReturns(QUARTER)),
  },
];
