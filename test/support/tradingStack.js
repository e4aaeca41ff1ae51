import { after, before } from 'node:test';
import { MINUTE_MS, toIsoTime } from '../../domain/time.js';
import { buildOrder, submitFilledOrder, submitOrder } from './investorSteps.js';
import { getAccount } from './opsStack.js';
import { startTestStack } from './testStack.js';

const STACK_OPTIONS = { symbols: ['INTC', 'BRK.A', 'BTC', 'BTC-USD', 'SHIB-USD'], historyYears: 0 };

export const MARKET_ORDER = { type: 'market', limitPrice: null };

/** An investor whose orders are a limit buy of 2 INTC at $30, except for the `fields` given. */
async function createTrader(stack, cashCents) {
  const investor = await stack.createInvestor({ cashCents });
  const { api, accountId } = investor;

  return {
    ...investor,
    placeOrder: (fields) => submitOrder(investor, fields),
    completeTrade: (fields) => submitFilledOrder(stack, investor, fields),
    requestOrder: (fields, headers) =>
      api.request('POST', '/orders', { body: buildOrder(investor, fields), headers }),
    getOrder: ({ id }) => api.get(`/orders/${id}`),
    getAccount: () => getAccount(investor),
    getHolding: (symbol = 'INTC') => api.get(`/accounts/${accountId}/holdings/${symbol}`),
    listItems: async (path) => (await api.get(path)).items,

    async cancelOrder({ id }) {
      await stack.sandbox.post('/sync');
      await api.delete(`/orders/${id}`);
      await stack.sandbox.post('/sync');
    },

    /** Resolves to [the order's status, available cents, held cents]. */
    async getOrderState({ id }) {
      const { status } = await api.get(`/orders/${id}`);
      const { cashAvailableCents, cashReservedCents } = await getAccount(investor);
      return [status, cashAvailableCents, cashReservedCents];
    },
  };
}

/** Starts a stack for the enclosing suite, and returns the steps that trading tests share. */
export function setUpTradingStack(options) {
  let stack;
  before(async () => {
    stack = await startTestStack({ ...STACK_OPTIONS, ...options });
  });
  after(() => stack.stop());

  const postControl = (path, body) => stack.sandbox.post(path, body);
  const getNowMs = () => stack.context.clock.now();

  /** The newest open set-aside event, or undefined. */
  function findSetAsideEvent({ userId }) {
    return stack.context.db.get(
      "SELECT * FROM set_aside_events WHERE status = 'open' AND userId IS ? ORDER BY id DESC",
      userId,
    );
  }

  return {
    postControl,
    findSetAsideEvent,
    getStack: () => stack,
    createTrader: (cashCents = 100_00) => createTrader(stack, cashCents),
    syncPartner: () => stack.sandbox.post('/sync'),
    fillOrder: ({ id }, fill) => postControl(`/orders/${id}/fill`, fill),
    setBehaviour: (behaviour) => postControl('/behaviour', behaviour),
    advanceMinutes: (minuteCount) =>
      postControl('/clock', { now: toIsoTime(getNowMs() + minuteCount * MINUTE_MS) }),

    /** Sends a fill of 1 at $30 that the partner's own books do not have. */
    sendFillEvent({ id: orderId }, fields) {
      const fill = {
        executionId: 'sent',
        quantity: '1',
        price: '30',
        executedAt: toIsoTime(getNowMs()),
      };
      return postControl('/events', { type: 'order.filled', orderId, ...fill, ...fields });
    },

    /** Runs `action`, and keeps the events that it causes from the server. */
    async dropEvents(action) {
      await postControl('/events/withhold');
      await action();
      await postControl('/events/release', { indexes: [] });
    },

    /** `decision` is 'book' or 'dismiss'. */
    async resolveEvent(trader, decision) {
      const { api } = await stack.createStaff();
      await api.post(`/ops/set-aside-events/${findSetAsideEvent(trader).id}/${decision}`);
      await stack.sandbox.post('/sync');
    },
  };
}
