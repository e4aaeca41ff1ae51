import { hash } from 'node:crypto';
import { ApiError } from './errors.js';

const MAX_KEY_LENGTH = 200;

function requireValidKey(key) {
  if (key && key.length <= MAX_KEY_LENGTH) return key;
  throw new ApiError(400, {
    code: 'idempotency_key_required',
    message: `Send an Idempotency-Key header of at most ${MAX_KEY_LENGTH} characters.`,
  });
}

export function readIdempotencyKey(request) {
  return requireValidKey(request.get('Idempotency-Key'));
}

export function findIdempotencyRecord({ db }, userId, key) {
  return db.get(
    'SELECT requestHash, recordId FROM idempotency_records WHERE userId = ? AND key = ?',
    userId,
    key,
  );
}

/**
 * Inside a write, returns `createRecord()` the first time that a user sends `key`, and
 * `findRecord(id)` after that. `input` is the parsed request, so its key order is stable.
 */
export function createRecordOnce(context, { userId, key, input, createRecord, findRecord }) {
  const requestHash = hash('sha256', JSON.stringify(input), 'base64url');
  const existing = findIdempotencyRecord(context, userId, key);
  if (existing?.requestHash === requestHash) return findRecord(existing.recordId);
  if (existing) {
    throw new ApiError(409, {
      code: 'idempotency_conflict',
      message: 'This request was already sent with different details.',
    });
  }
  const record = createRecord();
  context.db.run(
    'INSERT INTO idempotency_records (userId, key, requestHash, recordId) VALUES (?, ?, ?, ?)',
    userId,
    key,
    requestHash,
    record.id,
  );
  return record;
}

/** Inside a write, makes `key` unusable, so that a discarded request is refused if it arrives late. */
export function revokeIdempotencyKey(context, userId, key) {
  if (findIdempotencyRecord(context, userId, requireValidKey(key))?.recordId) {
    const message = 'This request has already gone through.';
    throw new ApiError(409, { code: 'already_submitted', message });
  }
  context.db.run("INSERT OR IGNORE INTO idempotency_records VALUES (?, ?, '', '')", userId, key);
}
