import { createHash } from 'node:crypto';

/**
 * Splits symbols in two by hash, so that nobody picks the halves. Weights and settings come from
 * the tuning half alone, and the other half is held out for reporting.
 */
export function isTuningSymbol(symbol) {
  return createHash('sha256').update(symbol).digest()[0] % 2 === 0;
}
