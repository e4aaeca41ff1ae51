import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTradingStack } from '../support/tradingStack.js';

const CASH_EXAMPLES = [
  {
    description: 'a partial fill under the limit, then a cancel',
    cashCents: 100_00,
    order: { quantity: '2', limitPrice: '30' },
    steps: [
      // Step, order status, available cents, held cents, quantity held
      ['place', 'submitted', 40_00, 60_00, '0'],
      [{ quantity: '1', price: '29' }, 'partially_filled', 41_00, 30_00, '1'],
      ['cancel', 'cancelled', 71_00, 0, '1'],
    ],
  },
  {
    description: 'half fills that each cost half a cent',
    cashCents: 10_01,
    order: { quantity: '1', limitPrice: '10.01' },
    steps: [
      [{ quantity: '0.5', price: '10.01' }, 'partially_filled', 0, 5_00, '0.5'],
      [{ quantity: '0.5', price: '10.01' }, 'filled', 0, 0, '1'],
    ],
  },
  {
    description: '$25 at $2,259.59',
    cashCents: 100_00,
    order: { quantity: null, amountCents: 25_00, limitPrice: '2259.59' },
    steps: [
      ['place', 'submitted', 75_00, 25_00, '0'],
      [{ price: '2259.59' }, 'filled', 75_00, 0, '0.01106395'],
    ],
  },
];

describe('cash', () => {
  const { createTrader, fillOrder, getStack, postControl, syncPartner } = setUpTradingStack();

  for (const { description, cashCents, order: fields, steps } of CASH_EXAMPLES) {
    it(`is right after ${description}`, async () => {
      const trader = await createTrader(cashCents);
      const order = await trader.placeOrder(fields);
      for (const [step, ...expected] of steps) {
        if (step === 'cancel') await trader.cancelOrder(order);
        if (step.price) await fillOrder(order, step);
        const { quantity } = await trader.getHolding();
        assert.deepEqual([...(await trader.getOrderState(order)), quantity], expected);
      }
    });
  }

  it('pays $10.49 for 100 fills of 0.01 at $10.49', async () => {
    const trader = await createTrader(10_49);
    const order = await trader.placeOrder({ quantity: '1', limitPrice: '10.49' });
    await syncPartner();
    for (let count = 0; count < 100; count += 1) {
      getStack().partner.fillOrder({ orderId: order.id, quantity: '0.01', price: '10.49' });
    }
    await syncPartner();
    assert.deepEqual(await trader.getOrderState(order), ['filled', 0, 0]);
  });

  it('gets $4.05 back from selling all of a sub-cent token, and leaves no dust', async () => {
    const trader = await createTrader(5_00);
    const symbol = 'SHIB-USD';
    await trader.completeTrade({
      symbol,
      quantity: null,
      amountCents: 5_00,
      limitPrice: '0.00001234',
    });
    await trader.completeTrade({
      symbol,
      side: 'sell',
      quantity: '405186.38573743',
      limitPrice: '0.00001',
    });
    assert.equal((await trader.getAccount()).withdrawableCents, 4_05);
    assert.deepEqual(await trader.listItems(`/accounts/${trader.accountId}/holdings`), []);
  });

  it('covers exactly 3 of 50 simultaneous $30 buys on $100', async () => {
    const trader = await createTrader();
    const replies = await Promise.all(
      Array.from({ length: 50 }, () => trader.requestOrder({ quantity: '1' })),
    );
    assert.equal(replies.filter(({ status }) => status === 422).length, 47);
    assert.equal((await trader.listItems('/orders')).length, 3);
    assert.equal((await trader.getAccount()).cashAvailableCents, 10_00);
  });

  it('lists the hold and the withdrawal that explain what is not available', async () => {
    const trader = await createTrader();
    const { api, accountId } = trader;
    await trader.placeOrder();
    await api.post('/transfers', { accountId, direction: 'withdrawal', amountCents: 15_00 });
    const { account, holds, pendingTransfers } = await api.get(`/accounts/${accountId}/cash`);
    assert.deepEqual(
      [holds[0].reservedCents, pendingTransfers[0].amountCents, account.cashAvailableCents],
      [60_00, 15_00, 25_00],
    );
  });

  it('carries a spent and returned deposit as debt, which a sale repays first', async () => {
    const trader = await createTrader();
    await trader.completeTrade();
    const openBuy = await trader.placeOrder({ quantity: '1' });
    const [deposit] = await trader.listItems('/transfers');
    await postControl(`/transfers/${deposit.id}/fail`);
    assert.deepEqual(await trader.getOrderState(openBuy), ['cancelled', 0, 0]);
    assert.equal((await trader.getAccount()).debtCents, 60_00);

    await trader.completeTrade({ side: 'sell', limitPrice: '35' });
    const { debtCents, cashAvailableCents } = await trader.getAccount();
    assert.deepEqual([debtCents, cashAvailableCents], [0, 10_00]);
  });
});

describe('$100 of stock sold on Friday 2027-01-15', () => {
  const { createTrader, postControl } = setUpTradingStack({ now: '2027-01-15T15:00:00Z' });

  async function createSeller() {
    const trader = await createTrader();
    await trader.completeTrade({ limitPrice: '50' });
    await trader.completeTrade({ side: 'sell', limitPrice: '50' });
    return trader;
  }

  it('can buy at once', async () => {
    const trader = await createSeller();
    assert.equal((await trader.requestOrder({ limitPrice: '50' })).status, 201);
  });

  it('can be withdrawn on the 19th', async () => {
    const { api, accountId } = await createSeller();
    const body = { accountId, direction: 'withdrawal', amountCents: 100_00 };
    for (const [now, expectedStatus] of [
      ['2027-01-18T23:59:59-05:00', 422],
      ['2027-01-19T00:00:00-05:00', 201],
    ]) {
      await postControl('/clock', { now });
      assert.equal((await api.request('POST', '/transfers', { body })).status, expectedStatus);
    }
  });
});
