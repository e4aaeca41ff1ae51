import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, beforeEach, it } from 'node:test';
import pino from 'pino';
import { BANK_ACCOUNT, IDENTITY, PASSWORD, signUpUser } from '../support/onboarding.js';
import { startTestStack } from '../support/testStack.js';

const logLines = [];
let stack;
let user;

before(async () => {
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  stack = await startTestStack({ symbols: ['INTC'], historyYears: 0, logger });
});
after(() => stack.stop());
beforeEach(async () => {
  await setBehaviour({ kyc: 'approved', partnerDown: false });
  user = await signUpUser(stack);
});

const setBehaviour = (behaviour) => stack.sandbox.post('/behaviour', behaviour);
const getKycState = async () => (await user.api.get('/kyc/status')).kycState;
const listAccountTypes = async () =>
  (await user.api.get('/accounts')).items.map(({ type }) => type);
const submitIdentity = (changes) =>
  user.api.request('POST', '/kyc', { body: { ...IDENTITY, ...changes } });

function sendDecision(status, revision) {
  return stack.sandbox.post('/events', {
    type: 'customer.updated',
    customerId: user.userId,
    status,
    revision,
  });
}

it('approval opens the personal account before the reply', async () => {
  assert.equal((await submitIdentity()).body.kycState, 'approved');
  assert.deepEqual(await listAccountTypes(), ['individual']);
});

it('a second approval opens no second account', async () => {
  await submitIdentity();
  await sendDecision('approved', 5);
  assert.deepEqual(await listAccountTypes(), ['individual']);
});

it('refuses a user who turns 18 tomorrow', async () => {
  const { status, body } = await submitIdentity({ dob: '2009-01-08' });
  assert.deepEqual([status, body.error.field], [422, 'dob']);
});

it('a pending check ends with the partner event', async () => {
  await setBehaviour({ kyc: 'pending' });
  assert.equal((await submitIdentity()).body.kycState, 'pending_kyc');
  await setBehaviour({ kyc: 'approved' });
  assert.equal(await getKycState(), 'approved');
});

it('a rejection comes with its reason', async () => {
  await setBehaviour({ kyc: 'rejected' });
  await submitIdentity();
  assert.match((await user.api.get('/kyc/status')).reason, /couldn't match/);
});

it('a rejected user can neither fund nor trade', async () => {
  await setBehaviour({ kyc: 'rejected' });
  await submitIdentity();
  for (const path of ['/bank-links', '/transfers', '/schedules', '/accounts', '/orders']) {
    assert.equal((await user.api.request('POST', path, { body: {} })).status, 403, path);
  }
});

it('a decision that overtakes the reply is not undone by it', async (testContext) => {
  testContext.mock.method(stack.context.partner, 'submitCustomer', async () => {
    await sendDecision('approved', 2);
    return { brokerCustomerId: 'customer', status: 'pending', reason: null, revision: 1 };
  });
  assert.equal((await submitIdentity()).body.kycState, 'approved');
});

it('a second submission cannot change checked details', async () => {
  await submitIdentity();
  assert.equal((await submitIdentity({ dob: '1950-01-01' })).status, 409);
  assert.equal((await user.api.get('/me')).dob, IDENTITY.dob);
});

it('can be submitted again after a partner outage', async () => {
  await setBehaviour({ partnerDown: true });
  assert.equal((await submitIdentity()).status, 503);
  await setBehaviour({ partnerDown: false });
  assert.equal((await submitIdentity()).body.kycState, 'approved');
});

it('no secret reaches the databases, the logs or a reply', async () => {
  await setBehaviour({ partnerDown: true });
  const replies = [await submitIdentity(), await submitIdentity({ dob: 'never' })];
  await setBehaviour({ partnerDown: false });
  replies.push(
    await submitIdentity(),
    await user.api.post('/bank-links', BANK_ACCOUNT),
    await user.api.get('/me'),
  );

  const fileTexts = readdirSync(stack.dataDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => readFileSync(join(stack.dataDirectory, name), 'latin1'));
  const allText = [...fileTexts, ...logLines, JSON.stringify(replies)].join('\n');
  const secrets = [
    IDENTITY.ssn,
    IDENTITY.ssn.replaceAll('-', ''),
    BANK_ACCOUNT.accountNumber,
    PASSWORD,
    user.token,
  ];
  assert.ok(fileTexts.some((text) => text.includes(user.email)) && logLines.length > 0);
  assert.deepEqual(
    secrets.filter((secret) => allText.includes(secret)),
    [],
  );
});
