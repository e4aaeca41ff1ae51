import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { ACCOUNTS_PER_SLICE } from '../../server/monthEnd/processRuns.js';
import { listLedgerAmounts, startOpsStack } from '../support/opsStack.js';

const MAY_FIRST = '2027-05-01T00:00';

async function startAfterApril(testContext, cashCents) {
  const ops = await startOpsStack(testContext);
  const investor = await ops.stack.createInvestor({ cashCents });
  await ops.moveClock(MAY_FIRST);
  return { ops, investor };
}

/** Removes the bar of April 30 from the partner's answers. */
function omitLastAprilBar(testContext, { partner }, completeThrough = null) {
  const { listDailyBars } = partner;
  return testContext.mock.method(partner, 'listDailyBars', async (...parameters) => {
    const page = await listDailyBars(...parameters);
    const bars = page.bars.filter(({ date }) => date !== '2027-04-30');
    return { ...page, bars, completeThrough };
  });
}

describe('month-end runs', () => {
  it('refuses a month that has ended in UTC but not in New York', async (testContext) => {
    const ops = await startOpsStack(testContext);
    await ops.moveClock('2027-04-30T23:59');
    await assert.rejects(ops.postRun('interest'), /422.*month_unfinished/);
  });

  it('refuses a malformed kind or period', async (testContext) => {
    const ops = await startOpsStack(testContext);
    await assert.rejects(ops.postRun('bonus', '2027-03'), /400.*"field":"kind"/);
    await assert.rejects(ops.postRun('fee', '2026-13'), /400.*"field":"period"/);
  });

  it('answers concurrent and repeated requests with one run', async (testContext) => {
    const { ops, investor } = await startAfterApril(testContext, 1000_00);
    const runs = await Promise.all([ops.postRun('interest'), ops.postRun('interest')]);
    runs.push(await ops.postRun('interest'));
    assert.equal(new Set(runs.map(({ id }) => id)).size, 1);
    assert.deepEqual(await listLedgerAmounts(investor, 'interest'), [3_08]);
  });

  it('files an entry under the month that it is for', async (testContext) => {
    const { ops, investor } = await startAfterApril(testContext, 1000_00);
    await ops.postRun('interest');
    const [entry] = (await investor.api.get(`/accounts/${investor.accountId}/ledger`)).items;
    assert.deepEqual([entry.period, entry.description], ['2027-04', 'Interest for April 2027']);
  });

  it('previews the total and posts nothing', async (testContext) => {
    const { ops, investor } = await startAfterApril(testContext, 12_000_00);
    await ops.staff.api.post('/ops/run-previews', { kind: 'match', period: '2027-04' });
    await ops.sandbox.post('/sync');
    const { run, preview } = (await ops.staff.api.get('/ops/months/2027-04')).items.at(-1);
    assert.deepEqual([run, preview.status, preview.totalCents], [null, 'completed', 200_00]);
    assert.deepEqual(await listLedgerAmounts(investor, 'match'), []);
  });

  it('resumes after a failure in the middle of a slice and a restart', async (testContext) => {
    const ops = await startOpsStack(testContext);
    const investors = await Promise.all(
      Array.from({ length: ACCOUNTS_PER_SLICE + 3 }, () =>
        ops.stack.createInvestor({ cashCents: 12_000_00 }),
      ),
    );
    await ops.moveClock(MAY_FIRST);
    let noticeCount = 0;
    ops.stack.context.events.on('noticeCreated', () => {
      noticeCount += 1;
      if (noticeCount > ACCOUNTS_PER_SLICE + 1) throw new Error('Injected failure');
    });
    assert.equal((await ops.postRun('match')).postingCount, ACCOUNTS_PER_SLICE);

    await ops.stack.restartServer();
    await ops.sandbox.post('/sync');
    for (const investor of investors) {
      assert.deepEqual(await listLedgerAmounts(investor, 'match'), [200_00]);
    }
  });

  it('holds the match until the partner confirms its terms', async (testContext) => {
    const { ops, investor } = await startAfterApril(testContext, 12_000_00);
    await ops.sandbox.post('/behaviour', { confirmMatchTerms: false });
    assert.equal((await ops.postRun('match')).status, 'waiting');
    assert.deepEqual(await listLedgerAmounts(investor, 'match'), []);

    await ops.sandbox.post('/behaviour', { confirmMatchTerms: true });
    await ops.sandbox.post('/sync');
    assert.deepEqual(await listLedgerAmounts(investor, 'match'), [200_00]);
  });

  it('posts interest while the match waits out a partner outage', async (testContext) => {
    const { ops } = await startAfterApril(testContext, 12_000_00);
    await ops.sandbox.post('/behaviour', { partnerDown: true });
    assert.equal((await ops.postRun('match')).status, 'waiting');
    assert.equal((await ops.postRun('interest')).status, 'completed');
  });

  it("waits for the month's last close rather than use an earlier one", async (testContext) => {
    const ops = await startOpsStack(testContext);
    await ops.buyShares(await ops.stack.createInvestor({ cashCents: 3000_00 }), '100', '30');
    await ops.moveClock('2027-04-30T15:00');
    await ops.sandbox.post('/quotes', { symbol: 'INTC', price: '50' });
    const barStub = omitLastAprilBar(testContext, ops.stack.context);
    await ops.moveClock(MAY_FIRST);
    assert.match((await ops.postRun('fee')).waitReason, /Apr 30, 2027 closing price of INTC/);

    barStub.mock.restore();
    await ops.moveClock('2027-05-01T01:00');
    assert.equal((await ops.postRun('fee')).totalCents, 2_50);
  });

  it('uses the earlier close once a later bar shows that the last day had no trading', async (testContext) => {
    const ops = await startOpsStack(testContext);
    await ops.buyShares(await ops.stack.createInvestor({ cashCents: 3000_00 }), '100', '30');
    omitLastAprilBar(testContext, ops.stack.context);
    await ops.moveClock('2027-05-04T09:00');
    assert.equal((await ops.postRun('fee')).totalCents, 1_50);
  });

  it('uses the earlier close once the partner reports its bars as complete', async (testContext) => {
    const ops = await startOpsStack(testContext);
    await ops.buyShares(await ops.stack.createInvestor({ cashCents: 3000_00 }), '100', '30');
    omitLastAprilBar(testContext, ops.stack.context, '2027-04-30');
    await ops.moveClock(MAY_FIRST);
    assert.equal((await ops.postRun('fee')).totalCents, 1_50);
  });

  it('posts once at the partner when a run is repeated on a restored backup', async (testContext) => {
    const { ops, investor } = await startAfterApril(testContext, 1000_00);
    const databasePath = ops.stack.context.db.filePath;
    const backupPath = `${databasePath}.backup`;
    await ops.stack.restartServer({ whileStopped: () => copyFileSync(databasePath, backupPath) });
    await ops.postRun('interest');
    await ops.stack.restartServer({ whileStopped: () => copyFileSync(backupPath, databasePath) });
    assert.deepEqual(await listLedgerAmounts(investor, 'interest'), []);

    assert.equal((await ops.postRun('interest')).totalCents, 3_08);
    assert.equal(ops.stack.partner.getSnapshot().accounts[0].cashCents, 1003_08);
  });
});

describe('GET /match', () => {
  it('lists an unposted match as unconfirmed', async (testContext) => {
    const { investor } = await startAfterApril(testContext, 12_000_00);
    const { lastMatchCents, items } = await investor.api.get('/match');
    assert.equal(lastMatchCents, 0);
    assert.deepEqual(items, [
      { period: '2027-04', amountCents: 200_00, confirmed: false, credited: false },
    ]);
  });

  it('reports a credited match', async (testContext) => {
    const { ops, investor } = await startAfterApril(testContext, 12_000_00);
    await ops.postRun('match');
    assert.deepEqual(await investor.api.get('/match'), {
      userId: investor.userId,
      enrolled: false,
      lifeCoverCents: 0,
      lastMatchCents: 200_00,
      lastMatchPeriod: '2027-04',
      totalMatchCents: 200_00,
      items: [{ period: '2027-04', amountCents: 200_00, confirmed: true, credited: true }],
    });
  });

  it('gives life cover for as long as the user opts in, whatever the balance', async (testContext) => {
    const { api } = await (await startOpsStack(testContext)).stack.createInvestor();
    assert.equal((await api.put('/match/life-cover', { enrolled: true })).lifeCoverCents, 1000_00);
    assert.equal((await api.put('/match/life-cover', { enrolled: false })).lifeCoverCents, 0);
  });
});
