import { getValueCents } from '../../domain/decimal.js';
import { useQuote } from './useQuote.js';

/** While a split waits for an open order, `quantity` is still in the units from before it. */
export function getLiveValueCents({ quantityInQuoteUnits, valueCents }, quote) {
  return quote ? getValueCents(quantityInQuoteUnits, quote.price) : valueCents;
}

/** A holding's value and unrealized gain at the live price. */
export function useHoldingValue(holding) {
  const valueCents = getLiveValueCents(holding, useQuote(holding.symbol));
  const gainCents = valueCents - holding.costBasisCents;
  const gainPct = holding.costBasisCents > 0 ? (100 * gainCents) / holding.costBasisCents : 0;
  return { valueCents, gainCents, gainPct };
}
