import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { Decimal, floorQuantity } from '../../domain/decimal.js';
import { consumeLots, splitLots } from '../../domain/lots.js';
import { assertProperty, centsArbitrary, quantityArbitrary } from '../support/arbitraries.js';

const createLot = (quantity, costCents) => ({ quantity, costCents });
const sumQuantities = (lots) => lots.reduce((total, lot) => total.plus(lot.quantity), Decimal(0));
const sumCosts = (lots) => lots.reduce((total, lot) => total + lot.costCents, 0);
const lotsArbitrary = fc.array(
  fc.record({ quantity: quantityArbitrary, costCents: centsArbitrary }),
);
const ratioArbitrary = fc.constantFrom('10', '1.5', '0.333333333333', '0.01');

describe('consumeLots', () => {
  it('takes the oldest lot first', () => {
    assert.deepEqual(consumeLots([createLot('1', 10_00), createLot('1', 20_00)], '1.5'), {
      basisCents: 20_00,
      changedLots: [createLot('0', 0), createLot('0.5', 10_00)],
    });
  });

  it('loses no cent when a lot is sold in thirds', () => {
    const first = consumeLots([createLot('3', 10_00)], '1');
    const second = consumeLots(first.changedLots, '1');
    const third = consumeLots(second.changedLots, '1');
    assert.deepEqual([first.basisCents, second.basisCents, third.basisCents], [3_33, 3_34, 3_33]);
  });

  it('throws when the lots are too small', () => {
    assert.throws(() => consumeLots([createLot('1', 10_00)], '1.00000001'), RangeError);
  });
});

describe('splitLots', () => {
  it('gives lots that add up to the rounded-down position', () => {
    assertProperty(lotsArbitrary, ratioArbitrary, (lots, ratio) => {
      const expected = floorQuantity(sumQuantities(lots).times(ratio));
      assert.ok(sumQuantities(splitLots(lots, ratio)).eq(expected));
    });
  });

  it('keeps the whole basis in the lots that survive', () => {
    assertProperty(lotsArbitrary, ratioArbitrary, (lots, ratio) => {
      const survivingLots = splitLots(lots, ratio).filter(({ quantity }) => quantity !== '0');
      fc.pre(survivingLots.length > 0);
      assert.equal(sumCosts(survivingLots), sumCosts(lots));
    });
  });
});
