import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Database from 'better-sqlite3';
import { createGroupCommit } from '../../server/db/groupCommit.js';
import { setUpTradingStack } from '../support/tradingStack.js';

function createTable() {
  const connection = new Database(':memory:');
  connection.exec(`CREATE TABLE items (
    id INTEGER PRIMARY KEY, parentId INTEGER REFERENCES items DEFERRABLE INITIALLY DEFERRED)`);
  return {
    ...createGroupCommit(connection, { onRollback: () => {} }),
    connection,
    insertRow: (id, parentId = null) =>
      connection.prepare('INSERT INTO items VALUES (?, ?)').run(id, parentId),
    listIds: () => connection.prepare('SELECT id FROM items').pluck().all(),
  };
}

function throwError() {
  throw new Error('Expected failure');
}

describe('group commit', () => {
  it('rolls back only the write that throws', async () => {
    const { write, insertRow, listIds } = createTable();
    await Promise.allSettled([
      write(() => insertRow(1)),
      write(() => {
        insertRow(2);
        throwError();
      }),
      write(() => insertRow(3)),
    ]);
    assert.deepEqual(listIds(), [1, 3]);
  });

  it('announces only after the commit', async () => {
    const { write, afterCommit, connection } = createTable();
    const transactionStates = [];
    await write(() => afterCommit(() => transactionStates.push(connection.inTransaction)));
    assert.deepEqual(transactionStates, [false]);
  });

  it('announces nothing from a write that rolls back', async (testContext) => {
    const { write, afterCommit } = createTable();
    const callback = testContext.mock.fn();
    const result = write(() => {
      afterCommit(callback);
      throwError();
    });
    await assert.rejects(result);
    assert.equal(callback.mock.callCount(), 0);
  });

  it('acknowledges and announces nothing when the commit fails', async (testContext) => {
    const { write, afterCommit, insertRow } = createTable();
    const callback = testContext.mock.fn();
    const [validWrite] = await Promise.allSettled([
      write(() => afterCommit(callback)),
      write(() => insertRow(1, 404)),
    ]);
    assert.deepEqual([validWrite.status, callback.mock.callCount()], ['rejected', 0]);
  });

  it('reports a callback that throws, and runs the next', async () => {
    const { write, afterCommit, onAfterCommitError } = createTable();
    const messages = [];
    onAfterCommitError((error) => messages.push(error.message));
    await write(() => {
      afterCommit(throwError);
      afterCommit(() => messages.push('Next callback'));
    });
    assert.deepEqual(messages, ['Expected failure', 'Next callback']);
  });
});

describe('the database', () => {
  const { createTrader, getStack } = setUpTradingStack();

  it('flushes its write-ahead log at every commit', () => {
    const { db } = getStack().context;
    const SYNCHRONOUS_FULL = 2;
    assert.deepEqual(db.get('SELECT * FROM pragma_journal_mode, pragma_synchronous'), {
      journal_mode: 'wal',
      synchronous: SYNCHRONOUS_FULL,
    });
  });

  for (const [sql, expectedError] of [
    ['UPDATE ledger_entries SET amountCents = 0', /append-only/],
    ['DELETE FROM ledger_entries', /append-only/],
    ['UPDATE accounts SET cashReservedCents = cashCents + 1', /available_cash_is_not_negative/],
    ['UPDATE accounts SET cashReservedCents = -1', /CHECK/],
    ['UPDATE accounts SET cashCents = 1 << 53', /balances_are_safe_integers/],
    ['UPDATE orders SET reservedCents = 1', /closed_order_holds_nothing/],
    ['UPDATE orders SET closedAt = NULL', /CHECK/],
    ["UPDATE holdings SET quantity = '-1'", /CHECK/],
    ["UPDATE lots SET quantity = '0'", /CHECK/],
  ]) {
    it(`refuses ${sql}`, async () => {
      await (await createTrader()).completeTrade();
      const { db } = getStack().context;
      await assert.rejects(
        db.write(() => db.run(sql)),
        expectedError,
      );
    });
  }
});
