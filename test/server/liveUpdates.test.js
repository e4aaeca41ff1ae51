import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { io } from 'socket.io-client';
import { setUpTradingStack } from '../support/tradingStack.js';

describe('the socket', () => {
  const { advanceMinutes, createTrader, getStack } = setUpTradingStack();

  /** Resolves to a function that lists the payloads of the messages sent so far under a name. */
  async function recordMessages(testContext, { token, userId }) {
    const options = { path: '/api/socket', transports: ['websocket'], auth: { token } };
    const socket = io(getStack().baseUrl, { ...options, forceNew: true });
    testContext.after(() => socket.close());
    const messages = [];
    socket.onAny((name, payload) => messages.push({ name, payload }));
    await once(socket, 'connect');

    return async function listPayloads(messageName) {
      // Messages arrive in order, so every earlier one has arrived once this one has.
      getStack().context.sockets.sendToUser(userId, 'flush');
      await once(socket, 'flush');
      return messages.filter(({ name }) => name === messageName).map(({ payload }) => payload);
    };
  }

  it("carries an order and its cash to the order's owner only", async (testContext) => {
    const [owner, stranger] = [await createTrader(), await createTrader()];
    const listOwnerPayloads = await recordMessages(testContext, owner);
    const listStrangerPayloads = await recordMessages(testContext, stranger);
    await owner.completeTrade();
    assert.equal((await listOwnerPayloads('order')).at(-1).status, 'filled');
    assert.equal((await listOwnerPayloads('account')).at(-1).cashCents, 40_00);
    for (const messageName of ['order', 'account', 'notice']) {
      assert.deepEqual(await listStrangerPayloads(messageName), []);
    }
  });

  it('never shows the hold as released between a fill and its charge', async (testContext) => {
    const trader = await createTrader();
    const listPayloads = await recordMessages(testContext, trader);
    await trader.completeTrade();
    const amounts = (await listPayloads('account')).map((account) => account.cashAvailableCents);
    assert.deepEqual(new Set(amounts), new Set([40_00]));
  });

  it('announces the account when a sell holds shares, so that positions refetch', async (testContext) => {
    const trader = await createTrader();
    await trader.completeTrade();
    const listPayloads = await recordMessages(testContext, trader);
    await trader.placeOrder({ side: 'sell' });
    assert.equal((await listPayloads('account')).length, 1);
  });

  it('announces withdrawable cash when a sale settles', async (testContext) => {
    const trader = await createTrader();
    await trader.completeTrade();
    await trader.completeTrade({ side: 'sell' });
    const listPayloads = await recordMessages(testContext, trader);
    await advanceMinutes(24 * 60);
    assert.equal((await listPayloads('account')).at(-1).withdrawableCents, 100_00);
  });
});
