import { requireFound } from '../http/errors.js';
import { publishToUser } from '../live/publish.js';

export function findSchedule({ db }, scheduleId) {
  return db.get('SELECT * FROM schedules WHERE id = ?', scheduleId);
}

export function requireUserSchedule(context, userId, scheduleId) {
  const schedule = findSchedule(context, scheduleId);
  return requireFound(schedule?.userId === userId && schedule, 'recurring deposit');
}

export function listUserSchedules({ db }, userId) {
  return db.all(
    "SELECT * FROM schedules WHERE userId = ? AND status != 'cancelled' ORDER BY id DESC",
    userId,
  );
}

export function serializeSchedule({ userId, activatedAt, ...schedule }) {
  return { ...schedule, active: schedule.status === 'active' };
}

export function publishSchedule(context, schedule) {
  publishToUser(context, schedule.userId, 'schedule', () => serializeSchedule(schedule));
}

export function saveSchedule(context, schedule) {
  context.db.run(
    `UPDATE schedules SET accountId = :accountId, bankLinkId = :bankLinkId,
       amountCents = :amountCents, frequency = :frequency, dayOfWeek = :dayOfWeek,
       dayOfMonth = :dayOfMonth, nextRun = :nextRun, status = :status, pauseReason = :pauseReason,
       activatedAt = :activatedAt
     WHERE id = :id`,
    schedule,
  );
  publishSchedule(context, schedule);
  return schedule;
}
