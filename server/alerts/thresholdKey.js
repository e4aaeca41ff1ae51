import { Decimal } from '../../domain/decimal.js';

/**
 * Encodes a non-negative decimal so that text order is exact numeric order, which lets an index
 * compare prices without floats. The prefix is the count of integer digits: 9.5 gives "01:9.5".
 */
export function encodeThresholdKey(value) {
  const digits = Decimal(value).toString();
  const [integerPart] = digits.split('.');
  return `${String(integerPart.length).padStart(2, '0')}:${digits}`;
}
