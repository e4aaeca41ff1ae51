import { startTestStack } from './testStack.js';

/** A test stack on April 1, 2027, a 30-day month, with a staff client and steps for Ops tests. */
export async function startOpsStack(testContext, options) {
  const stack = await startTestStack({
    now: '2027-04-01T15:00:00.000Z',
    symbols: ['INTC'],
    historyYears: 0,
    ...options,
  });
  testContext.after(stack.stop);
  const { sandbox } = stack;
  const staff = await stack.createStaff();

  async function placeBuy({ api, accountId }, quantity, limitPrice) {
    const terms = { symbol: 'INTC', side: 'buy', type: 'limit', quantity, limitPrice };
    return api.post('/orders', { accountId, ...terms });
  }

  async function buyShares(investor, quantity, price) {
    await sandbox.post('/quotes', { symbol: 'INTC', price });
    const order = await placeBuy(investor, quantity, price);
    await sandbox.post(`/orders/${order.id}/fill`, { price });
  }

  async function completeDeposit({ api, accountId }, amountCents) {
    const transfer = await api.post('/transfers', { accountId, direction: 'deposit', amountCents });
    await sandbox.post(`/transfers/${transfer.id}/complete`);
    return transfer;
  }

  async function postRun(kind, period = '2027-04') {
    const { id } = await staff.api.post('/ops/runs', { kind, period });
    await sandbox.post('/sync');
    return staff.api.get(`/ops/runs/${id}`);
  }

  return {
    ...{ stack, sandbox, staff, placeBuy, buyShares, completeDeposit, postRun },
    /** `localTime` is in New York's summer time. */
    moveClock: (localTime) => sandbox.post('/clock', { now: `${localTime}:00-04:00` }),
  };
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
