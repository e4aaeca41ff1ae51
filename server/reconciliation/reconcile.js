import { getNewYorkDate } from '../../domain/time.js';
import { getNowIso } from '../clock.js';
import { comparePage } from './comparePage.js';
import { saveDifferences } from './differences.js';

export const RECONCILIATION_JOB_NAME = 'reconcile-books';

export function findLatestReconciliation({ db }) {
  return db.get('SELECT * FROM reconciliations ORDER BY id DESC LIMIT 1');
}

/** Inside a write, returns the reconciliation in progress, or else starts one. */
export function startReconciliation(context) {
  const latest = findLatestReconciliation(context);
  if (latest?.completedAt === null) return latest;
  return context.db.get(
    'INSERT INTO reconciliations (startedAt) VALUES (?) RETURNING *',
    getNowIso(context),
  );
}

function isReconciliationDue(context) {
  const latest = findLatestReconciliation(context);
  if (!latest?.completedAt) return true;
  return getNewYorkDate(Date.parse(latest.startedAt)) < getNewYorkDate(context.clock.now());
}

/** Stores a page's results and returns the updated reconciliation. An empty page completes it. */
function savePage(context, reconciliation, results) {
  const checkedResults = results.filter(({ isInFlight }) => !isInFlight);
  for (const result of checkedResults) saveDifferences(context, result);
  return context.db.get(
    `UPDATE reconciliations SET lastAccountId = :lastAccountId, completedAt = :completedAt,
       checkedCount = checkedCount + :checkedCount, skippedCount = skippedCount + :skippedCount,
       differenceCount = differenceCount + :differenceCount
     WHERE id = :id RETURNING *`,
    {
      id: reconciliation.id,
      lastAccountId: results.at(-1)?.accountId ?? reconciliation.lastAccountId,
      completedAt: results.length === 0 ? getNowIso(context) : null,
      checkedCount: checkedResults.length,
      skippedCount: results.length - checkedResults.length,
      differenceCount: checkedResults.flatMap(({ differences }) => differences).length,
    },
  );
}

/** Continues the reconciliation in progress, or starts the day's. */
export async function reconcileIfDue(context, { signal }) {
  if (!isReconciliationDue(context)) return;
  let reconciliation = await context.db.write(() => startReconciliation(context));
  while (reconciliation.completedAt === null && !signal.aborted) {
    const results = await comparePage(context, reconciliation.lastAccountId, signal);
    if (results === null) return;
    reconciliation = await context.db.write(() => savePage(context, reconciliation, results));
  }
}
