import { getMeterLabel } from '../../domain/meter.js';
import { computeFactorRows } from './factorRows.js';
import { FACTORS } from './factors/index.js';
import { compressScore, computeScore, findYearlyFit } from './score.js';

const NO_SCORE = { score: null, label: null, factors: [] };

// The intercept, listed as a factor so that the contributions add up to the score.
const BASELINE_FACTOR = {
  id: 'baseline',
  group: 'baseline',
  name: 'Starting point',
  aboveText: 'Head start for staying invested',
};

const roundToFourPlaces = (value) => Math.round(value * 1e4) / 1e4 + 0;

function describeValue(factor, value, rawValue) {
  if (!Number.isFinite(rawValue)) return `${factor.name}: no data`;
  if (value === 0) return `${factor.name}: neutral`;
  return value > 0 ? factor.aboveText : factor.belowText;
}

function serializeFactor(factor, { weight, value, rawValue }) {
  return {
    id: factor.id,
    group: factor.group,
    name: factor.indicatorName ? `${factor.name} (${factor.indicatorName})` : factor.name,
    description: describeValue(factor, roundToFourPlaces(value), rawValue),
    weight: roundToFourPlaces(weight),
    value: roundToFourPlaces(value),
    contribution: roundToFourPlaces(weight * value),
  };
}

/** Returns { score, label, factors } for the last bar, with the largest contribution first. */
export function explainLatestScore(model, series, marketSeries) {
  const [row] = computeFactorRows(series, marketSeries, series.dates.length - 1);
  const fit = row && findYearlyFit(model, row.date);
  if (!fit) return NO_SCORE;

  const { score, linearScore, values } = computeScore(fit, row);
  const baseline = compressScore(fit.intercept);
  // Compression shrinks all weights by one ratio, so weight × value is in points of the score.
  const compressionRatio =
    (compressScore(linearScore) - baseline) / (linearScore - fit.intercept) || 0;
  const factors = [
    serializeFactor(BASELINE_FACTOR, { weight: baseline, value: 1, rawValue: 1 }),
    ...FACTORS.map((factor, index) =>
      serializeFactor(factor, {
        weight: fit.weights[index] * compressionRatio,
        value: values[index],
        rawValue: row.rawValues[index],
      }),
    ),
  ].sort((first, second) => Math.abs(second.contribution) - Math.abs(first.contribution));
  return { score, label: getMeterLabel(score), factors };
}
