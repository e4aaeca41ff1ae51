import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';

const POLL_INTERVAL_MS = 20;
const CATCH_UP_TIMEOUT_MS = 60_000;

function getValue(connection, sql, ...parameters) {
  const statement = connection.prepare(sql).pluck();
  return statement.get(...parameters);
}

async function waitUntilCaughtUp(connection, partner) {
  const signal = AbortSignal.timeout(CATCH_UP_TIMEOUT_MS);
  const isCaughtUp = () =>
    getValue(connection, 'SELECT count(*) FROM outbox') === 0 &&
    getValue(connection, 'SELECT eventSequence FROM partner_cursor') ===
      partner.getSnapshot().eventSequence;
  while (!isCaughtUp()) await setTimeout(POLL_INTERVAL_MS, null, { signal });
}

function verifyOrders(connection, partner, acknowledgedOrderIds) {
  const orders = connection
    .prepare('SELECT id, filledQty, exactCost, closedAt IS NULL AS isOpen FROM orders ORDER BY id')
    .all();
  const orderIds = orders.map(({ id }) => id);
  assert.deepEqual(orderIds, acknowledgedOrderIds.toSorted());

  const partnerOrders = partner
    .listOrders()
    .map(({ id, filledQuantity, exactCost, outcome }) => ({
      id,
      filledQty: filledQuantity,
      exactCost,
      isOpen: Number(outcome === null),
    }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  assert.deepEqual(orders, partnerOrders);
}

function verifyAccount(connection, { accountId, cashCents, positions }) {
  const sumColumn = (column, table) =>
    getValue(connection, `SELECT sum(${column}) FROM ${table} WHERE accountId = ?`, accountId);
  const account = connection.prepare('SELECT * FROM accounts WHERE id = ?').get(accountId);
  const holdings = connection
    .prepare("SELECT symbol, quantity FROM holdings WHERE accountId = ? AND quantity != '0'")
    .all(accountId);
  assert.equal(account.cashCents, cashCents);
  assert.equal(account.cashCents, sumColumn('amountCents', 'ledger_entries'));
  assert.equal(account.cashReservedCents, sumColumn('reservedCents', 'orders') ?? 0);
  assert.deepEqual(holdings, positions);
}

/** Throws unless each acknowledged order exists once on both sides, and the books agree. */
export async function verifyBooks({ environment, partner }, { acknowledgedOrderIds, fillCount }) {
  const connection = new Database(environment.DATABASE_PATH, { readonly: true });
  try {
    await waitUntilCaughtUp(connection, partner);
    verifyOrders(connection, partner, acknowledgedOrderIds);
    for (const account of partner.getSnapshot().accounts) verifyAccount(connection, account);
    assert.equal(getValue(connection, 'SELECT count(*) FROM fills'), fillCount);
    assert.equal(getValue(connection, 'SELECT count(*) FROM set_aside_events'), 0);
    assert.equal(connection.pragma('integrity_check', { simple: true }), 'ok');
  } finally {
    connection.close();
  }
}
