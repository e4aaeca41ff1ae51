import { findAccount } from '../accounts/accounts.js';
import { getNowIso } from '../clock.js';
import { ApiError, requireFound } from '../http/errors.js';
import { findAsset, getAssetSummary } from '../market/assets.js';
import { recordStaffAction } from '../ops/auditLog.js';
import { describeCustomer, findCustomer } from '../ops/customers.js';
import { findOrder } from '../orders/orderQueries.js';
import { serializeOrder } from '../orders/serializeOrder.js';

/**
 * Inside a write, makes the account's records match `differences`. A difference that persists
 * keeps its record, which reopens after staff resolved it only if its size has changed.
 */
export function saveDifferences(context, { accountId, differences }) {
  const { db } = context;
  const now = getNowIso(context);
  for (const difference of differences) {
    db.run(
      `INSERT INTO reconciliation_differences
         (accountId, kind, subject, ourValue, partnerValue, delta, firstSeenAt, lastSeenAt)
       VALUES (:accountId, :kind, :subject, :ourValue, :partnerValue, :delta, :now, :now)
       ON CONFLICT (accountId, kind, subject) WHERE clearedAt IS NULL DO UPDATE
       SET ourValue = :ourValue, partnerValue = :partnerValue, delta = :delta, lastSeenAt = :now,
         status = iif(delta = :delta, status, 'open')`,
      { ...difference, accountId, now },
    );
  }

  const records = db.all(
    'SELECT * FROM reconciliation_differences WHERE accountId = ? AND clearedAt IS NULL',
    accountId,
  );
  const isPersisting = (record) =>
    differences.some(({ kind, subject }) => kind === record.kind && subject === record.subject);
  for (const { id } of records.filter((record) => !isPersisting(record))) {
    db.run(
      `UPDATE reconciliation_differences SET clearedAt = ?, status = 'cleared' WHERE id = ?`,
      now,
      id,
    );
  }
}

export function serializeDifference(context, difference) {
  const { accountId, kind, subject } = difference;
  const account = findAccount(context, accountId);
  const asset = kind === 'position' ? findAsset(context, subject) : null;
  const order = kind === 'order' ? findOrder(context, subject) : null;
  return {
    ...difference,
    accountType: account?.type ?? null,
    asset: asset ? getAssetSummary(context, subject) : null,
    order: order ? serializeOrder(context, order) : null,
    customer: findCustomer(context, account?.userId),
  };
}

/** Inside a write, records how staff explained a difference. It changes neither side's books. */
export function resolveDifference(context, { id, note, staffId }) {
  const { db } = context;
  const { status } = requireFound(
    db.get('SELECT status FROM reconciliation_differences WHERE id = ?', id),
    'difference',
  );
  if (status !== 'open') {
    const message = `This difference is already ${status}.`;
    throw new ApiError(409, { code: 'already_resolved', message });
  }
  const row = db.get(
    "UPDATE reconciliation_differences SET status = 'resolved', note = ? WHERE id = ? RETURNING *",
    note,
    id,
  );
  const difference = serializeDifference(context, row);
  recordStaffAction(context, {
    staffId,
    action: 'difference_resolved',
    description: `Resolved ${row.kind} difference ${id} for ${describeCustomer(difference.customer)}: ${note}`,
  });
  return difference;
}
