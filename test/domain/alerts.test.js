import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { alertFormSchema } from '../../domain/alerts.js';
import { Decimal } from '../../domain/decimal.js';
import { encodeThresholdKey } from '../../server/alerts/thresholdKey.js';

const parseForm = (kind, threshold) => alertFormSchema.safeParse({ symbol: 'KO', kind, threshold });

test('a threshold is read as it was typed', () => {
  assert.equal(parseForm('price_above', ' $1,000.50').data.threshold, '1000.5');
  assert.equal(parseForm('price_below', '.00001234').data.threshold, '0.00001234');
  assert.equal(parseForm('day_move_pct', '2,5 %').data.threshold, '2.5');
});

test('a bad threshold gets a message that names the cause', () => {
  const getMessage = (kind, threshold) => parseForm(kind, threshold).error.issues[0].message;
  assert.equal(getMessage('price_above', ''), 'Enter an amount');
  assert.equal(getMessage('price_above', '0'), 'Price must be more than 0');
  assert.equal(getMessage('day_move_pct', '-5'), 'Leave out the plus or minus sign');
});

test('a signal alert takes no threshold', () => {
  assert.deepEqual(parseForm('signal_change', 'abc').data, { symbol: 'KO', kind: 'signal_change' });
});

test('threshold keys sort exactly as their values do', () => {
  const decimals = fc
    .tuple(fc.oneof(fc.bigInt(0n, 120n), fc.bigInt(0n, 10n ** 30n)), fc.nat(12))
    .map(([digits, scale]) => Decimal(`${digits}e-${scale}`));
  const property = fc.property(decimals, decimals, (first, second) => {
    assert.equal(encodeThresholdKey(first) < encodeThresholdKey(second), first.lt(second));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
