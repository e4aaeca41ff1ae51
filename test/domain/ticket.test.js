import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  evaluateTicket,
  getRemainderValues,
  getSizeForPercent,
  stepLimitPrice,
} from '../../domain/ticket.js';
import { assertProperty, centsArbitrary, priceArbitrary } from '../support/arbitraries.js';
import { STOCK, TOKEN, WHOLE_SHARE_STOCK, createMarket } from '../support/orderFixtures.js';

const LIMIT_BUY = {
  accountId: 'a',
  side: 'buy',
  type: 'limit',
  limitPrice: '$30.00',
  sizeUnit: 'units',
  size: '2',
  timeInForce: 'gtc',
};

const evaluateChanges = (changes) => evaluateTicket({ ...LIMIT_BUY, ...changes }, createMarket());

describe('evaluateTicket', () => {
  it('turns typed text into an exact request', () => {
    const { request } = evaluateChanges({ size: ' 1,50 ', limitPrice: '$29.9' });
    assert.deepEqual([request.quantity, request.limitPrice], ['1.5', '29.9']);
  });

  it('ignores the limit field for a market order', () => {
    assert.equal(evaluateChanges({ type: 'market', limitPrice: 'abc' }).request.limitPrice, null);
  });

  it('shows no error for a field that is still empty', () => {
    const { request, fieldErrors } = evaluateChanges({ size: '' });
    assert.deepEqual([request, fieldErrors.size], [null, undefined]);
  });

  for (const [changes, field, expectedError] of [
    [{ size: '-2' }, 'size', /sign/],
    [{ size: '9'.repeat(19) }, 'size', /too large/],
    [{ sizeUnit: 'dollars', size: '4.99' }, 'size', /Minimum is \$5/],
    [{ side: 'sell', size: '11' }, 'size', /Exceeds holdings/],
    [{ limitPrice: '0' }, 'limitPrice', /more than 0/],
    [{ limitPrice: '30.001' }, 'limitPrice', /steps of \$0.01/],
  ]) {
    it(`puts the error for ${JSON.stringify(changes)} beside ${field}`, () => {
      assert.match(evaluateChanges(changes).fieldErrors[field], expectedError);
    });
  }
});

describe('stepLimitPrice', () => {
  for (const [text, direction, asset, expected] of [
    ['$1.00', -1, STOCK, '$0.9999'],
    ['0.9999', 1, STOCK, '$1.00'],
    ['30.005', -1, STOCK, '$30.00'],
    ['0.00001234', 1, TOKEN, '$0.00001235'],
    ['0.00000001', -1, TOKEN, '$0.00000001'],
  ]) {
    it(`moves ${text} by ${direction} tick to ${expected}`, () => {
      assert.equal(stepLimitPrice(text, direction, { asset }), expected);
    });
  }
});

describe('getSizeForPercent', () => {
  it('never exceeds available cash at 100% of a market buy', () => {
    const values = { ...LIMIT_BUY, type: 'market' };
    assertProperty(centsArbitrary, priceArbitrary, (cashAvailableCents, price) => {
      const market = createMarket({ cashAvailableCents, price });
      const size = getSizeForPercent(values, 100, market);
      const { terms } = evaluateTicket({ ...values, ...size }, market);
      assert.ok(terms.reservedCents <= cashAvailableCents);
    });
  });

  it('sells the exact quantity at 100%, even from the dollars field', () => {
    const values = { ...LIMIT_BUY, side: 'sell', sizeUnit: 'dollars' };
    const size = getSizeForPercent(values, 100, createMarket({ sellableQuantity: '0.33333333' }));
    assert.deepEqual(size, { sizeUnit: 'units', size: '0.33333333' });
  });

  it('rounds down to whole shares', () => {
    const market = createMarket({ asset: WHOLE_SHARE_STOCK });
    assert.equal(getSizeForPercent(LIMIT_BUY, 50, market).size, '1');
  });
});

describe('getRemainderValues', () => {
  it('leaves the unfilled quantity', () => {
    const order = { limitPrice: '30', quantity: '2', filledQty: '0.5' };
    assert.equal(getRemainderValues(order).size, '1.5');
  });

  it('leaves the unspent dollars', () => {
    const order = { limitPrice: '30', quantity: null, amountCents: 50_00, executedCents: 29_00 };
    assert.equal(getRemainderValues(order).size, '$21.00');
  });
});
