import { publishLessons } from '../../../dev/lessons/lessons.js';
import { RUN_KINDS } from '../../../domain/monthEnd.js';

/** Starts just before a month ends, so that there is a statement to show. */
export const STACK_OPTIONS = {
  now: '2027-03-31T15:00:00.000Z',
  symbols: ['INTC', 'BRK.A', 'SPY', 'IBIT', 'BTC-USD', 'SHIB-USD'],
};
const NEXT_MONTH_TIME = '2027-04-01T17:00:00.000Z';

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh';
export const LONG_EMAIL = 'maximiliana.wolfeschlegelsteinhausen@family-office.truepenny.example';

async function addTrades({ sandbox }, { api, accountId }) {
  const placeOrder = (side, symbol, quantity, limitPrice) =>
    api.post('/orders', { accountId, type: 'limit', side, symbol, quantity, limitPrice });
  const fillOrder = ({ id, limitPrice }, quantity) =>
    sandbox.post(`/orders/${id}/fill`, { price: limitPrice, quantity });

  await fillOrder(await placeOrder('buy', 'BRK.A', '400', '412345.67'));
  await fillOrder(await placeOrder('sell', 'BRK.A', '150', '712345.67'));
  const tokenOrder = await placeOrder('buy', 'SHIB-USD', '98765432109.87654321', '0.00001234');
  await fillOrder(tokenOrder, '45678901234.12345678');
  const rejectedOrder = await placeOrder('buy', 'INTC', '1000000', '30');
  await sandbox.post(`/orders/${rejectedOrder.id}/reject`, { reason: 'Trading is halted.' });
}

async function addRothIra({ sandbox }, { api }) {
  const { id: accountId } = await api.post('/accounts', { type: 'roth_ira' });
  await sandbox.post('/sync');
  const deposit = { accountId, direction: 'deposit', amountCents: 6_900_00 };
  await sandbox.post(`/transfers/${(await api.post('/transfers', deposit)).id}/complete`);
  const goal = { targetCents: 25_000_000_00, targetYear: 2060, monthlyCents: 600_00 };
  await api.put(`/accounts/${accountId}/goal`, { ...goal, assumedReturnPct: '7' });
}

/** An investor whose name, email, balances and quantities are as long as a screen must handle. */
export async function createLargeInvestor(stack) {
  const investor = await stack.createInvestor({ cashCents: 687_654_321_09, legalName: LONG_NAME });
  const { api, accountId, userId } = investor;
  const { db } = stack.context;
  await db.write(() => db.run('UPDATE users SET email = ? WHERE id = ?', LONG_EMAIL, userId));

  const staff = await stack.createStaff();
  await publishLessons(stack, { staff });
  await stack.sandbox.post('/clock', { now: NEXT_MONTH_TIME });
  for (const kind of RUN_KINDS) await staff.api.post('/ops/runs', { kind, period: '2027-03' });
  await stack.sandbox.post('/quotes', { symbol: 'SHIB-USD', price: '0.00001357' });
  await addRothIra(stack, investor);
  await addTrades(stack, investor);

  const amountCents = 123_456_789_01;
  await api.post('/transfers', { accountId, amountCents, direction: 'withdrawal' });
  await api.post('/transfers', { accountId, amountCents, direction: 'deposit' });
  await api.post('/schedules', { accountId, amountCents, frequency: 'weekly', dayOfWeek: 3 });
  await api.post('/alerts', { symbol: 'SHIB-USD', kind: 'price_below', threshold: '0.00000123' });
  return investor;
}
