import { YEAR } from './periods.js';
import { computeMean, computeStandardDeviation, findMaximum } from './statistics.js';

/**
 * A factor's only view of a bar series. Every method reads backwards from `endIndex`, so no factor
 * can see a later bar. Returns are logarithmic.
 */
export class BarWindow {
  #series;
  #returns;
  #endIndex;

  constructor(series) {
    this.#series = series;
    this.#returns = series.closes.map((close, index, closes) =>
      Math.log(close / closes[index - 1]),
    );
  }

  moveTo(endIndex) {
    this.#endIndex = endIndex;
    this.close = this.#series.closes[endIndex];
    this.yearVolatility = this.getVolatility(YEAR);
  }

  #sliceColumn(column, barCount, offset = 0) {
    const end = this.#endIndex + 1 - offset;
    return column.subarray(end - barCount, end);
  }

  getCloses(barCount, offset) {
    return this.#sliceColumn(this.#series.closes, barCount, offset);
  }

  getVolumes(barCount) {
    return this.#sliceColumn(this.#series.volumes, barCount);
  }

  getReturns(barCount) {
    return this.#sliceColumn(this.#returns, barCount);
  }

  /** The return over the `barCount` bars that ended `offset` bars ago. */
  getTotalReturn(barCount, offset = 0) {
    const { closes } = this.#series;
    return Math.log(closes[this.#endIndex - offset] / closes[this.#endIndex - offset - barCount]);
  }

  getVolatility(barCount) {
    return computeStandardDeviation(this.getReturns(barCount));
  }

  getMovingAverage(barCount, offset) {
    return computeMean(this.getCloses(barCount, offset));
  }

  // The methods below divide by daily volatility, which makes a bond fund and a token comparable.

  getScaledReturn(barCount, offset) {
    return this.getTotalReturn(barCount, offset) / this.yearVolatility;
  }

  getScaledDistance(price, referencePrice) {
    return Math.log(price / referencePrice) / this.yearVolatility;
  }

  getDistanceFromAverage(barCount) {
    return this.getScaledDistance(this.close, this.getMovingAverage(barCount));
  }

  getDistanceFromHigh(barCount) {
    return this.getScaledDistance(this.close, findMaximum(this.getCloses(barCount)));
  }
}
