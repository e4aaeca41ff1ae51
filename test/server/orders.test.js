import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MARKET_ORDER, setUpTradingStack } from '../support/tradingStack.js';

describe('orders', () => {
  const { createTrader, postControl } = setUpTradingStack();

  for (const [description, fields, status, code] of [
    ['both dollars and a quantity', { amountCents: 60_00 }, 400, 'invalid_request'],
    ['a quantity as a number', { quantity: 2 }, 400, 'invalid_request'],
    ['a quantity of 9 places', { quantity: '1.000000001' }, 400, 'invalid_request'],
    ['two limit prices that differ', { limitPriceCents: 29_99 }, 400, 'invalid_request'],
    ['an unknown symbol', { symbol: 'NOPE' }, 404, 'not_found'],
    ['a price off the tick', { limitPrice: '30.005' }, 422, 'invalid_tick'],
    ['part of a whole share', { symbol: 'BRK.A', quantity: '0.5' }, 422, 'whole_shares_only'],
    ['a cost that overflows', { quantity: '999999999999999999' }, 422, 'above_maximum'],
  ]) {
    it(`with ${description} are refused and hold nothing`, async () => {
      const trader = await createTrader();
      const reply = await trader.requestOrder(fields);
      assert.deepEqual([reply.status, reply.body.error.code], [status, code]);
      assert.equal((await trader.getAccount()).cashAvailableCents, 100_00);
    });
  }

  it('at market hold the collar, and return what the fill does not use', async () => {
    const trader = await createTrader();
    await postControl('/quotes', { symbol: 'INTC', price: '30' });
    const order = await trader.placeOrder({ ...MARKET_ORDER, quantity: '3' });
    assert.deepEqual(await trader.getOrderState(order), ['submitted', 5_50, 94_50]);
    await postControl(`/orders/${order.id}/fill`, { price: '30.10' });
    assert.deepEqual(await trader.getOrderState(order), ['filled', 9_70, 0]);
  });

  it('to sell hold their shares', async () => {
    const trader = await createTrader();
    await trader.completeTrade({ quantity: '10', limitPrice: '10' });
    await trader.placeOrder({ side: 'sell', quantity: '6' });
    const { body } = await trader.requestOrder({ side: 'sell', quantity: '5' });
    assert.equal(body.error.message, 'Exceeds holdings');
  });

  it('realize gains first in, first out', async () => {
    const trader = await createTrader();
    await trader.completeTrade({ quantity: '1', limitPrice: '10' });
    await trader.completeTrade({ quantity: '1', limitPrice: '20' });
    await trader.completeTrade({ side: 'sell', quantity: '1', limitPrice: '25' });
    const { realizedGainCents, costBasisCents } = await trader.getHolding();
    assert.deepEqual([realizedGainCents, costBasisCents], [15_00, 20_00]);
  });

  it('that are rejected release the hold and say why', async () => {
    const trader = await createTrader();
    const order = await trader.placeOrder();
    await postControl(`/orders/${order.id}/reject`, { reason: 'Trading is halted' });
    const [notice] = await trader.listItems('/notices');
    assert.deepEqual(await trader.getOrderState(order), ['rejected', 100_00, 0]);
    assert.equal(notice.body, 'Trading is halted. We released the $60.00 it held.');
  });

  it('release a hold once when cancelled twice', async () => {
    const trader = await createTrader(200_00);
    const [order] = [await trader.placeOrder(), await trader.placeOrder()];
    await trader.cancelOrder(order);
    await trader.cancelOrder(order);
    assert.deepEqual(await trader.getOrderState(order), ['cancelled', 140_00, 60_00]);
  });

  it('cannot be cancelled once filled', async () => {
    const trader = await createTrader();
    const { id } = await trader.completeTrade();
    assert.equal((await trader.api.request('DELETE', `/orders/${id}`)).status, 409);
  });

  it('keep BTC the coin apart from BTC the ETF', async () => {
    const trader = await createTrader();
    await trader.completeTrade({ symbol: 'BTC', quantity: '1', limitPrice: '40' });
    await trader.completeTrade({ symbol: 'BTC-USD', quantity: '0.0005', limitPrice: '90000' });
    const titles = (await trader.listItems('/notices')).map(({ title }) => title);
    assert.deepEqual(titles, [
      'Bought 0.0005 BTC (Coin) at $90,000.00',
      'Bought 1 BTC (ETF) at $40.00',
    ]);
    assert.equal((await trader.getHolding('BTC')).quantity, '1');
    assert.equal((await trader.getHolding('BTC-USD')).quantity, '0.0005');
  });

  describe('under one idempotency key', () => {
    const headers = { 'Idempotency-Key': 'one-key' };

    it('are one order when sent simultaneously', async () => {
      const trader = await createTrader(1_000_00);
      const replies = await Promise.all([1, 2, 3].map(() => trader.requestOrder({}, headers)));
      assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
      assert.equal((await trader.getAccount()).cashReservedCents, 60_00);
    });

    it('conflict when their bodies differ', async () => {
      const trader = await createTrader();
      await trader.requestOrder({}, headers);
      assert.equal((await trader.requestOrder({ quantity: '1' }, headers)).status, 409);
    });

    it('are separate for separate users', async () => {
      await (await createTrader()).requestOrder({}, headers);
      const trader = await createTrader();
      assert.equal((await trader.requestOrder({}, headers)).body.accountId, trader.accountId);
    });
  });

  it('need an idempotency key', async () => {
    const trader = await createTrader();
    assert.equal((await trader.requestOrder({}, { 'Idempotency-Key': null })).status, 400);
  });

  it("and another user's other records are 404", async () => {
    const [owner, stranger] = [await createTrader(), await createTrader()];
    const { body: order } = await owner.requestOrder({}, { 'Idempotency-Key': 'owner-key' });
    const { accountId } = owner;
    const transfer = { accountId, direction: 'withdrawal', amountCents: 5_00 };
    assert.equal((await stranger.requestOrder({ accountId })).status, 404);
    for (const [method, path, body] of [
      ['GET', `/orders/${order.id}`],
      ['DELETE', `/orders/${order.id}`],
      ['GET', '/order-submissions/owner-key'],
      ['GET', `/accounts/${accountId}/cash`],
      ['GET', `/accounts/${accountId}/ledger`],
      ['GET', `/accounts/${accountId}/holdings`],
      ['GET', `/accounts/${accountId}/holdings/INTC`],
      ['GET', `/accounts/${accountId}/holdings/INTC/lots`],
      ['GET', `/activity.csv?accountId=${accountId}`],
      ['POST', '/transfers', transfer],
    ]) {
      assert.equal((await stranger.api.request(method, path, { body })).status, 404, path);
    }
  });
});

describe('expiry', () => {
  const { createTrader, postControl } = setUpTradingStack();
  const setClock = (time) => postControl('/clock', { now: `2027-${time}:00-05:00` });

  for (const [description, fields, placedAt, lastOpenAt, expiredAt] of [
    ['a market order', MARKET_ORDER, '01-07T10:00', '01-07T10:01', '01-07T10:02'],
    ['a day order', { timeInForce: 'day' }, '01-07T11:00', '01-07T15:59', '01-07T16:00'],
    [
      'a Friday night day order',
      { timeInForce: 'day' },
      '01-08T20:00',
      '01-11T15:59',
      '01-11T16:00',
    ],
    ['a good-until-cancelled order', {}, '01-12T10:00', '04-12T09:59', '04-12T10:00'],
  ]) {
    it(`cancels ${description} of ${placedAt} at ${expiredAt}`, async () => {
      await setClock(placedAt);
      await postControl('/quotes', { symbol: 'INTC', price: '30' });
      const trader = await createTrader();
      const order = await trader.placeOrder(fields);
      await setClock(lastOpenAt);
      assert.equal((await trader.getOrder(order)).status, 'submitted');
      await setClock(expiredAt);
      assert.deepEqual(await trader.getOrderState(order), ['cancelled', 100_00, 0]);
      assert.equal((await trader.getOrder(order)).closeReason, 'expired');
    });
  }
});
