import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { PROGRAMME } from '../../dev/partner/banks.js';
import { DEFAULT_NOW, startTestStack } from '../support/testStack.js';

const NEXT_DAY = '2027-01-08T15:00:00.000Z';

let stack;
beforeEach(async () => {
  stack = await startTestStack({ symbols: ['AAPL'], historyYears: 0 });
});
afterEach(() => stack.stop());

test("the partner's banks are served without a token", async () => {
  assert.deepEqual(await stack.api.get('/programme'), { ...PROGRAMME, asOf: DEFAULT_NOW });
});

test('the banks outlast a restart during a partner outage', async () => {
  await stack.sandbox.post('/behaviour', { partnerDown: true });
  await stack.sandbox.post('/clock', { now: NEXT_DAY });
  await stack.restartServer();
  assert.deepEqual(await stack.api.get('/programme'), { ...PROGRAMME, asOf: DEFAULT_NOW });
});

test('a change at the partner replaces the stored programme', async (t) => {
  const expected = { banks: PROGRAMME.banks.slice(0, 2), isSipcMember: false };
  t.mock.method(stack.context.partner, 'getProgramme', async () => expected);
  await stack.sandbox.post('/clock', { now: NEXT_DAY });
  assert.deepEqual(await stack.api.get('/programme'), { ...expected, asOf: NEXT_DAY });
});

test('no banks are claimed before the partner has answered', async () => {
  const { db } = stack.context;
  await stack.sandbox.post('/behaviour', { partnerDown: true });
  await db.write(() => db.run('DELETE FROM partner_programme'));
  const { status, body } = await stack.api.request('GET', '/programme');
  assert.deepEqual([status, body.error.code], [503, 'programme_unavailable']);
});
