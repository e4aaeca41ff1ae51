import { getNowIso } from '../clock.js';

export const OUTBOX_JOB_NAME = 'send-outbox';
const BATCH_SIZE = 500;

/**
 * Inside a write, queues a command for the partner. `subjectId` is the record that it concerns.
 * A command that is still unsent at `expiresAt` is never sent.
 */
export function enqueueCommand({ db, scheduler }, subjectId, command) {
  db.run(
    `INSERT INTO outbox (type, subjectId, commandJson, expiresAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (subjectId, type) DO NOTHING`,
    command.type,
    subjectId,
    JSON.stringify(command),
    command.expiresAt ?? null,
  );
  db.afterCommit(() => scheduler.triggerJob(OUTBOX_JOB_NAME));
}

/** Removes a command that cannot have reached the partner. Returns whether there was one. */
export function deleteUnsentCommand({ db }, subjectId, type) {
  const { changes } = db.run(
    'DELETE FROM outbox WHERE subjectId = ? AND type = ? AND attemptCount = 0',
    subjectId,
    type,
  );
  return changes > 0;
}

function addAttempts(db, rows, attemptDelta) {
  db.run(
    'UPDATE outbox SET attemptCount = attemptCount + ? WHERE id IN (SELECT value FROM json_each(?))',
    attemptDelta,
    JSON.stringify(rows.map((row) => row.id)),
  );
}

// The attempt is committed before the request, so after a crash the command counts as sent.
function claimBatch(context) {
  const rows = context.db.all(
    `SELECT id, commandJson FROM outbox
     WHERE attemptCount > 0 OR expiresAt IS NULL OR expiresAt > ? ORDER BY id LIMIT ${BATCH_SIZE}`,
    getNowIso(context),
  );
  addAttempts(context.db, rows, 1);
  return rows;
}

async function sendBatch({ db, partner }, rows) {
  try {
    await partner.sendCommands(rows.map((row) => JSON.parse(row.commandJson)));
  } catch (error) {
    if (error.wasNotProcessed) await db.write(() => addAttempts(db, rows, -1));
    throw error;
  }
}

/** Sends queued commands in order until none is left. */
export async function sendOutbox(context, { signal }) {
  const { db } = context;
  let batch = await db.write(() => claimBatch(context));
  while (batch.length > 0) {
    await sendBatch(context, batch);
    const sentRows = batch;
    batch = await db.write(() => {
      for (const { id } of sentRows) db.run('DELETE FROM outbox WHERE id = ?', id);
      return signal.aborted ? [] : claimBatch(context);
    });
  }
}
