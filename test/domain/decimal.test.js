import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  Decimal,
  ceilToCents,
  floorQuantity,
  floorToCents,
  roundToCents,
  scalePriceForSplit,
} from '../../domain/decimal.js';

describe('converting dollars to cents', () => {
  for (const [dollars, down, nearest, up] of [
    ['10.01', 1001, 1001, 1001],
    ['1.005', 100, 101, 101],
    ['1.00499999999999999999', 100, 100, 101],
    ['0.00000000000000000001', 0, 0, 1],
    ['999999999.995', 99999999999, 100000000000, 100000000000],
  ]) {
    it(`rounds ${dollars} down, to nearest and up`, () => {
      const actual = [floorToCents(dollars), roundToCents(dollars), ceilToCents(dollars)];
      assert.deepEqual(actual, [down, nearest, up]);
    });
  }

  it('never returns negative zero', () => {
    assert.equal(roundToCents('-0.001'), 0);
  });
});

describe('a decimal', () => {
  it('prints without an exponent', () => {
    assert.equal(Decimal('1.2e-7').toString(), '0.00000012');
    assert.equal(Decimal('1e22').toString(), '10000000000000000000000');
  });

  it('rounds down to 8 places as a quantity', () => {
    assert.equal(floorQuantity('0.999999999').toString(), '0.99999999');
  });
});

describe('scalePriceForSplit', () => {
  for (const [price, ratio, expected] of [
    ['1190', '10', '119'],
    ['0.42', '0.01', '42'],
    ['20', '3', '6.666666666667'],
    ['0.000000000001', '10', '0.000000000001'],
  ]) {
    it(`turns ${price} into ${expected} at ratio ${ratio}`, () => {
      assert.equal(scalePriceForSplit(price, ratio), expected);
    });
  }
});
