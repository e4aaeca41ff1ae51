import { MAX_SCORE } from '../../domain/meter.js';
import { getYear } from '../../domain/time.js';
import { FACTORS } from './factors/index.js';

const MAX_ABSOLUTE_VALUE = 3;
const NEUTRAL_VALUES = FACTORS.map((factor) => factor.neutralValue);

export function limitOutlier(value) {
  return Math.max(-MAX_ABSOLUTE_VALUE, Math.min(MAX_ABSOLUTE_VALUE, value));
}

/** Each factor's distance from its neutral value, in `scales`. An unknown factor is neutral. */
export function standardizeValues(rawValues, scales) {
  return rawValues.map((rawValue, index) => {
    const value = (rawValue - NEUTRAL_VALUES[index]) / scales[index];
    return Number.isFinite(value) ? limitOutlier(value) : 0;
  });
}

export function computeWeightedSum(values, weights) {
  return values.reduce((sum, value, index) => sum + value * weights[index], 0);
}

/** Maps a linear score of any size into -100..100 (the softsign function). */
export function compressScore(linearScore) {
  return linearScore / (1 + Math.abs(linearScore) / MAX_SCORE);
}

export function decompressScore(score) {
  return score / (1 - Math.abs(score) / MAX_SCORE);
}

/** The newest fit that was possible on `date`, or undefined before the first. */
export function findYearlyFit(model, date) {
  const year = getYear(date);
  return model.fits.findLast((fit) => fit.year <= year);
}

/** Returns { score, linearScore, values } for a factor row. Live scores and backtests both use it. */
export function computeScore(fit, { rawValues }) {
  const values = standardizeValues(rawValues, fit.scales);
  const linearScore = fit.intercept + computeWeightedSum(values, fit.weights);
  // Adding 0 turns -0 into 0.
  return { score: Math.round(compressScore(linearScore)) + 0, linearScore, values };
}
