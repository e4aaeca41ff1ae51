import { parseDate } from './time.js';

export const BACKTEST_RANGES = [
  { value: '5Y', label: '5Y', yearCount: 5 },
  { value: '10Y', label: '10Y', yearCount: 10 },
  { value: 'SINCE_2010', label: 'Since 2010', startDate: '2010-01-01' },
  { value: 'ALL', label: 'All' },
];
export const DEFAULT_BACKTEST_RANGE = 'SINCE_2010';

/** The first date of `range` when it ends on `endDate`, or undefined for all history. */
export function getRangeStartDate(range, endDate) {
  const { yearCount, startDate } = BACKTEST_RANGES.find(({ value }) => value === range);
  return yearCount ? parseDate(endDate).minus({ years: yearCount }).toISODate() : startDate;
}
