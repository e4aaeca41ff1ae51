import { createSlice } from '@reduxjs/toolkit';

function isNewQuote(quote, storedQuote) {
  if (!storedQuote || quote.asOf > storedQuote.asOf) return true;
  const hasChanged =
    quote.price !== storedQuote.price || quote.previousClose !== storedQuote.previousClose;
  return quote.asOf === storedQuote.asOf && hasChanged;
}

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState: { bySymbol: {} },
  reducers: {
    // An unchanged quote keeps its identity, so its row does not render again.
    quotesReceived(state, { payload: quotes }) {
      for (const quote of quotes) {
        if (isNewQuote(quote, state.bySymbol[quote.symbol])) state.bySymbol[quote.symbol] = quote;
      }
    },
  },
  selectors: {
    selectQuotesBySymbol: (state) => state.bySymbol,
    selectQuote: (state, symbol) => state.bySymbol[symbol],
  },
});

export const { quotesReceived } = quotesSlice.actions;
export const { selectQuotesBySymbol, selectQuote } = quotesSlice.selectors;
