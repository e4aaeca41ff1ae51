import { startTestStack } from './testStack.js';

/**
 * A test stack at 10:00 on Thursday, January 7, 2027, with INTC at $40, one investor with $1,000,
 * and steps that act as that investor.
 */
export async function startInvestorScenario(testContext) {
  const stack = await startTestStack({
    symbols: ['INTC', 'MSFT', 'KO', 'BTC-USD'],
    historyYears: 0,
  });
  testContext.after(stack.stop);
  const { sandbox } = stack;
  const investor = await stack.createInvestor({ cashCents: 1000_00 });
  const { api, accountId, email } = investor;
  const publishQuote = (price, symbol = 'INTC') => sandbox.post('/quotes', { symbol, price });
  await publishQuote('40');

  function placeOrder({ price, ...terms }) {
    const defaults = { accountId, symbol: 'INTC', side: 'buy', type: 'limit' };
    return api.post('/orders', { ...defaults, ...terms, limitPrice: price });
  }

  async function executeTrade(terms) {
    await publishQuote(terms.price, terms.symbol);
    const order = await placeOrder(terms);
    await sandbox.post(`/orders/${order.id}/fill`, { price: terms.price });
    return order;
  }

  async function completeTransfer(terms) {
    const transfer = await api.post('/transfers', { accountId, direction: 'deposit', ...terms });
    await sandbox.post(`/transfers/${transfer.id}/complete`);
    return transfer;
  }

  return {
    ...{ ...investor, stack, sandbox, publishQuote, placeOrder, executeTrade, completeTransfer },
    /** `localTime` is in New York's winter time. */
    moveClock: (localTime) => sandbox.post('/clock', { now: `${localTime}:00-05:00` }),
    listPushes: async () => (await sandbox.get(`/pushes?email=${email}`)).items,
    listMails: async () => (await sandbox.get(`/mail?email=${email}`)).items,
  };
}
