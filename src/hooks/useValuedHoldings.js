import { useSelector } from 'react-redux';
import { useGetHoldingsQuery } from '../store/api/accountsApi.js';
import { selectQuotesBySymbol } from '../store/quotesSlice.js';
import { getLiveValueCents } from './useHoldingValue.js';

/** The holdings query, with each `valueCents` in `currentData` at the live price. */
export function useValuedHoldings() {
  const query = useGetHoldingsQuery();
  const quotesBySymbol = useSelector(selectQuotesBySymbol);
  const currentData = query.currentData?.map((holding) => ({
    ...holding,
    valueCents: getLiveValueCents(holding, quotesBySymbol[holding.symbol]),
  }));
  return { ...query, currentData };
}
