import { Matrix, solve } from 'ml-matrix';
import { LABEL_THRESHOLD } from '../../../domain/meter.js';
import { getYear } from '../../../domain/time.js';
import { computeFactorRows } from '../factorRows.js';
import { FACTORS } from '../factors/index.js';
import { computeWeightedSum, decompressScore, limitOutlier, standardizeValues } from '../score.js';
import { computeMeanBy } from '../statistics.js';

// Consecutive days have almost the same factors and outcome, so one in five is enough.
const SAMPLE_INTERVAL_BAR_COUNT = 5;
const MIN_SAMPLE_COUNT = 500;
const SIGNIFICANT_DIGITS = 4;

const roundParameter = (value) => Number(value.toPrecision(SIGNIFICANT_DIGITS));

/** A sample's outcome is the return from the next open, in standard deviations. */
function collectSamples({ series, marketSeries }, horizonBarCount) {
  const { dates, opens } = series;
  return computeFactorRows(series, marketSeries).flatMap(({ index, rawValues, volatility }) => {
    const exitIndex = index + 1 + horizonBarCount;
    if (index % SAMPLE_INTERVAL_BAR_COUNT !== 0 || exitIndex >= dates.length) return [];
    const forwardReturn = Math.log(opens[exitIndex] / opens[index + 1]);
    const outcome = limitOutlier(forwardReturn / (volatility * Math.sqrt(horizonBarCount)));
    return [{ rawValues, outcome, outcomeYear: getYear(dates[exitIndex]) }];
  });
}

/** Each factor's root-mean-square distance from its neutral value, or 1 if it was never known. */
function computeScales(samples) {
  return FACTORS.map(({ neutralValue }, index) => {
    const distances = samples.map(({ rawValues }) => rawValues[index] - neutralValue);
    const meanSquare = computeMeanBy(distances.filter(Number.isFinite), (value) => value ** 2);
    return roundParameter(Math.sqrt(meanSquare) || 1);
  });
}

function solveRidgeRegression(valueRows, outcomes, ridgePenalty) {
  const inputs = new Matrix(valueRows).center('column');
  const transposedInputs = inputs.transpose();
  const penalty = Matrix.eye(inputs.columns).mul(ridgePenalty * inputs.rows);
  return solve(
    transposedInputs.mmul(inputs).add(penalty),
    transposedInputs.mmul(Matrix.columnVector(outcomes)),
  ).to1DArray();
}

function fitSamples(samples, { ridgePenalty, sellQuantile, buyQuantile }) {
  const scales = computeScales(samples);
  const valueRows = samples.map(({ rawValues }) => standardizeValues(rawValues, scales));
  const outcomes = samples.map(({ outcome }) => outcome);
  const coefficients = solveRidgeRegression(valueRows, outcomes, ridgePenalty);

  // Rescales forecasts so that the two quantiles land on the Sell and Buy thresholds.
  const forecasts = Float64Array.from(valueRows, (values) =>
    computeWeightedSum(values, coefficients),
  ).sort();
  const [sellForecast, buyForecast] = [sellQuantile, buyQuantile].map(
    (quantile) => forecasts[Math.floor(quantile * forecasts.length)],
  );
  const linearThreshold = decompressScore(LABEL_THRESHOLD);
  const slope = (2 * linearThreshold) / (buyForecast - sellForecast);
  return {
    intercept: roundParameter(linearThreshold - slope * buyForecast),
    weights: coefficients.map((coefficient) => roundParameter(slope * coefficient)),
    scales,
  };
}

/**
 * Fits { year, intercept, weights, scales } for every year, each on the outcomes that were known
 * before that year began. `assets` have `series` and `marketSeries`.
 */
export function fitWalkForward(assets, settings) {
  const samples = assets.flatMap((asset) => collectSamples(asset, settings.horizonBarCount));
  const years = [...new Set(samples.map(({ outcomeYear }) => outcomeYear + 1))].sort();
  return years.flatMap((year) => {
    const knownSamples = samples.filter(({ outcomeYear }) => outcomeYear < year);
    if (knownSamples.length < MIN_SAMPLE_COUNT) return [];
    return [{ year, ...fitSamples(knownSamples, settings) }];
  });
}
