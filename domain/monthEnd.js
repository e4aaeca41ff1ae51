import { formatMonth } from './formatTime.js';
import { memoize } from './memoize.js';
import { addMonths, getNewYorkPeriod } from './time.js';

export const RUN_KIND_LABELS = { interest: 'Interest', fee: 'Account fee', match: 'Match' };
export const RUN_KINDS = Object.keys(RUN_KIND_LABELS);

const getPreviousPeriod = memoize((period) => addMonths(period, -1));

/** "Interest for January 2027", which is also the description of the run's ledger entries. */
export function describeRun({ kind, period }) {
  return `${RUN_KIND_LABELS[kind]} for ${formatMonth(period)}`;
}

/** The last `periodCount` finished months, newest first. */
export function listFinishedPeriods(nowMs, periodCount) {
  const periods = [getNewYorkPeriod(nowMs)];
  while (periods.length <= periodCount) periods.push(getPreviousPeriod(periods.at(-1)));
  return periods.slice(1);
}

export function checkPeriodFinished(period, nowMs) {
  if (period < getNewYorkPeriod(nowMs)) return null;
  const message = `${formatMonth(period)} hasn't ended in New York yet.`;
  return { code: 'month_unfinished', message, field: 'period' };
}
