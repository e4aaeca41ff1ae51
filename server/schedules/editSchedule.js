import { getNextRunDate, scheduleRequestSchema } from '../../domain/schedules.js';
import { getNewYorkDate } from '../../domain/time.js';
import { checkDeposit } from '../../domain/transfers.js';
import { requireUserAccount } from '../accounts/accounts.js';
import { findBankLink, requireVerifiedBankLink } from '../bankLinks/bankLinkQueries.js';
import { getNowIso } from '../clock.js';
import { createId } from '../db/ids.js';
import { ApiError, throwIfRefused } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { listUserSchedules, publishSchedule, saveSchedule } from './scheduleQueries.js';

const MAX_SCHEDULE_COUNT = 20;
const TIMING_FIELDS = ['frequency', 'dayOfWeek', 'dayOfMonth'];

function getNextRun({ clock }, terms) {
  return getNextRunDate(terms, getNewYorkDate(clock.now()));
}

/** Returns `terms` with its bank resolved. IRA room is checked at each run instead. */
function validateTerms(context, userId, terms) {
  const account = requireUserAccount(context, userId, terms.accountId);
  throwIfRefused(checkDeposit({ account, amountCents: terms.amountCents, contributions: null }));
  return { ...terms, bankLinkId: requireVerifiedBankLink(context, userId, terms.bankLinkId).id };
}

/** Inside a write, creates a schedule from `terms` as parsed by scheduleRequestSchema. */
export function createSchedule(context, userId, terms) {
  if (listUserSchedules(context, userId).length >= MAX_SCHEDULE_COUNT) {
    const message = `You can have up to ${MAX_SCHEDULE_COUNT} recurring deposits. Cancel one first.`;
    throw new ApiError(422, { code: 'too_many_schedules', message });
  }
  const schedule = context.db.get(
    `INSERT INTO schedules (id, userId, accountId, bankLinkId, amountCents, frequency, dayOfWeek,
       dayOfMonth, nextRun, activatedAt)
     VALUES (:id, :userId, :accountId, :bankLinkId, :amountCents, :frequency, :dayOfWeek,
       :dayOfMonth, :nextRun, :activatedAt)
     RETURNING *`,
    {
      ...validateTerms(context, userId, terms),
      id: createId(),
      userId,
      nextRun: getNextRun(context, terms),
      activatedAt: getNowIso(context),
    },
  );
  publishSchedule(context, schedule);
  return schedule;
}

function applyTermChanges(context, schedule, changes) {
  if (Object.keys(changes).length === 0) return schedule;
  const terms = parseInput(scheduleRequestSchema, { ...schedule, ...changes });
  const hasNewTiming = TIMING_FIELDS.some((field) => terms[field] !== schedule[field]);
  return {
    ...schedule,
    ...validateTerms(context, schedule.userId, terms),
    nextRun: hasNewTiming ? getNextRun(context, terms) : schedule.nextRun,
    pauseReason: null,
  };
}

// Due dates that passed during the pause are not made up.
function applyResume(context, schedule) {
  if (findBankLink(context, schedule.bankLinkId).removedAt) {
    const message = 'Edit this recurring deposit and choose another bank account first.';
    throw new ApiError(422, { code: 'bank_removed', message, field: 'bankLinkId' });
  }
  return {
    ...schedule,
    status: 'active',
    pauseReason: null,
    nextRun: getNextRun(context, schedule),
    activatedAt: getNowIso(context),
  };
}

/** Inside a write, changes any of a schedule's terms, and pauses or resumes it by `active`. */
export function updateSchedule(context, schedule, { active, ...termChanges }) {
  if (schedule.status === 'cancelled') {
    const message = 'This recurring deposit was cancelled.';
    throw new ApiError(409, { code: 'schedule_cancelled', message });
  }
  let updated = applyTermChanges(context, schedule, termChanges);
  if (active === false) updated = { ...updated, status: 'paused' };
  if (active === true && schedule.status === 'paused') updated = applyResume(context, updated);
  return saveSchedule(context, updated);
}

export function cancelSchedule(context, schedule) {
  return saveSchedule(context, { ...schedule, status: 'cancelled' });
}
