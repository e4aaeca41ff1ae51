import { formatCents } from '../../domain/formatNumber.js';
import { PAUSE_REASON_TEXTS } from '../../domain/schedules.js';
import { createNotice } from '../notices/createNotice.js';
import { findSchedule, listUserSchedules, saveSchedule } from './scheduleQueries.js';

const MAX_CONSECUTIVE_FAILURE_COUNT = 2;

function pauseSchedule(context, schedule, pauseReason) {
  if (schedule.status !== 'active') return;
  saveSchedule(context, { ...schedule, status: 'paused', pauseReason });
  createNotice(context, {
    userId: schedule.userId,
    kind: 'transfer',
    title: `Your ${formatCents(schedule.amountCents)} ${schedule.frequency} deposit is paused`,
    body: `${PAUSE_REASON_TEXTS[pauseReason]} You can edit or resume it in Transfers.`,
  });
}

// Derived from the transfers, because a counter would be reset by a debit that is later returned.
function countRecentFailures({ db }, { id, activatedAt }) {
  const debits = db.all(
    `SELECT status FROM transfers
     WHERE scheduleId = ? AND createdAt > ? AND status IN ('completed', 'failed')
     ORDER BY createdAt DESC LIMIT ${MAX_CONSECUTIVE_FAILURE_COUNT}`,
    id,
    activatedAt,
  );
  return debits.filter(({ status }) => status === 'failed').length;
}

export function pauseAfterRepeatedFailures(context, transfer) {
  if (transfer.scheduleId === null || transfer.status !== 'failed') return;
  const schedule = findSchedule(context, transfer.scheduleId);
  if (countRecentFailures(context, schedule) === MAX_CONSECUTIVE_FAILURE_COUNT) {
    pauseSchedule(context, schedule, 'debits_failed');
  }
}

export function pauseSchedulesOfBank(context, bankLink) {
  for (const schedule of listUserSchedules(context, bankLink.userId)) {
    if (schedule.bankLinkId === bankLink.id) pauseSchedule(context, schedule, 'bank_removed');
  }
}
