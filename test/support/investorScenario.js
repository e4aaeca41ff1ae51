import { submitCompletedTransfer, submitOrder } from './investorSteps.js';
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
  const { email } = investor;
  const publishQuote = (price, symbol = 'INTC') => sandbox.post('/quotes', { symbol, price });
  await publishQuote('40');

  const placeOrder = ({ price, ...terms }) =>
    submitOrder(investor, { quantity: null, ...terms, limitPrice: price });
  const completeTransfer = (terms) => submitCompletedTransfer(stack, investor, terms);

  async function executeTrade(terms) {
    await publishQuote(terms.price, terms.symbol);
    const order = await placeOrder(terms);
    await sandbox.post(`/orders/${order.id}/fill`, { price: terms.price });
    return order;
  }

  return {
    ...{ ...investor, stack, sandbox, publishQuote, placeOrder, executeTrade, completeTransfer },
    /** `localTime` is in New York's winter time. */
    moveClock: (localTime) => sandbox.post('/clock', { now: `${localTime}:00-05:00` }),
    listPushes: async () => (await sandbox.get(`/pushes?email=${email}`)).items,
    listMails: async () => (await sandbox.get(`/mail?email=${email}`)).items,
  };
}
