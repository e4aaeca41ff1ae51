import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MARKET_ORDER, setUpTradingStack } from '../support/tradingStack.js';

describe('a limit buy of 2 at $30 on $100', () => {
  const steps = setUpTradingStack();
  const { advanceMinutes, createTrader, fillOrder, getStack, postControl, setBehaviour } = steps;
  const listPartnerOrders = ({ accountId }) => getStack().partner.listOrders({ accountId });

  it('books a fill once that arrives twice, and again after a restart', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder();
    const fill = { quantity: '1', price: '29', executionId: 'first' };
    await fillOrder(order, { ...fill, deliveries: 2 });
    await getStack().restartServer();
    await fillOrder(order, fill);
    assert.deepEqual(await trader.getOrderState(order), ['partially_filled', 41_00, 30_00]);
    assert.equal((await trader.getHolding()).quantity, '1');
    assert.equal((await trader.listItems('/notices')).length, 1);
  });

  it('books a fill whose execution id another order has used', async () => {
    const trader = await createTrader();
    const fill = { price: '20', executionId: 'shared' };
    await fillOrder(await trader.placeOrder(), fill);
    const order = await trader.placeOrder();
    await fillOrder(order, fill);
    assert.deepEqual(await trader.getOrderState(order), ['filled', 20_00, 0]);
  });

  it('keeps its hold while a cancel is pending, and can still fill', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder();
    await setBehaviour({ holdCancels: true });
    await trader.cancelOrder(order);
    assert.deepEqual(await trader.getOrderState(order), ['submitted', 40_00, 60_00]);
    await fillOrder(order, { price: '30' });
    await setBehaviour({ holdCancels: false });
    assert.deepEqual(await trader.getOrderState(order), ['filled', 40_00, 0]);
  });

  it('fills before the partner acknowledges it', async () => {
    const trader = await createTrader();
    await setBehaviour({ commandReply: 'drop' });
    const order = await trader.placeOrder();
    await fillOrder(order, { price: '29' });
    await setBehaviour({ commandReply: 'normal' });
    assert.deepEqual(await trader.getOrderState(order), ['filled', 42_00, 0]);
  });

  it('keeps its hold when "cancelled, 1 filled" arrives before that fill', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder();
    const fill = { quantity: '1', price: '29', executionId: 'late' };
    await fillOrder(order, { ...fill, deliveries: 0 });
    await trader.cancelOrder(order);
    assert.deepEqual(await trader.getOrderState(order), ['submitted', 40_00, 60_00]);
    await fillOrder(order, fill);
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 71_00, 0]);
  });

  it('asks again for a fill and a closure that were lost', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder();
    await fillOrder(order, { quantity: '1', price: '29', deliveries: 0 });
    await steps.dropEvents(() => trader.cancelOrder(order));
    await advanceMinutes(5);
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 71_00, 0]);
  });

  it('is placed once when the reply is lost and the user retries', async () => {
    const trader = await createTrader();
    const headers = { 'Idempotency-Key': 'retried' };
    await postControl('/faults', { path: '/orders', dropReply: true });
    await assert.rejects(trader.requestOrder({}, headers));
    const { body: order } = await trader.requestOrder({}, headers);
    assert.deepEqual(await trader.getOrderState(order), ['submitted', 40_00, 60_00]);
  });

  for (const [description, behaviour] of [
    ['is down', { partnerDown: true }],
    ['accepts it and never replies', { commandReply: 'drop' }],
  ]) {
    it(`keeps its hold and arrives once when the partner ${description}`, async () => {
      const trader = await createTrader();
      await setBehaviour(behaviour);
      const order = await trader.placeOrder();
      await advanceMinutes(30);
      await setBehaviour({ partnerDown: false, commandReply: 'normal' });
      assert.deepEqual(await trader.getOrderState(order), ['submitted', 40_00, 60_00]);
      assert.equal(listPartnerOrders(trader).length, 1);
    });
  }

  it('is never sent if it is cancelled while the partner is down', async () => {
    const trader = await createTrader();
    await setBehaviour({ partnerDown: true });
    const order = await trader.placeOrder();
    await trader.cancelOrder(order);
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 100_00, 0]);
    await setBehaviour({ partnerDown: false });
    assert.deepEqual(listPartnerOrders(trader), []);
  });

  it('as a market order, is never sent after a 10-minute outage', async () => {
    const trader = await createTrader();
    await postControl('/quotes', { symbol: 'INTC', price: '30' });
    await setBehaviour({ partnerDown: true });
    const order = await trader.placeOrder(MARKET_ORDER);
    await advanceMinutes(10);
    await setBehaviour({ partnerDown: false });
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 100_00, 0]);
    assert.deepEqual(listPartnerOrders(trader), []);
  });
});
