import { isDeepStrictEqual } from 'node:util';
import { findAccount } from '../accounts/accounts.js';
import { listOpenHoldings } from '../holdings/holdings.js';
import { listOpenOrders } from '../orders/orderQueries.js';
import { getEventSequence, readEvents } from '../partner/eventReader.js';
import { listDifferences } from './compareBooks.js';

export const ACCOUNTS_PER_PAGE = 25;
const MAX_OUTBOX_ROW_COUNT = 2000;

function readBooks(context, accountId) {
  const account = findAccount(context, accountId);
  if (!account) return undefined;
  return {
    cashCents: account.cashCents - account.debtCents,
    positions: listOpenHoldings(context, accountId),
    openOrderIds: listOpenOrders(context, account).map(({ id }) => id),
    // Tells two reads apart even if the changes between them cancel out.
    version: context.db.get(
      `SELECT
         (SELECT id FROM ledger_entries WHERE accountId = :id
          ORDER BY createdAt DESC, id DESC LIMIT 1) AS ledgerEntryId,
         (SELECT max(id) FROM orders WHERE userId = :userId AND (closedAt IS NULL) = 0) AS orderId`,
      account,
    ),
  };
}

/** The ids that both pages cover. A full page says nothing about the ids after its last. */
function listCoveredIds(idPages) {
  const [lastId] = idPages
    .filter((ids) => ids.length >= ACCOUNTS_PER_PAGE)
    .map((ids) => ids.at(-1))
    .sort();
  const allIds = [...new Set(idPages.flat())].sort();
  return lastId ? allIds.filter((id) => id <= lastId) : allIds;
}

/**
 * Compares the next accounts after the id `after`. Resolves to { accountId, differences,
 * isInFlight } for each, in id order, or to null while the outbox is too long to search.
 *
 * We read our books, then the partner's, then its events up to that snapshot. A mismatch is real
 * only if no command for the account was unsent at the first read and nothing has changed since.
 */
export async function comparePage(context, after, signal) {
  const { db, partner } = context;
  const unsentCommands = db.all(
    `SELECT commandJson ->> 'accountId' AS accountId FROM outbox LIMIT ${MAX_OUTBOX_ROW_COUNT}`,
  );
  if (unsentCommands.length === MAX_OUTBOX_ROW_COUNT) return null;
  const ourBooks = new Map(
    db
      .all(`SELECT id FROM accounts WHERE id > ? ORDER BY id LIMIT ${ACCOUNTS_PER_PAGE}`, after)
      .map(({ id }) => [id, readBooks(context, id)]),
  );

  const snapshot = await partner.getSnapshot({ after, limit: ACCOUNTS_PER_PAGE, signal });
  const partnerBooks = new Map(snapshot.accounts.map((books) => [books.accountId, books]));
  if (getEventSequence(context) < snapshot.eventSequence) await readEvents(context, { signal });

  const hasChangeInFlight = (accountId) =>
    unsentCommands.some((command) => command.accountId === accountId) ||
    !isDeepStrictEqual(readBooks(context, accountId), ourBooks.get(accountId));

  return listCoveredIds([[...ourBooks.keys()], [...partnerBooks.keys()]]).map((accountId) => {
    const differences = listDifferences(ourBooks.get(accountId), partnerBooks.get(accountId));
    const isInFlight = differences.length > 0 && hasChangeInFlight(accountId);
    return { accountId, differences, isInFlight };
  });
}
