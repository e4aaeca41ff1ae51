function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) return second.id - first.id;
  return first.createdAt < second.createdAt ? 1 : -1;
}

function getKindCondition(kind) {
  if (kind === null) return '';
  // SQLite uses the partial index ledger_by_kind only if the query repeats its condition.
  return kind === 'trade' ? 'AND kind = :kind' : "AND kind = :kind AND kind != 'trade'";
}

/**
 * Ledger entries of several accounts, newest first, with one row more than `limit` if there is one.
 * `cursor` is the id of the previous page's last entry. Each account is read along its own index.
 */
export function listLedgerEntries({ db }, accounts, { kind = null, symbol = null, cursor, limit }) {
  const cursorTime = db.get('SELECT createdAt FROM ledger_entries WHERE id = ?', cursor)?.createdAt;
  return accounts
    .flatMap((account) =>
      db.all(
        `SELECT id, accountId, kind, amountCents, description, period, cashAfterCents, symbol,
           orderId, transferId, createdAt
         FROM ledger_entries
         WHERE accountId = :accountId AND (createdAt, id) < (:cursorTime, :cursor)
           ${getKindCondition(kind)} ${symbol ? 'AND symbol = :symbol' : ''}
         ORDER BY createdAt DESC, id DESC LIMIT :limit + 1`,
        { accountId: account.id, kind, symbol, cursorTime: cursorTime ?? cursor, cursor, limit },
      ),
    )
    .sort(compareNewestFirst)
    .slice(0, limit + 1);
}
