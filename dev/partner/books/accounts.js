import { Decimal } from '../../../domain/decimal.js';
import { emitEvent, getLatestSequence } from './events.js';

export function hasAccount({ db }, accountId) {
  return Boolean(db.get('SELECT 1 FROM accounts WHERE id = ?', accountId));
}

export function openAccount(state, { accountId }) {
  const { changes } = state.db.run('INSERT OR IGNORE INTO accounts (id) VALUES (?)', accountId);
  if (changes > 0) emitEvent(state, { type: 'account.opened', accountId });
}

export function addCash({ db }, accountId, amountCents) {
  db.run('UPDATE accounts SET cashCents = cashCents + ? WHERE id = ?', amountCents, accountId);
}

export function postJournal(state, { journalId, accountId, amountCents }) {
  const { changes } = state.db.run('INSERT OR IGNORE INTO journals VALUES (?)', journalId);
  if (changes > 0) addCash(state, accountId, amountCents);
}

export function getPosition({ db }, { accountId, symbol }) {
  const row = db.get(
    'SELECT quantity FROM positions WHERE accountId = ? AND symbol = ?',
    accountId,
    symbol,
  );
  return Decimal(row?.quantity ?? 0);
}

export function setPosition({ db }, { accountId, symbol }, quantity) {
  db.run('REPLACE INTO positions VALUES (?, ?, ?)', accountId, symbol, quantity.toString());
}

export function getSnapshot(state, { after, limit = 200 } = {}) {
  const { db } = state;
  const rows = db.all(
    'SELECT * FROM accounts WHERE id > ? ORDER BY id LIMIT ?',
    after ?? '',
    Number(limit),
  );
  const accounts = rows.map(({ id, cashCents }) => ({
    accountId: id,
    cashCents,
    positions: db.all(
      "SELECT symbol, quantity FROM positions WHERE accountId = ? AND quantity != '0'",
      id,
    ),
    openOrderIds: db
      .all('SELECT id FROM orders WHERE accountId = ? AND outcome IS NULL', id)
      .map((order) => order.id),
  }));
  return { eventSequence: getLatestSequence(state), accounts };
}
