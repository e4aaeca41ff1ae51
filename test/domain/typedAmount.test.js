import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatCents, formatQuantity } from '../../domain/formatNumber.js';
import { parseTypedAmount, parseTypedCents } from '../../domain/typedAmount.js';
import { assertProperty, centsArbitrary, quantityArbitrary } from '../support/arbitraries.js';

const parseQuantity = (text) => parseTypedAmount(text, { maxDecimals: 8 });

describe('parseTypedAmount', () => {
  for (const [text, value] of [
    ['$1,000.50', '1000.5'],
    [' 5 ', '5'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['5,50', '5.5'],
    ['1,000', '1000'],
    ['0,001', '0.001'],
    ['1,234,567', '1234567'],
    ['1.000,50', '1000.5'],
    ['1\u00a0000,50', '1000.5'],
    ['$ 007', '7'],
    ['5$', '5'],
  ]) {
    it(`reads "${text}" as ${value}`, () => assert.deepEqual(parseQuantity(text), { value }));
  }

  for (const [text, expectedError] of [
    ['', /Enter an amount/],
    ['-5', /sign/],
    ['+5', /sign/],
    ['1e3', /in full/],
    ['0.000000001', /at most 8 decimal/],
    ['.', /Enter a number/],
    ['0x10', /Enter a number/],
    ['Infinity', /Enter a number/],
    ['1.2.3', /commas and points/],
    ['1234,567', /commas and points/],
    ['9'.repeat(41), /too long/],
  ]) {
    it(`refuses "${text}"`, () => assert.match(parseQuantity(text).error, expectedError));
  }

  it('reads back any formatted quantity', () => {
    assertProperty(quantityArbitrary, (quantity) => {
      assert.equal(parseQuantity(formatQuantity(quantity)).value, quantity);
    });
  });
});

describe('parseTypedCents', () => {
  it('reads back any formatted amount', () => {
    assertProperty(centsArbitrary, (cents) => {
      assert.deepEqual(parseTypedCents(formatCents(cents)), { cents });
    });
  });

  it('refuses a fraction of a cent', () => {
    assert.match(parseTypedCents('5.001').error, /at most 2 decimal/);
  });

  it('refuses cents that are not a safe integer', () => {
    assert.match(parseTypedCents('90071992547409.92').error, /too large/);
  });
});
