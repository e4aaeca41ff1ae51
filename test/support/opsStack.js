import { createUser } from '../../server/auth/users.js';
import { submitCompletedTransfer, submitFilledOrder, submitOrder } from './investorSteps.js';
import { IDENTITY } from './onboarding.js';
import { startTestStack } from './testStack.js';

/** April has 30 days. */
export const APRIL_STACK_OPTIONS = {
  now: '2027-04-01T15:00:00.000Z',
  symbols: ['INTC'],
  historyYears: 0,
};

/** A staff client for `stack`, and the steps that Ops tests share. */
export async function createOpsSteps(stack) {
  const { sandbox } = stack;
  const staff = await stack.createStaff();

  const placeBuy = (investor, quantity, limitPrice) =>
    submitOrder(investor, { quantity, limitPrice });
  const completeDeposit = (investor, amountCents) =>
    submitCompletedTransfer(stack, investor, { amountCents });

  async function buyShares(investor, quantity, price) {
    await sandbox.post('/quotes', { symbol: 'INTC', price });
    await submitFilledOrder(stack, investor, { quantity, limitPrice: price });
  }

  async function postRun(kind, period = '2027-04') {
    const { id } = await staff.api.post('/ops/runs', { kind, period });
    await sandbox.post('/sync');
    return staff.api.get(`/ops/runs/${id}`);
  }

  /** A new user who has submitted the identity form with `ssn`. */
  async function createApplicant(ssn) {
    const { context } = stack;
    const email = `${ssn}@truepenny.example`;
    const { id } = await context.db.write(() => createUser(context, { email, passwordHash: '' }));
    const api = stack.createClient(
      await context.db.write(() => context.sessions.createSession(id)),
    );
    await api.post('/kyc', { ...IDENTITY, legalName: 'Priya Raman', ssn });
    return { userId: id, email, api };
  }

  /** An investor with $100, whose limit buy of 2 at $30 the partner has filled at $31. */
  async function createFillPastLimit() {
    const investor = await stack.createInvestor({ cashCents: 100_00 });
    const order = await placeBuy(investor, '2', '30');
    await sandbox.post(`/orders/${order.id}/fill`, { price: '31' });
    return investor;
  }

  return {
    ...{ stack, sandbox, staff, placeBuy, buyShares, completeDeposit, postRun },
    ...{ createApplicant, createFillPastLimit },
    /** `localTime` is in New York's summer time. */
    moveClock: (localTime) => sandbox.post('/clock', { now: `${localTime}:00-04:00` }),
  };
}

export async function startOpsStack(testContext) {
  const stack = await startTestStack(APRIL_STACK_OPTIONS);
  testContext.after(stack.stop);
  return createOpsSteps(stack);
}

export async function getAccount({ api, accountId }) {
  const { items } = await api.get('/accounts');
  return items.find(({ id }) => id === accountId);
}

/** The amounts of the account's ledger entries of `kind`, newest first. */
export async function listLedgerAmounts({ api, accountId }, kind) {
  const { items } = await api.get(`/accounts/${accountId}/ledger`);
  return items.filter((entry) => entry.kind === kind).map(({ amountCents }) => amountCents);
}
