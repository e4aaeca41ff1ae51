// A statement goes by posting time, not by an entry's `period`, so a finished month never changes.
import { listFinishedPeriods } from '../../domain/monthEnd.js';
import {
  getNewYorkPeriod,
  getNewYorkTimeMs,
  getPeriodEndMs,
  parseDate,
  toIsoTime,
} from '../../domain/time.js';
import { getBalancesBefore } from '../cash/cashHistory.js';
import { createPage } from '../http/paging.js';

function getPeriodBounds(period) {
  return {
    startAt: toIsoTime(getNewYorkTimeMs(`${period}-01`)),
    endAt: toIsoTime(getPeriodEndMs(period)),
  };
}

/** The finished months since `account` was opened, newest first. */
export function listStatementPeriods({ clock }, account) {
  const firstPeriod = getNewYorkPeriod(Date.parse(account.openedAt));
  const currentPeriod = getNewYorkPeriod(clock.now());
  const { months: monthCount } = parseDate(currentPeriod).diff(parseDate(firstPeriod), 'months');
  return listFinishedPeriods(clock.now(), monthCount);
}

export function getStatementSummary(context, account, period) {
  const { startAt, endAt } = getPeriodBounds(period);
  const closingBalances = getBalancesBefore(context, account.id, endAt);
  return {
    accountId: account.id,
    accountType: account.type,
    period,
    openingCashCents: getBalancesBefore(context, account.id, startAt).cashCents,
    closingCashCents: closingBalances.cashCents,
    closingDebtCents: closingBalances.debtCents,
  };
}

export function getStatement(context, account, period) {
  const totals = context.db.all(
    `SELECT kind, sum(amountCents) AS totalCents FROM ledger_entries
     WHERE accountId = :accountId AND createdAt >= :startAt AND createdAt < :endAt GROUP BY kind`,
    { accountId: account.id, ...getPeriodBounds(period) },
  );
  return {
    ...getStatementSummary(context, account, period),
    totalCentsByKind: Object.fromEntries(totals.map(({ kind, totalCents }) => [kind, totalCents])),
  };
}

/** A page of a statement's entries, oldest first. `cursor` is the previous page's last id. */
export function getEntryPage({ db }, { accountId, period }, { cursor, limit }) {
  const scope = { accountId, ...getPeriodBounds(period) };
  const previousEntry = db.get(
    `SELECT id, createdAt FROM ledger_entries
     WHERE id = :cursor AND accountId = :accountId AND createdAt >= :startAt`,
    { ...scope, cursor },
  ) ?? { id: 0, createdAt: scope.startAt };
  const entries = db.all(
    `SELECT id, accountId, kind, amountCents, description, period, cashAfterCents, orderId, createdAt
     FROM ledger_entries
     WHERE accountId = :accountId AND (createdAt, id) > (:createdAt, :id) AND createdAt < :endAt
     ORDER BY createdAt, id LIMIT :limit + 1`,
    { ...scope, ...previousEntry, limit },
  );
  return createPage(entries, { limit });
}
