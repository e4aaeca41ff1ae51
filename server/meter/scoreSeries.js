import { computeFactorRows } from './factorRows.js';
import { computeScore, findYearlyFit } from './score.js';

/** The score at each close of `series`, or null where there is none. */
export function computeScoreSeries(model, series, marketSeries) {
  const scores = series.dates.map(() => null);
  for (const row of computeFactorRows(series, marketSeries)) {
    const fit = findYearlyFit(model, row.date);
    if (fit) scores[row.index] = computeScore(fit, row).score;
  }
  return scores;
}
