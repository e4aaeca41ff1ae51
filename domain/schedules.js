import { z } from 'zod';
import { centsSchema, idSchema } from './schemas.js';
import { parseDate } from './time.js';

/** The last day that every month has. */
export const MAX_DAY_OF_MONTH = 28;
/** In ISO order: dayOfWeek 1 is Monday. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const PAUSE_REASON_TEXTS = {
  debits_failed: 'Two deposits in a row failed.',
  bank_removed: 'Its bank account was removed.',
};

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd' };
const DAY_OF_WEEK_MESSAGE = 'Choose a day of the week, from 1 (Monday) to 7';
const DAY_OF_MONTH_MESSAGE = `Choose a day of the month, from 1 to ${MAX_DAY_OF_MONTH}`;

export const scheduleRequestSchema = z
  .object({
    accountId: idSchema,
    bankLinkId: idSchema.nullable().default(null),
    amountCents: centsSchema,
    frequency: z.enum(['weekly', 'monthly'], 'Choose weekly or monthly'),
    dayOfWeek: z.int(DAY_OF_WEEK_MESSAGE).min(1).max(7).nullish(),
    dayOfMonth: z.int(DAY_OF_MONTH_MESSAGE).min(1).max(MAX_DAY_OF_MONTH).nullish(),
  })
  .refine(({ frequency, dayOfWeek }) => frequency !== 'weekly' || dayOfWeek != null, {
    path: ['dayOfWeek'],
    error: DAY_OF_WEEK_MESSAGE,
  })
  .refine(({ frequency, dayOfMonth }) => frequency !== 'monthly' || dayOfMonth != null, {
    path: ['dayOfMonth'],
    error: DAY_OF_MONTH_MESSAGE,
  })
  .transform(({ dayOfWeek, dayOfMonth, ...terms }) => ({
    ...terms,
    dayOfWeek: terms.frequency === 'weekly' ? dayOfWeek : null,
    dayOfMonth: terms.frequency === 'monthly' ? dayOfMonth : null,
  }));

/** The first due date after `today`. Excluding today means that no date can be debited twice. */
export function getNextRunDate({ frequency, dayOfWeek, dayOfMonth }, today) {
  const start = parseDate(today);
  const isWeekly = frequency === 'weekly';
  const dueDate = start.set(isWeekly ? { weekday: dayOfWeek } : { day: dayOfMonth });
  const interval = isWeekly ? { weeks: 1 } : { months: 1 };
  return (dueDate > start ? dueDate : dueDate.plus(interval)).toISODate();
}

export function formatDayOfMonth(dayOfMonth) {
  return `${dayOfMonth}${ORDINAL_SUFFIXES[dayOfMonth] ?? 'th'}`;
}

export function describeRecurrence({ frequency, dayOfWeek, dayOfMonth }) {
  return frequency === 'weekly'
    ? `Every ${WEEKDAY_NAMES[dayOfWeek - 1]}`
    : `Monthly on the ${formatDayOfMonth(dayOfMonth)}`;
}
