import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getAccount, listLedgerAmounts, startOpsStack } from '../support/opsStack.js';

const MAY_FIRST = '2027-05-01T00:00';

async function startWithCash(testContext, cashCents) {
  const ops = await startOpsStack(testContext);
  return { ops, investor: await ops.stack.createInvestor({ cashCents }) };
}

describe('month-end amounts', () => {
  for (const [kind, cashCents, expectedAmounts] of [
    ['interest', 1000_00, [3_08]],
    // Rounding each day's 0.41 cents would give nothing.
    ['interest', 40_00, [12]],
    ['fee', 1000_00, [-50]],
    ['fee', 10_00, [-1]],
    ['fee', 9_99, []],
    ['match', 12_000_00, [200_00]],
    ['match', 10_000_00, []],
  ]) {
    it(`posts ${kind} of [${expectedAmounts}] on ${cashCents} cents held 30 days`, async (testContext) => {
      const { ops, investor } = await startWithCash(testContext, cashCents);
      await ops.moveClock(MAY_FIRST);
      await ops.postRun(kind);
      assert.deepEqual(await listLedgerAmounts(investor, kind), expectedAmounts);
    });
  }

  for (const [kinds, localTime] of [
    [['interest', 'fee', 'match'], MAY_FIRST],
    [['match', 'fee', 'interest'], '2027-06-20T12:00'],
  ]) {
    it(`gives the same amounts when run as ${kinds} at ${localTime}`, async (testContext) => {
      const { ops, investor } = await startWithCash(testContext, 12_000_00);
      await ops.moveClock(localTime);
      await ops.completeDeposit(investor, 5000_00);
      const totals = {};
      for (const kind of kinds) totals[kind] = (await ops.postRun(kind)).totalCents;
      assert.deepEqual(totals, { interest: 36_99, fee: 6_00, match: 200_00 });
    });
  }

  it('pays interest on cash that an order holds', async (testContext) => {
    const { ops, investor } = await startWithCash(testContext, 1000_00);
    await ops.placeBuy(investor, '30', '30');
    await ops.moveClock(MAY_FIRST);
    assert.equal((await ops.postRun('interest')).totalCents, 3_08);
  });

  it("counts a deposit at 23:59 in New York for that day's interest", async (testContext) => {
    const { ops, investor } = await startWithCash(testContext, 0);
    await ops.moveClock('2027-04-30T23:59');
    await ops.completeDeposit(investor, 36_500_00);
    await ops.moveClock(MAY_FIRST);
    assert.equal((await ops.postRun('interest')).totalCents, 3_75);
  });

  it("values holdings at the month's last close, whatever happens later", async (testContext) => {
    const { ops, investor } = await startWithCash(testContext, 10_000_00);
    await ops.buyShares(investor, '100', '30');
    await ops.moveClock('2027-04-30T15:00');
    await ops.sandbox.post('/quotes', { symbol: 'INTC', price: '50' });
    await ops.moveClock('2027-05-03T11:00');
    await ops.sandbox.post('/splits', { symbol: 'INTC', ratio: '3' });
    await ops.buyShares(investor, '10', '99');
    await ops.moveClock('2027-05-05T11:00');
    // $7,000 + 100 × $50 = $12,000
    assert.equal((await ops.postRun('match')).totalCents, 200_00);
  });

  it("pays the match on the sum of a user's accounts into the personal one", async (testContext) => {
    const { ops, investor } = await startWithCash(testContext, 7000_00);
    const ira = await investor.api.post('/accounts', { type: 'roth_ira' });
    await ops.sandbox.post('/sync');
    await ops.completeDeposit({ ...investor, accountId: ira.id }, 5000_00);
    await ops.moveClock(MAY_FIRST);
    assert.equal((await ops.postRun('match')).postingCount, 1);
    assert.deepEqual(await listLedgerAmounts(investor, 'match'), [200_00]);
  });

  for (const returnTime of ['2027-04-20T12:00', MAY_FIRST, '2027-05-02T12:00']) {
    it(`subtracts a spent deposit once when it is returned at ${returnTime}`, async (testContext) => {
      const { ops, investor } = await startWithCash(testContext, 12_000_00);
      const deposit = await ops.completeDeposit(investor, 8000_00);
      await ops.buyShares(investor, '600', '30');
      await ops.moveClock(returnTime);
      await ops.sandbox.post(`/transfers/${deposit.id}/fail`);
      await ops.moveClock('2027-05-03T12:00');
      assert.equal((await ops.postRun('match')).totalCents, 200_00);
      assert.equal((await ops.postRun('fee')).totalCents, 6_00);
    });
  }
});

describe('the account fee', () => {
  it('leaves held cash alone, and records the rest as owed', async (testContext) => {
    const { ops, investor } = await startWithCash(testContext, 1000_00);
    await ops.placeBuy(investor, '1', '999.80');
    await ops.moveClock(MAY_FIRST);
    await ops.postRun('fee');
    const { cashCents, cashReservedCents, feeOwedCents } = await getAccount(investor);
    assert.deepEqual([cashCents, cashReservedCents, feeOwedCents], [999_80, 999_80, 30]);
  });

  it('is charged once when all of it is owed', async (testContext) => {
    const { ops, investor } = await startWithCash(testContext, 1000_00);
    await ops.buyShares(investor, '40', '25');
    await ops.moveClock(MAY_FIRST);
    await ops.postRun('fee');
    await ops.stack.restartServer();
    await ops.postRun('fee');
    await ops.completeDeposit(investor, 100_00);
    assert.deepEqual(await listLedgerAmounts(investor, 'fee'), [-50]);
    assert.equal((await getAccount(investor)).feeOwedCents, 0);
  });
});
