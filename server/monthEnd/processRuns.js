import { describeRun } from '../../domain/monthEnd.js';
import { getNowIso } from '../clock.js';
import { PartnerError } from '../partner/errors.js';
import { createAmountCalculators } from './amounts.js';
import { MissingCloseError, retryWithHistory } from './closes.js';
import { postAmount } from './postAmount.js';
import { findRun } from './runs.js';

export const ACCOUNTS_PER_SLICE = 16;

/** Inside a write, handles the run's next accounts. Returns whether any may be left. */
function processSlice(context, runId, description) {
  const run = findRun(context, runId);
  // A newer preview has replaced this one.
  if (!run) return false;

  const accounts = context.db.all(
    `SELECT id, userId, type FROM accounts WHERE id > ? ORDER BY id LIMIT ${ACCOUNTS_PER_SLICE}`,
    run.lastAccountId,
  );
  const calculateAmountCents = createAmountCalculators(context, run.period)[run.kind];
  for (const account of accounts) {
    const amountCents = calculateAmountCents(account);
    run.lastAccountId = account.id;
    run.checkedCount += 1;
    if (amountCents === 0) continue;
    run.postingCount += 1;
    run.totalCents += amountCents;
    if (!run.isPreview) postAmount(context, run, { account, amountCents, description });
  }

  const hasMore = accounts.length === ACCOUNTS_PER_SLICE;
  run.status = hasMore ? 'running' : 'completed';
  run.completedAt = hasMore ? null : getNowIso(context);
  context.db.run(
    `UPDATE month_end_runs SET status = :status, waitReason = NULL, lastAccountId = :lastAccountId,
       accountCount = max(accountCount, :checkedCount), checkedCount = :checkedCount,
       postingCount = :postingCount, totalCents = :totalCents, completedAt = :completedAt
     WHERE id = :id`,
    run,
  );
  return hasMore;
}

function markWaiting({ db }, { id }, waitReason) {
  return db.write(() =>
    db.run(
      `UPDATE month_end_runs SET status = 'waiting', waitReason = :waitReason
       WHERE id = :id AND waitReason IS NOT :waitReason`,
      { id, waitReason },
    ),
  );
}

/** Asks the partner about the month's match terms. Returns whether they are confirmed. */
async function confirmMatchTerms(context, run, signal) {
  const { db, partner } = context;
  const { confirmed } = await partner.getMatchTerms(run.period, { signal });
  if (!confirmed) return false;
  const sql = 'UPDATE month_end_runs SET termsConfirmedAt = ? WHERE id = ?';
  await db.write(() => db.run(sql, getNowIso(context), run.id));
  return true;
}

async function processRun(context, run, signal) {
  const needsTerms = run.kind === 'match' && !run.isPreview && run.termsConfirmedAt === null;
  if (needsTerms && !(await confirmMatchTerms(context, run, signal))) {
    await markWaiting(context, run, "Waiting for the partner to confirm this month's match terms.");
    return;
  }
  const description = describeRun(run);
  const writeSlice = () => context.db.write(() => processSlice(context, run.id, description));
  let hasMore = true;
  while (hasMore && !signal.aborted) hasMore = await retryWithHistory(context, signal, writeSlice);
}

/** Continues every unfinished run. One that cannot continue waits, and holds up no other. */
export async function processUnfinishedRuns(context, { signal }) {
  const runs = context.db.all(
    "SELECT * FROM month_end_runs WHERE status != 'completed' ORDER BY id",
  );
  for (const run of runs) {
    try {
      await processRun(context, run, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof MissingCloseError) {
        await markWaiting(context, run, error.message);
      } else if (error instanceof PartnerError) {
        await markWaiting(context, run, "Waiting for the partner, which isn't answering.");
      } else {
        context.logger.error({ err: error, runId: run.id }, 'Month-end run failed');
        await markWaiting(context, run, 'Stopped by an error, which is in the server log.');
      }
    }
  }
}
