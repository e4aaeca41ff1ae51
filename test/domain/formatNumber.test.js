import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  formatApproximatePrice,
  formatCents,
  formatPercent,
  formatPrice,
  formatPriceChange,
  formatQuantity,
  formatWholeDollars,
} from '../../domain/formatNumber.js';

const SIGNED = { signed: true };

describe('number formats', () => {
  for (const [formatNumber, parameters, expected] of [
    [formatPrice, ['0.00001234'], '$0.00001234'],
    [formatPrice, ['0.00000012'], '$0.00000012'],
    [formatPrice, ['1234567.5'], '$1,234,567.50'],
    [formatCents, [-5], '−$0.05'],
    [formatCents, [1_000_00, SIGNED], '+$1,000.00'],
    [formatCents, [0, SIGNED], '$0.00'],
    [formatQuantity, ['405186.38573743'], '405,186.38573743'],
    [formatQuantity, ['0.00000001'], '0.00000001'],
    [formatApproximatePrice, ['29.666666666667'], '$29.67'],
    [formatApproximatePrice, ['0.000012345678'], '$0.00001235'],
    [formatPriceChange, ['-0.000000126', '0.00001234'], '−$0.00000013'],
    [formatWholeDollars, [584_725_50], '$584,726'],
    [formatPercent, [0.425, SIGNED], '+0.43%'],
    [formatPercent, [-0.001, SIGNED], '0.00%'],
  ]) {
    it(`${formatNumber.name} writes ${parameters[0]} as ${expected}`, () => {
      assert.equal(formatNumber(...parameters), expected);
    });
  }
});
