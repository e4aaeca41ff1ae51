import { useSelector } from 'react-redux';
import { getValueCents } from '../../domain/decimal.js';
import { useGetHoldingsQuery } from '../store/api/accountsApi.js';
import { selectQuotesBySymbol } from '../store/quotesSlice.js';

/** The holdings query, with each `valueCents` in `currentData` at the live price. */
export function useValuedHoldings() {
  const query = useGetHoldingsQuery();
  const quotesBySymbol = useSelector(selectQuotesBySymbol);
  const currentData = query.currentData?.map((holding) => {
    const quote = quotesBySymbol[holding.symbol];
    if (!quote) return holding;
    return { ...holding, valueCents: getValueCents(holding.quantity, quote.price) };
  });
  return { ...query, currentData };
}
