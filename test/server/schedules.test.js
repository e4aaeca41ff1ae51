import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { DAY_MS, toIsoTime } from '../../domain/time.js';
import { BANK_ACCOUNT } from '../support/onboarding.js';
import { startTestStack } from '../support/testStack.js';

let stack;
let investor;

before(async () => {
  stack = await startTestStack({ symbols: ['INTC'], historyYears: 0 });
});
after(() => stack.stop());

async function createInvestor() {
  investor = await stack.createInvestor();
}

function createSchedule(changes, headers) {
  const terms = {
    accountId: investor.accountId,
    amountCents: 25_00,
    frequency: 'weekly',
    dayOfWeek: 1,
  };
  return investor.api.post('/schedules', { ...terms, ...changes }, headers);
}

const updateSchedule = (id, changes) => investor.api.patch(`/schedules/${id}`, changes);
const listSchedules = async () => (await investor.api.get('/schedules')).items;
const listTransfers = async () => (await investor.api.get('/transfers')).items;
const isScheduleActive = async () => (await listSchedules())[0].active;
const getLatestNoticeTitle = async () => (await investor.api.get('/notices')).items[0].title;

function advanceWeeks(weekCount = 1) {
  const now = toIsoTime(stack.context.clock.now() + weekCount * 7 * DAY_MS);
  return stack.sandbox.post('/clock', { now });
}

/** Runs the next debit, then applies each of `controls` ('complete' or 'fail') to it. */
async function runDebit(...controls) {
  await advanceWeeks();
  const [{ id }] = await listTransfers();
  for (const control of controls) await stack.sandbox.post(`/transfers/${id}/${control}`);
}

describe('creating a schedule', () => {
  beforeEach(createInvestor);

  it('twice with one key makes one', async () => {
    const headers = { 'Idempotency-Key': 'retried' };
    await Promise.all([createSchedule({}, headers), createSchedule({}, headers)]);
    assert.equal((await listSchedules()).length, 1);
  });

  it('is refused when it arrives after the user discarded it', async () => {
    await investor.api.delete('/transfer-submissions/late');
    await assert.rejects(createSchedule({}, { 'Idempotency-Key': 'late' }), /409/);
  });

  it('cannot be discarded once it has arrived', async () => {
    await createSchedule({}, { 'Idempotency-Key': 'arrived' });
    await assert.rejects(investor.api.delete('/transfer-submissions/arrived'), /already_submitted/);
  });

  for (const [changes, expected] of [
    [{ amountCents: 4_99 }, /Minimum is \$5/],
    [{ dayOfWeek: 0 }, /from 1 \(Monday\) to 7/],
    [{ frequency: 'monthly' }, /from 1 to 28/],
    [{ frequency: 'monthly', dayOfMonth: 29 }, /from 1 to 28/],
  ]) {
    it(`refuses ${JSON.stringify(changes)}`, () =>
      assert.rejects(createSchedule(changes), expected));
  }
});

describe('running a schedule', () => {
  beforeEach(createInvestor);

  it('debits once for each due date, across a restart', async () => {
    await createSchedule();
    await advanceWeeks();
    await stack.restartServer();
    await advanceWeeks();
    assert.equal((await listTransfers()).length, 2);
  });

  it('is not debited again when a restored backup repeats a due date', async () => {
    const { id, nextRun } = await createSchedule();
    await runDebit('complete');
    const { db } = stack.context;
    await db.write(() => db.run('UPDATE schedules SET nextRun = ? WHERE id = ?', nextRun, id));
    await stack.sandbox.post('/sync');
    const statuses = (await listTransfers()).map(({ status }) => status);
    assert.deepEqual(statuses, ['cancelled', 'completed']);
  });

  it('debits once after five missed dates', async () => {
    await createSchedule();
    await advanceWeeks(5);
    assert.equal((await listTransfers()).length, 1);
  });

  it('tells the user of a failed debit', async () => {
    await createSchedule();
    await runDebit('fail');
    assert.equal(await getLatestNoticeTitle(), 'Your $25.00 deposit failed');
  });

  for (const [outcome, controls] of [
    ['failed', ['fail']],
    ['returned', ['complete', 'fail']],
  ]) {
    it(`pauses after two ${outcome} debits in a row`, async () => {
      await createSchedule();
      await runDebit(...controls);
      await runDebit(...controls);
      assert.equal(await isScheduleActive(), false);
    });
  }

  it('stays active when a success separates two failures', async () => {
    await createSchedule();
    for (const control of ['fail', 'complete', 'fail']) await runDebit(control);
    assert.equal(await isScheduleActive(), true);
  });

  it('counts failures afresh after it is resumed', async () => {
    const { id } = await createSchedule();
    await runDebit('fail');
    await runDebit('fail');
    await updateSchedule(id, { active: true });
    await runDebit('fail');
    assert.equal(await isScheduleActive(), true);
  });

  it('skips runs over the IRA limit without pausing', async () => {
    const ira = await investor.api.post('/accounts', { type: 'roth_ira' });
    await stack.sandbox.post('/sync');
    await createSchedule({ accountId: ira.id, amountCents: 7_500_01 });
    await advanceWeeks();
    await advanceWeeks();
    assert.equal(await getLatestNoticeTitle(), 'Your $7,500.01 weekly deposit was skipped');
    assert.deepEqual([await listTransfers(), await isScheduleActive()], [[], true]);
  });
});

describe('changing a schedule', () => {
  beforeEach(createInvestor);

  it('applies a new amount to the next debit', async () => {
    await updateSchedule((await createSchedule()).id, { amountCents: 40_00 });
    await advanceWeeks();
    assert.equal((await listTransfers())[0].amountCents, 40_00);
  });

  it('moves nextRun to a new day', async () => {
    const { id } = await createSchedule();
    const { nextRun } = await updateSchedule(id, { frequency: 'monthly', dayOfMonth: 28 });
    assert.match(nextRun, /-28$/);
  });

  it('does not make up the dates missed while paused', async () => {
    const { id } = await createSchedule();
    await updateSchedule(id, { active: false });
    await advanceWeeks(2);
    await updateSchedule(id, { active: true });
    await stack.sandbox.post('/sync');
    assert.deepEqual(await listTransfers(), []);
  });

  it('debits nothing after a cancel', async () => {
    await investor.api.delete(`/schedules/${(await createSchedule()).id}`);
    await advanceWeeks();
    assert.deepEqual([await listSchedules(), await listTransfers()], [[], []]);
  });

  it('is paused by the removal of its bank, and never moves to another', async () => {
    await createSchedule();
    await investor.api.post('/bank-links', BANK_ACCOUNT);
    await investor.api.delete(`/bank-links/${investor.bankLinkId}`);
    await advanceWeeks();
    assert.deepEqual([await listTransfers(), await isScheduleActive()], [[], false]);
  });

  it('resumes after that only with another bank', async () => {
    const { id } = await createSchedule();
    await investor.api.delete(`/bank-links/${investor.bankLinkId}`);
    await assert.rejects(updateSchedule(id, { active: true }), /bank_removed/);
    const bank = await investor.api.post('/bank-links', BANK_ACCOUNT);
    assert.equal((await updateSchedule(id, { bankLinkId: bank.id, active: true })).active, true);
  });

  it('is refused for another user', async () => {
    const { id } = await createSchedule();
    const { api } = await stack.createInvestor();
    await assert.rejects(api.patch(`/schedules/${id}`, { active: false }), /not_found/);
    await assert.rejects(api.delete(`/schedules/${id}`), /not_found/);
  });
});
