import { listFinishedPeriods } from '../../domain/monthEnd.js';
import { sumBy } from '../../domain/portfolio.js';
import { LIFE_COVER_CENTS } from '../../domain/rates.js';
import { listUserAccounts } from '../accounts/accounts.js';
import { getNowIso } from '../clock.js';
import { createAmountCalculators } from './amounts.js';
import { MissingCloseError } from './closes.js';
import { findPeriodRun } from './runs.js';

const RECENT_PERIOD_COUNT = 12;

/** { period, amountCents } for each match credited to the account, newest first. */
function listCreditedMatches({ db }, account) {
  // CROSS JOIN fixes the join order, so that postings are read by their primary key.
  return db.all(
    `SELECT period, amountCents FROM month_end_runs CROSS JOIN month_end_postings ON runId = id
     WHERE kind = 'match' AND accountId = ? ORDER BY period DESC`,
    account.id,
  );
}

function findUncreditedMatch(context, account, period) {
  const run = findPeriodRun(context, { period, kind: 'match' });
  if (run?.status === 'completed') return null;
  try {
    const amountCents = createAmountCalculators(context, period).match(account);
    const confirmed = Boolean(run?.termsConfirmedAt);
    return amountCents > 0 ? { period, amountCents, confirmed, credited: false } : null;
  } catch (error) {
    // The month is listed once its closes have been downloaded.
    if (error instanceof MissingCloseError) return null;
    throw error;
  }
}

function listRecentMatches(context, account, creditedMatches) {
  return listFinishedPeriods(context.clock.now(), RECENT_PERIOD_COUNT)
    .map((period) => {
      const match = creditedMatches.find((creditedMatch) => creditedMatch.period === period);
      if (match) return { ...match, confirmed: true, credited: true };
      return findUncreditedMatch(context, account, period);
    })
    .filter(Boolean);
}

/** `items` has the recent finished months that earned a match, newest first. */
export function getMatchStatus(context, userId) {
  const account = listUserAccounts(context, userId).find(({ type }) => type === 'individual');
  const creditedMatches = account ? listCreditedMatches(context, account) : [];
  const enrolled = Boolean(
    context.db.get('SELECT 1 FROM life_cover_enrollments WHERE userId = ?', userId),
  );
  return {
    userId,
    enrolled,
    lifeCoverCents: enrolled ? LIFE_COVER_CENTS : 0,
    lastMatchCents: creditedMatches[0]?.amountCents ?? 0,
    lastMatchPeriod: creditedMatches[0]?.period ?? null,
    totalMatchCents: sumBy(creditedMatches, ({ amountCents }) => amountCents),
    items: account ? listRecentMatches(context, account, creditedMatches) : [],
  };
}

/** Inside a write, opts the user in to life cover or out of it. */
export function setLifeCover(context, userId, enrolled) {
  const { db } = context;
  if (enrolled) {
    db.run(
      'INSERT OR IGNORE INTO life_cover_enrollments VALUES (?, ?)',
      userId,
      getNowIso(context),
    );
  } else {
    db.run('DELETE FROM life_cover_enrollments WHERE userId = ?', userId);
  }
}
