import { simulateBuyAndHold, simulateLabelStrategy } from '../../domain/backtest.js';
import { getMeterLabel } from '../../domain/meter.js';

/**
 * Simulates both strategies on the bars from `from` to `to`, starting no earlier than the first
 * score. Returns null if that leaves fewer than two bars.
 */
export function runBacktest({ series, scores }, { from = '0000', to = '9999' }) {
  const startIndex = series.dates.findIndex(
    (date, index) => date >= from && scores[index] !== null,
  );
  const endIndex = series.dates.findLastIndex((date) => date <= to);
  if (startIndex < 0 || endIndex <= startIndex) return null;

  const sliceColumn = (column) => column.slice(startIndex, endIndex + 1);
  const period = {
    dates: sliceColumn(series.dates),
    opens: sliceColumn(series.opens),
    closes: sliceColumn(series.closes),
  };
  const labels = sliceColumn(scores).map((score) => (score === null ? null : getMeterLabel(score)));
  return {
    startIndex,
    period,
    labels,
    meter: simulateLabelStrategy(period, labels),
    hold: simulateBuyAndHold(period),
  };
}
