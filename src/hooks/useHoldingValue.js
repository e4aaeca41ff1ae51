import { getValueCents } from '../../domain/decimal.js';
import { useQuote } from './useQuote.js';

/** A holding's value and unrealized gain at the live price. */
export function useHoldingValue(holding) {
  const quote = useQuote(holding.symbol);
  const valueCents = quote ? getValueCents(holding.quantity, quote.price) : holding.valueCents;
  const gainCents = valueCents - holding.costBasisCents;
  const gainPct = holding.costBasisCents > 0 ? (100 * gainCents) / holding.costBasisCents : 0;
  return { valueCents, gainCents, gainPct };
}
