import { getNowIso } from '../clock.js';

export const OUTBOX_JOB_NAME = 'send-outbox';
const BATCH_SIZE = 500;

/**
 * Inside a write, queues a command for the partner. `subjectId` is the record that it concerns.
 * A command that is still unsent at `expiresAt` is never sent. A repeated command replaces the
 * queued row, so the acknowledgement of a request already in flight does not remove it.
 */
export function enqueueCommand({ db, scheduler }, subjectId, command) {
  db.run(
    'REPLACE INTO outbox (type, subjectId, commandJson, expiresAt) VALUES (?, ?, ?, ?)',
    command.type,
    subjectId,
    JSON.stringify(command),
    command.expiresAt ?? null,
  );
  db.afterCommit(() => scheduler.triggerJob(OUTBOX_JOB_NAME));
}

export function isCommandQueued({ db }, subjectId, type) {
  return Boolean(db.get('SELECT 1 FROM outbox WHERE subjectId = ? AND type = ?', subjectId, type));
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

async function sendBatch({ db, partner, events }, rows) {
  const commands = rows.map((row) => JSON.parse(row.commandJson));
  try {
    await partner.sendCommands(commands);
  } catch (error) {
    if (error.wasNotProcessed) {
      await db.write(() => {
        addAttempts(db, rows, -1);
        for (const command of commands) events.emit('commandNotProcessed', command);
      });
    }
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
