import { checkPeriodFinished, describeRun } from '../../domain/monthEnd.js';
import { findUser } from '../auth/users.js';
import { getNowIso } from '../clock.js';
import { createId } from '../db/ids.js';
import { throwIfRefused } from '../http/errors.js';
import { recordStaffAction } from '../ops/auditLog.js';

export const MONTH_END_JOB_NAME = 'post-month-end';

export function findRun({ db }, runId) {
  return db.get('SELECT * FROM month_end_runs WHERE id = ?', runId);
}

export function findPeriodRun({ db }, { period, kind, isPreview = false }) {
  return db.get(
    'SELECT * FROM month_end_runs WHERE period = ? AND kind = ? AND isPreview = ?',
    period,
    kind,
    Number(isPreview),
  );
}

/** One row more than `limit`, newest first, without previews. */
export function listRuns({ db }, { cursor, limit }) {
  return db.all(
    `SELECT * FROM month_end_runs WHERE NOT isPreview AND id < :cursor
     ORDER BY id DESC LIMIT :limit + 1`,
    { cursor, limit },
  );
}

export function serializeRun(context, { lastAccountId, staffId, ...run }) {
  const staffEmail = findUser(context, staffId).email;
  return { ...run, isPreview: Boolean(run.isPreview), staffEmail };
}

function insertRun(context, { period, kind, staffId, isPreview }) {
  const { db, clock, scheduler } = context;
  throwIfRefused(checkPeriodFinished(period, clock.now()));
  db.afterCommit(() => scheduler.triggerJob(MONTH_END_JOB_NAME));
  // Accounts are never deleted, so the last rowid counts them without a scan.
  return db.get(
    `INSERT INTO month_end_runs (id, period, kind, isPreview, staffId, createdAt, accountCount)
     VALUES (?, ?, ?, ?, ?, ?, (SELECT coalesce(max(rowid), 0) FROM accounts)) RETURNING *`,
    ...[createId(), period, kind, Number(isPreview), staffId, getNowIso(context)],
  );
}

/** Inside a write, queues the month's run of `kind`, or returns the one that it already has. */
export function startRun(context, { period, kind, staffId }) {
  const existingRun = findPeriodRun(context, { period, kind });
  if (existingRun) return existingRun;
  const run = insertRun(context, { period, kind, staffId, isPreview: false });
  const description = `Started the run: ${describeRun(run)}`;
  recordStaffAction(context, { staffId, action: 'run_started', description });
  return run;
}

/** Inside a write, queues a preview in place of any earlier one. */
export function startPreview(context, { period, kind, staffId }) {
  context.db.run(
    'DELETE FROM month_end_runs WHERE period = ? AND kind = ? AND isPreview',
    period,
    kind,
  );
  return insertRun(context, { period, kind, staffId, isPreview: true });
}
