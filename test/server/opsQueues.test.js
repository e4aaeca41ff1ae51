import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MAGIC_INPUTS } from '../../dev/partner/magicInputs.js';
import { getAccount, startOpsStack } from '../support/opsStack.js';

const COMMAND_PATH = fileURLToPath(new URL('../../server/ops/addStaffCommand.js', import.meta.url));

function runAddStaff({ context }, email) {
  const env = { DATABASE_PATH: context.db.filePath };
  return promisify(execFile)(process.execPath, [COMMAND_PATH, email], { env });
}

describe('staff access', () => {
  it("refuses an investor's token", async (testContext) => {
    const { api } = await (await startOpsStack(testContext)).stack.createInvestor();
    for (const path of [
      'summary',
      'kyc',
      'runs',
      'differences',
      'set-aside-events',
      'staff-actions',
    ]) {
      await assert.rejects(api.get(`/ops/${path}`), /403/);
    }
    await assert.rejects(api.post('/ops/runs', { kind: 'match', period: '2027-03' }), /403/);
  });

  it('signs in with the password that staff:add prints', async (testContext) => {
    const { stack } = await startOpsStack(testContext);
    const { stdout } = await runAddStaff(stack, ' Lee@Truepenny.example ');
    const credentials = {
      email: 'lee@truepenny.example',
      password: stdout.trim().split('\n').at(-1),
    };
    assert.equal((await stack.api.post('/auth/login', credentials)).user.role, 'staff');
  });

  it("does not turn an investor's login into staff", async (testContext) => {
    const { stack } = await startOpsStack(testContext);
    const { email } = await stack.createInvestor();
    await assert.rejects(runAddStaff(stack, email), /already has a login/);
  });
});

describe('the KYC queue', () => {
  it('lists pending and rejected users, with the reason', async (testContext) => {
    const ops = await startOpsStack(testContext);
    await ops.stack.createInvestor();
    await ops.createApplicant(MAGIC_INPUTS.pendingSsn);
    await ops.createApplicant(MAGIC_INPUTS.rejectedSsn);
    const { items } = await ops.staff.api.get('/ops/kyc');
    assert.deepEqual(
      items.map(({ kycState }) => kycState),
      ['rejected', 'pending_kyc'],
    );
    assert.match(items[0].reason, /couldn't match your name/);
  });

  it('opens the account when the partner approves on review', async (testContext) => {
    const ops = await startOpsStack(testContext);
    const { userId, api } = await ops.createApplicant(MAGIC_INPUTS.rejectedSsn);
    await ops.staff.api.post(`/ops/kyc/${userId}/review`);
    await ops.sandbox.post('/sync');
    assert.equal((await api.get('/accounts')).items[0].status, 'active');
  });

  it('reopens the form for a rejected user, and mails them', async (testContext) => {
    const ops = await startOpsStack(testContext);
    const { userId, email, api } = await ops.createApplicant(MAGIC_INPUTS.rejectedSsn);
    await ops.staff.api.post(`/ops/kyc/${userId}/reopen`);
    assert.equal((await api.get('/kyc/status')).kycState, 'none');
    const { items } = await ops.sandbox.get(`/mail?email=${email}`);
    assert.deepEqual(
      items.map(({ subject }) => subject),
      ['You can send your details again'],
    );
  });

  it('leaves an approved user alone', async (testContext) => {
    const ops = await startOpsStack(testContext);
    const { userId } = await ops.stack.createInvestor();
    await assert.rejects(ops.staff.api.post(`/ops/kyc/${userId}/reopen`), /409/);
    await assert.rejects(ops.staff.api.post(`/ops/kyc/${userId}/review`), /409/);
  });
});

describe('set-aside events', () => {
  async function decideNewestEvent({ staff: { api } }, decision, state = 'open') {
    const { items } = await api.get(`/ops/set-aside-events?state=${state}`);
    return api.post(`/ops/set-aside-events/${items[0].id}/${decision}`);
  }

  for (const [decision, expectedAvailableCents] of [
    ['book', 38_00],
    ['dismiss', 100_00],
  ]) {
    it(`ends the hold when staff ${decision} a fill past the limit`, async (testContext) => {
      const ops = await startOpsStack(testContext);
      const investor = await ops.createFillPastLimit();
      await decideNewestEvent(ops, decision);
      assert.equal((await getAccount(investor)).cashAvailableCents, expectedAvailableCents);
    });
  }

  it('logs the first decision and refuses a second', async (testContext) => {
    const ops = await startOpsStack(testContext);
    await ops.createFillPastLimit();
    await decideNewestEvent(ops, 'dismiss');
    await assert.rejects(decideNewestEvent(ops, 'book', 'past'), /409/);
    const { items } = await ops.staff.api.get('/ops/staff-actions');
    assert.deepEqual(
      items.map(({ staffEmail, action }) => [staffEmail, action]),
      [[ops.staff.email, 'event_dismissed']],
    );
  });

  it('can only dismiss an event of an unknown type', async (testContext) => {
    const ops = await startOpsStack(testContext);
    await ops.sandbox.post('/events', { type: 'account.merged' });
    await assert.rejects(decideNewestEvent(ops, 'book'), /422.*not_bookable/);
    assert.equal((await decideNewestEvent(ops, 'dismiss')).status, 'dismissed');
  });

  it('pages through the queue without repeating or skipping an event', async (testContext) => {
    const { sandbox, staff } = await startOpsStack(testContext);
    for (const type of ['first', 'second', 'third']) await sandbox.post('/events', { type });
    const firstPage = await staff.api.get('/ops/set-aside-events?limit=2');
    const lastPage = await staff.api.get(`/ops/set-aside-events?cursor=${firstPage.next}`);
    const types = [...firstPage.items, ...lastPage.items].map(({ event }) => event.type);
    assert.deepEqual(types, ['third', 'second', 'first']);
  });
});
