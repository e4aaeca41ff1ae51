import { formatCents } from '../../domain/formatNumber.js';
import { getNextRunDate } from '../../domain/schedules.js';
import { getNewYorkDate } from '../../domain/time.js';
import { ApiError } from '../http/errors.js';
import { createNotice } from '../notices/createNotice.js';
import { createTransfer } from '../transfers/createTransfer.js';
import { saveSchedule } from './scheduleQueries.js';

const BATCH_SIZE = 10;

function listDueSchedules({ db, clock }) {
  return db.all(
    `SELECT * FROM schedules WHERE status = 'active' AND nextRun <= ?
     ORDER BY nextRun LIMIT ${BATCH_SIZE}`,
    getNewYorkDate(clock.now()),
  );
}

/** The debit and the new nextRun share a commit, so any number of missed dates is one debit. */
function runSchedule(context, schedule) {
  const { id: scheduleId, userId, accountId, bankLinkId, amountCents, frequency } = schedule;
  const request = {
    direction: 'deposit',
    scheduleId,
    dueDate: schedule.nextRun,
    accountId,
    bankLinkId,
    amountCents,
  };
  try {
    context.db.runInSavepoint(() => createTransfer(context, userId, request));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const title = `Your ${formatCents(amountCents)} ${frequency} deposit was skipped`;
    createNotice(context, { userId, kind: 'transfer', title, body: error.message });
  }
  const nextRun = getNextRunDate(schedule, getNewYorkDate(context.clock.now()));
  saveSchedule(context, { ...schedule, nextRun });
}

export async function runDueSchedules(context, { signal }) {
  while (!signal.aborted && listDueSchedules(context).length > 0) {
    await context.db.write(() => {
      for (const schedule of listDueSchedules(context)) runSchedule(context, schedule);
    });
  }
}
