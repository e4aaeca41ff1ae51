import fc from 'fast-check';
import { Decimal } from '../../domain/decimal.js';

function createDecimalArbitrary(maxValue, decimalCount) {
  return fc
    .bigInt({ min: 1n, max: maxValue * 10n ** BigInt(decimalCount) })
    .map((digits) => Decimal(`${digits}e-${decimalCount}`).toString());
}

export const quantityArbitrary = createDecimalArbitrary(1000n, 8);
export const priceArbitrary = createDecimalArbitrary(100_000n, 12);
export const centsArbitrary = fc.integer({ min: 5_00, max: 1_000_000_00 });

/** Takes the arguments of fc.property, and checks the property with a fixed seed. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 300 });
}
