// Plain loops, because a backtest calls these about a million times. NaN inputs give NaN.

function computeSum(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += values[index];
  return sum;
}

export function computeMean(values) {
  return computeSum(values) / values.length;
}

export function computeCovariance(firstValues, secondValues) {
  const firstMean = computeMean(firstValues);
  const secondMean = computeMean(secondValues);
  let sum = 0;
  for (let index = 0; index < firstValues.length; index += 1) {
    sum += (firstValues[index] - firstMean) * (secondValues[index] - secondMean);
  }
  return sum / firstValues.length;
}

export function computeStandardDeviation(values) {
  return Math.sqrt(computeCovariance(values, values));
}

export function computeCorrelation(firstValues, secondValues) {
  const scale = computeStandardDeviation(firstValues) * computeStandardDeviation(secondValues);
  return computeCovariance(firstValues, secondValues) / scale;
}

/** The mean of `transform(value, index)`. A boolean result counts as 1 or 0. */
export function computeMeanBy(values, transform) {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += transform(values[index], index);
  return sum / values.length;
}

export function findMaximum(values) {
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index += 1) maximum = Math.max(maximum, values[index]);
  return maximum;
}

export function findMinimum(values) {
  let minimum = Infinity;
  for (let index = 0; index < values.length; index += 1) minimum = Math.min(minimum, values[index]);
  return minimum;
}

/** The largest fall from a running peak, as a fraction of that peak. */
export function computeMaxDrawdown(values) {
  let peak = 0;
  let maxDrawdown = 0;
  for (let index = 0; index < values.length; index += 1) {
    peak = Math.max(peak, values[index]);
    maxDrawdown = Math.max(maxDrawdown, 1 - values[index] / peak);
  }
  return maxDrawdown;
}
