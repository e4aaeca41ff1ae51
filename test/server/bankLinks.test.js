import assert from 'node:assert/strict';
import { after, before, beforeEach, it } from 'node:test';
import { MAGIC_INPUTS } from '../../dev/partner/magicInputs.js';
import { BANK_ACCOUNT } from '../support/onboarding.js';
import { startTestStack } from '../support/testStack.js';

const PENDING_REPLY = { status: 'pending', institutionName: 'Heron Lake Savings', reason: null };
let stack;
let investor;

before(async () => {
  stack = await startTestStack({ symbols: ['INTC'], historyYears: 0 });
});
after(() => stack.stop());
beforeEach(async () => {
  investor = await stack.createInvestor();
});

const linkBank = (changes) => investor.api.post('/bank-links', { ...BANK_ACCOUNT, ...changes });
const listBankLinks = async () => (await investor.api.get('/bank-links')).items;

function sendOutcome(bankLinkId, status) {
  return stack.sandbox.post('/events', { type: 'bank_link.updated', bankLinkId, status });
}

function depositFrom(bankLinkId) {
  const { api, accountId } = investor;
  return api.post('/transfers', { accountId, bankLinkId, direction: 'deposit', amountCents: 5_00 });
}

it('a verified link funds a deposit', async () => {
  const { id } = await linkBank();
  assert.equal((await depositFrom(id)).bank.last4, '6655');
});

it('a failed link funds nothing', async () => {
  const { id } = await linkBank({ accountNumber: MAGIC_INPUTS.failedBankAccountNumber });
  await assert.rejects(depositFrom(id), /bank_not_verified/);
});

it('a pending link is verified by the partner event', async (testContext) => {
  testContext.mock.method(stack.context.partner, 'linkBank', async () => PENDING_REPLY);
  const { id } = await linkBank();
  await assert.rejects(depositFrom(id), /bank_not_verified/);
  await sendOutcome(id, 'verified');
  assert.equal((await listBankLinks())[0].status, 'verified');
});

it('an event that overtakes the reply is not undone by it', async (testContext) => {
  testContext.mock.method(stack.context.partner, 'linkBank', async (bankLinkId) => {
    await sendOutcome(bankLinkId, 'verified');
    return PENDING_REPLY;
  });
  const { status, institutionName } = await linkBank();
  assert.deepEqual([status, institutionName], ['verified', PENDING_REPLY.institutionName]);
});

it('a link that the partner never answered is not listed', async (testContext) => {
  await stack.sandbox.post('/behaviour', { partnerDown: true });
  testContext.after(() => stack.sandbox.post('/behaviour', { partnerDown: false }));
  await assert.rejects(linkBank(), /503/);
  assert.equal((await listBankLinks()).length, 1);
});

it('the same account sent twice is linked once', async () => {
  await Promise.allSettled([linkBank(), linkBank()]);
  assert.equal((await listBankLinks()).filter(({ last4 }) => last4 === '6655').length, 1);
});

it('a removed link funds nothing', async () => {
  await investor.api.delete(`/bank-links/${investor.bankLinkId}`);
  await assert.rejects(depositFrom(null), /bank_not_verified/);
});

it('a pending deposit still arrives after its bank is removed', async () => {
  const { id } = await depositFrom(investor.bankLinkId);
  await investor.api.delete(`/bank-links/${investor.bankLinkId}`);
  await stack.sandbox.post(`/transfers/${id}/complete`);
  assert.equal((await investor.api.get('/accounts')).items[0].cashCents, 5_00);
});

it("another user's link can be neither used nor removed", async () => {
  const { bankLinkId } = await stack.createInvestor();
  await assert.rejects(depositFrom(bankLinkId), /404/);
  await assert.rejects(investor.api.delete(`/bank-links/${bankLinkId}`), /not_found/);
});
