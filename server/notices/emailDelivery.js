// A user gets at most one email a minute for each kind. Notices in between share the next one.
import { MINUTE_MS } from '../../domain/time.js';
import { buildNoticeEmail } from './noticeEmail.js';

export const EMAIL_JOB_NAME = 'email-notices';
const EMAIL_INTERVAL_MS = MINUTE_MS;
const MAX_CONCURRENT_EMAILS = 8;
const MAX_NOTICES_PER_EMAIL = 20;

/** Inside a write, queues `notice` for email. */
export function enqueueEmail({ db, clock }, { id, userId, kind }) {
  db.run('INSERT INTO email_queue VALUES (?, ?, ?)', userId, kind, id);
  db.run('INSERT OR IGNORE INTO email_schedules VALUES (?, ?, ?)', userId, kind, clock.now());
}

function isRecipientRefused(error) {
  return error.command === 'RCPT TO' && error.responseCode >= 500;
}

/** Resolves to false if the email must be retried. */
async function sendEmail({ db, mailer, logger }, schedule, notices) {
  const { totalCount } = db.get(
    'SELECT count(*) AS totalCount FROM email_queue WHERE userId = :userId AND kind = :kind',
    schedule,
  );
  try {
    await mailer.sendMail({ to: schedule.email, ...buildNoticeEmail(notices, totalCount) });
    return true;
  } catch (error) {
    logger.warn({ code: error.code, userId: schedule.userId }, 'Notice email failed');
    return isRecipientRefused(error);
  }
}

// The queue is checked again here, because a notice may have joined it since it was read.
function deleteIdleSchedule({ db }, schedule) {
  db.run(
    `DELETE FROM email_schedules WHERE userId = :userId AND kind = :kind
       AND NOT EXISTS (SELECT 1 FROM email_queue WHERE userId = :userId AND kind = :kind)`,
    schedule,
  );
}

function dequeueThrough({ db }, newestNotice) {
  db.run(
    'DELETE FROM email_queue WHERE userId = :userId AND kind = :kind AND noticeId <= :id',
    newestNotice,
  );
}

async function processSchedule(context, schedule) {
  const { db, clock } = context;
  const { userId, kind } = schedule;
  const notices = db.all(
    `SELECT notices.* FROM email_queue AS queue JOIN notices ON id = noticeId
     WHERE queue.userId = :userId AND queue.kind = :kind ORDER BY noticeId DESC LIMIT :limit`,
    { userId, kind, limit: MAX_NOTICES_PER_EMAIL },
  );
  if (notices.length === 0) {
    await db.write(() => deleteIdleSchedule(context, schedule));
    return;
  }

  const isFinished = await sendEmail(context, schedule, notices);
  await db.write(() => {
    if (isFinished) dequeueThrough(context, notices[0]);
    const dueAtMs = clock.now() + EMAIL_INTERVAL_MS;
    db.run('REPLACE INTO email_schedules VALUES (?, ?, ?)', userId, kind, dueAtMs);
  });
}

/** Sends one batch of the emails that are due, and triggers another run if there may be more. */
export async function sendDueEmails(context) {
  const { db, clock, scheduler } = context;
  const schedules = db.all(
    `SELECT userId, kind, email FROM email_schedules JOIN users ON users.id = userId
     WHERE dueAtMs <= ? ORDER BY dueAtMs LIMIT ?`,
    clock.now(),
    MAX_CONCURRENT_EMAILS,
  );
  await Promise.all(schedules.map((schedule) => processSchedule(context, schedule)));
  if (schedules.length === MAX_CONCURRENT_EMAILS) scheduler.triggerJob(EMAIL_JOB_NAME);
}
