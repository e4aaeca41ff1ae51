import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { Decimal } from '../../domain/decimal.js';
import {
  addFill,
  getCashReceipt,
  getExecutedCents,
  getReservedCents,
  isFullyFilled,
  isOverfilled,
} from '../../domain/orderProgress.js';
import { getAffordableQuantity } from '../../domain/orderTerms.js';
import {
  assertProperty,
  centsArbitrary,
  priceArbitrary,
  quantityArbitrary,
} from '../support/arbitraries.js';

const EMPTY_BUY = {
  side: 'buy',
  quantity: null,
  amountCents: null,
  filledQty: '0',
  exactCost: '0',
};
const fillsArbitrary = fc.array(fc.record({ quantity: quantityArbitrary, price: priceArbitrary }), {
  minLength: 1,
});

const applyFill = (order, fill) => ({ ...order, ...addFill(order, fill) });
const createOrder = (terms, fills = []) => fills.reduce(applyFill, { ...EMPTY_BUY, ...terms });

describe('a buy by quantity', () => {
  it('charges $5.01 and holds $5.00 when half of 1 at $10.01 fills', () => {
    const fill = { quantity: '0.5', price: '10.01' };
    const order = createOrder({ quantity: '1', capPrice: '10.01' }, [fill]);
    assert.deepEqual([getExecutedCents(order), getReservedCents(order)], [5_01, 5_00]);
  });

  it('never needs more cash after a fill within its cap', () => {
    assertProperty(fillsArbitrary, (fills) => {
      const quantity = fills.reduce((total, fill) => total.plus(fill.quantity), Decimal(0));
      const [capPrice] = fills
        .map(({ price }) => price)
        .sort((first, second) => Decimal(second).cmp(first));
      const getNeededCents = (order) => getExecutedCents(order) + getReservedCents(order);
      let order = createOrder({ quantity, capPrice });
      for (const fill of fills) {
        assert.ok(getNeededCents(applyFill(order, fill)) <= getNeededCents(order));
        order = applyFill(order, fill);
      }
    });
  });
});

describe('a buy by dollars', () => {
  function createDollarBuy(amountCents, price, extraQuantity) {
    const quantity = Decimal(getAffordableQuantity(amountCents, price)).plus(extraQuantity);
    return createOrder({ amountCents }, [{ quantity, price }]);
  }

  for (const [description, extraQuantity, isFilled, isOverfill] of [
    ['is filled by the affordable quantity', '0', true, false],
    ['stays open 0.00000001 short of it', '-0.00000001', false, false],
    ['is overfilled 0.00000001 past it', '0.00000001', true, true],
  ]) {
    it(description, () => {
      assertProperty(centsArbitrary, priceArbitrary, (amountCents, price) => {
        const order = createDollarBuy(amountCents, price, extraQuantity);
        assert.deepEqual(
          [isFullyFilled(order, price), isOverfilled(order)],
          [isFilled, isOverfill],
        );
      });
    });
  }
});

describe('rounding', () => {
  for (const [side, sign] of [
    ['buy', 1],
    ['sell', -1],
  ]) {
    it(`costs a ${side} less than a cent, and never pays, whatever its fills`, () => {
      assertProperty(fillsArbitrary, (fills) => {
        const order = createOrder({ side }, fills);
        const exactCents = Decimal(order.exactCost).times(100);
        const lossCents = Decimal(getExecutedCents(order)).minus(exactCents).times(sign);
        assert.ok(lossCents.gte(0) && lossCents.lt(1));
      });
    });
  }
});

describe('the cash receipt', () => {
  it('returns the saving on a fill under the limit', () => {
    const order = { initialReservedCents: 60_00, executedCents: 29_00, reservedCents: 30_00 };
    assert.equal(getCashReceipt(order).returnedCents, 1_00);
  });

  it('shows the extra cost of a booked fill past the limit', () => {
    const order = { initialReservedCents: 60_00, executedCents: 62_00, reservedCents: 0 };
    assert.equal(getCashReceipt(order).extraCents, 2_00);
  });
});
