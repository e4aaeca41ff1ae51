import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTradingStack } from '../support/tradingStack.js';

describe('partner events that cannot be right', () => {
  const steps = setUpTradingStack();
  const { advanceMinutes, createTrader, dropEvents, fillOrder, postControl } = steps;
  const { findSetAsideEvent, resolveEvent, sendFillEvent } = steps;

  /** A limit buy of 2 at $30 on $100. */
  async function createOpenOrder() {
    const trader = await createTrader();
    return { trader, order: await trader.placeOrder() };
  }

  function sendClosure({ id: orderId }, outcome, filledQuantity) {
    return postControl('/events', { type: 'order.closed', orderId, outcome, filledQuantity });
  }

  for (const [description, fill, decision, expectedState] of [
    ['a fill past the limit', { price: '31' }, 'book', ['filled', 38_00, 0]],
    ['a fill past the limit', { price: '31' }, 'dismiss', ['cancelled', 100_00, 0]],
    ['an overfill', { quantity: '3', price: '30' }, 'book', ['filled', 10_00, 0]],
    ['an overfill', { quantity: '3', price: '30' }, 'dismiss', ['cancelled', 100_00, 0]],
  ]) {
    it(`${description} keeps the hold until staff ${decision} it`, async () => {
      const { trader, order } = await createOpenOrder();
      await fillOrder(order, { ...fill, deliveries: 2 });
      assert.deepEqual(await trader.getOrderState(order), ['submitted', 40_00, 60_00]);
      await resolveEvent(trader, decision);
      assert.deepEqual(await trader.getOrderState(order), expectedState);
    });
  }

  it('a fill booked on a filled order becomes debt as far as cash is short', async () => {
    const trader = await createTrader();
    await fillOrder(await trader.completeTrade(), { quantity: '2', price: '30' });
    await resolveEvent(trader, 'book');
    assert.equal((await trader.getAccount()).debtCents, 20_00);
  });

  it('a sale of more than is held cannot be booked', async () => {
    const trader = await createTrader();
    await trader.completeTrade();
    await fillOrder(await trader.placeOrder({ side: 'sell' }), { quantity: '3', price: '30' });
    await assert.rejects(resolveEvent(trader, 'book'), /not_bookable/);
  });

  it('a fill of an unknown order holds up no later event', async () => {
    const { trader, order } = await createOpenOrder();
    await sendFillEvent({ id: 'unknown' });
    await fillOrder(order, { price: '30' });
    assert.equal(findSetAsideEvent({ userId: null }).reasonCode, 'unknown_order');
    assert.deepEqual(await trader.getOrderState(order), ['filled', 40_00, 0]);
  });

  for (const [description, fields] of [
    ['an overfill', { quantity: '5' }],
    ['a malformed fill', { quantity: 'five' }],
  ]) {
    it(`dismissing ${description} does not lose a real fill that is late`, async () => {
      const { trader, order } = await createOpenOrder();
      await sendFillEvent(order, fields);
      await fillOrder(order, { quantity: '1', price: '29', deliveries: 0 });
      await trader.cancelOrder(order);
      await resolveEvent(trader, 'dismiss');
      assert.deepEqual(await trader.getOrderState(order), ['cancelled', 71_00, 0]);
    });
  }

  it('a malformed fill dismissed before the closure lets the replay close the order', async () => {
    const { trader, order } = await createOpenOrder();
    await sendFillEvent(order, { price: 'n/a' });
    await resolveEvent(trader, 'dismiss');
    await sendClosure(order, 'filled', '2');
    await sendFillEvent(order, { price: 'n/a' });
    await sendClosure(order, 'filled', '2');
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 100_00, 0]);
  });

  it('dismissing a malformed closure fetches the real one', async () => {
    const { trader, order } = await createOpenOrder();
    await dropEvents(() => postControl(`/orders/${order.id}/reject`));
    await sendClosure(order, 'n/a', '0');
    await resolveEvent(trader, 'dismiss');
    assert.deepEqual(await trader.getOrderState(order), ['rejected', 100_00, 0]);
  });

  it('an order whose cancel is never answered goes to staff, who can close it', async () => {
    const { trader, order } = await createOpenOrder();
    await dropEvents(async () => {
      await trader.cancelOrder(order);
      for (let count = 0; count < 4; count += 1) await advanceMinutes(5);
      await resolveEvent(trader, 'book');
    });
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 100_00, 0]);
  });

  it('a sale whose cents are not a safe integer is set aside', async () => {
    const trader = await createTrader();
    await trader.completeTrade();
    await sendFillEvent(await trader.placeOrder({ side: 'sell' }), { price: '90071992547409.93' });
    assert.equal(findSetAsideEvent(trader).reasonCode, 'malformed');
  });

  for (const executedAt of ['1999-01-04T15:00:00Z', '2999-01-04T15:00:00Z']) {
    it(`a sale stamped ${executedAt} settles on the usual day`, async () => {
      const trader = await createTrader();
      await trader.completeTrade();
      const order = await trader.placeOrder({ side: 'sell' });
      await sendFillEvent(order, { executedAt });
      assert.equal((await trader.getOrder(order)).fills[0].settlesOn, '2027-01-08');
    });
  }

  for (const [decisions, expectedCashCents] of [
    [['dismiss', 'book'], 60_00],
    [['dismiss', 'dismiss', 'book'], 100_00],
  ]) {
    it(`a withdrawal with a malformed outcome ends after ${decisions.join(', ')}`, async () => {
      const trader = await createTrader();
      const { api, accountId } = trader;
      const { id } = await api.post('/transfers', {
        accountId,
        direction: 'withdrawal',
        amountCents: 40_00,
      });
      await postControl('/events', { type: 'transfer.ended', transferId: id, outcome: 'n/a' });
      for (const decision of decisions) await resolveEvent(trader, decision);
      const { cashCents, pendingWithdrawalCents } = await trader.getAccount();
      assert.deepEqual([cashCents, pendingWithdrawalCents], [expectedCashCents, 0]);
    });
  }
});
