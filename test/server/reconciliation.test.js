import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ACCOUNTS_PER_PAGE } from '../../server/reconciliation/comparePage.js';
import { startOpsStack } from '../support/opsStack.js';

async function startWithInvestor(testContext) {
  const ops = await startOpsStack(testContext);
  const investor = await ops.stack.createInvestor({ cashCents: 100_00 });
  const { partner } = ops.stack.context;
  await ops.sandbox.post('/sync');

  async function listDifferences(state = 'open') {
    return (await ops.staff.api.get(`/ops/differences?state=${state}&limit=200`)).items;
  }

  /** Resolves to [kind, ourValue, partnerValue] for each open difference. */
  async function runReconciliation() {
    await ops.staff.api.post('/ops/reconciliations');
    await ops.sandbox.post('/sync');
    assert.ok((await ops.staff.api.get('/ops/reconciliations/latest')).completedAt);
    const differences = await listDifferences();
    return differences
      .map(({ kind, ourValue, partnerValue }) => [kind, ourValue, partnerValue])
      .sort();
  }

  function changePartnerCash(amountCents) {
    const journal = { journalId: `test${amountCents}`, accountId: investor.accountId, amountCents };
    return partner.sendCommands([{ type: 'journal.post', ...journal }]);
  }

  /** Runs `interleave(readSnapshot)` in place of the next snapshot call. */
  function interceptSnapshot(interleave) {
    const { getSnapshot } = partner;
    const interceptor = (options) => interleave(() => getSnapshot(options));
    testContext.mock.method(partner, 'getSnapshot', interceptor, { times: 1 });
  }

  return {
    ...ops,
    investor,
    listDifferences,
    runReconciliation,
    changePartnerCash,
    interceptSnapshot,
  };
}

describe('reconciliation finds', () => {
  it('the cash, position and order of a lost fill', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    const order = await ops.placeBuy(ops.investor, '2', '30');
    await ops.sandbox.post('/events/withhold');
    await ops.sandbox.post(`/orders/${order.id}/fill`, { price: '29' });
    assert.deepEqual(await ops.runReconciliation(), [
      ['cash', '10000', '4200'],
      ['order', '1', '0'],
      ['position', '0', '2'],
    ]);
  });

  it('a position that only we have, and an order that only the partner has open', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    const { id: orderId, createdAt: executedAt } = await ops.placeBuy(ops.investor, '2', '30');
    const fill = { orderId, executedAt, executionId: 'unbacked', quantity: '2', price: '30' };
    await ops.sandbox.post('/events', { type: 'order.filled', ...fill });
    assert.deepEqual(await ops.runReconciliation(), [
      ['cash', '4000', '10000'],
      ['order', '0', '1'],
      ['position', '2', '0'],
    ]);
  });

  it('accounts that only the partner has, on pages before and after ours', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    const commands = Array.from({ length: ACCOUNTS_PER_PAGE * 3 }, (_, index) => ({
      type: 'account.open',
      accountId: `${index % 2 ? '00' : 'zz'}-${index}`,
    }));
    await ops.stack.context.partner.sendCommands(commands);
    assert.deepEqual(
      await ops.runReconciliation(),
      commands.map(() => ['account', '0', '1']),
    );
  });

  it('an account that the partner lacks', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    ops.interceptSnapshot(async (readSnapshot) => ({ ...(await readSnapshot()), accounts: [] }));
    assert.deepEqual(await ops.runReconciliation(), [['account', '1', '0']]);
  });

  it('a difference on the next day, without being asked', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    await ops.changePartnerCash(1);
    await ops.moveClock('2027-04-01T23:59');
    assert.equal((await ops.listDifferences()).length, 0);
    await ops.moveClock('2027-04-02T00:00');
    assert.equal((await ops.listDifferences())[0].customer.email, ops.investor.email);
  });
});

describe('reconciliation records nothing for', () => {
  it('debt, month-end postings and owed fees', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    const deposit = await ops.completeDeposit(ops.investor, 500_00);
    await ops.buyShares(ops.investor, '10', '30');
    await ops.sandbox.post(`/transfers/${deposit.id}/fail`);
    await ops.stack.createInvestor({ cashCents: 12_000_00 });
    await ops.moveClock('2027-05-01T09:00');
    for (const kind of ['interest', 'fee', 'match']) await ops.postRun(kind);
    assert.deepEqual(await ops.runReconciliation(), []);
  });

  it('an order that is still in the outbox', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    testContext.mock.method(ops.stack.context.partner, 'sendCommands', async () => {
      throw new Error('Injected failure');
    });
    await ops.placeBuy(ops.investor, '2', '30');
    assert.deepEqual(await ops.runReconciliation(), []);
    assert.equal((await ops.staff.api.get('/ops/reconciliations/latest')).skippedCount, 1);
  });

  it('a fill just before the snapshot', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    const order = await ops.placeBuy(ops.investor, '2', '30');
    ops.interceptSnapshot(async (readSnapshot) => {
      await ops.stack.partner.fillOrder({ orderId: order.id, price: '29' });
      return readSnapshot();
    });
    assert.deepEqual(await ops.runReconciliation(), []);
  });

  it('a deposit that completes before the snapshot and is returned after it', async (testContext) => {
    const ops = await startWithInvestor(testContext);
    ops.interceptSnapshot(async (readSnapshot) => {
      const deposit = await ops.completeDeposit(ops.investor, 50_00);
      const snapshot = await readSnapshot();
      await ops.sandbox.post(`/transfers/${deposit.id}/fail`);
      return snapshot;
    });
    assert.deepEqual(await ops.runReconciliation(), []);
  });
});

describe('a difference', () => {
  async function startWithDifference(testContext) {
    const ops = await startWithInvestor(testContext);
    await ops.changePartnerCash(7);
    await ops.runReconciliation();
    const [{ id }] = await ops.listDifferences();
    const resolveDifference = (note) =>
      ops.staff.api.post(`/ops/differences/${id}/resolve`, { note });
    return { ...ops, resolveDifference };
  }

  it('keeps one record while it persists', async (testContext) => {
    const ops = await startWithDifference(testContext);
    await ops.completeDeposit(ops.investor, 50_00);
    assert.deepEqual(await ops.runReconciliation(), [['cash', '15000', '15007']]);
  });

  it('clears once the books agree', async (testContext) => {
    const ops = await startWithDifference(testContext);
    await ops.changePartnerCash(-7);
    assert.deepEqual(await ops.runReconciliation(), []);
    assert.equal((await ops.listDifferences('past'))[0].status, 'cleared');
  });

  it('stays resolved until its size changes', async (testContext) => {
    const ops = await startWithDifference(testContext);
    await ops.resolveDifference('The partner will reverse it.');
    await ops.completeDeposit(ops.investor, 50_00);
    assert.deepEqual(await ops.runReconciliation(), []);
    await ops.changePartnerCash(1);
    assert.deepEqual(await ops.runReconciliation(), [['cash', '15000', '15008']]);
  });

  it('cannot be resolved without a note', async (testContext) => {
    const ops = await startWithDifference(testContext);
    await assert.rejects(ops.resolveDifference('  '), /400.*"field":"note"/);
  });
});
