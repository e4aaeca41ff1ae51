import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { getValueCents } from '../../../domain/decimal.js';
import { sumBy } from '../../../domain/portfolio.js';
import { selectQuotesBySymbol } from '../../store/quotesSlice.js';

const selectTotalValueCents = createSelector(
  [selectQuotesBySymbol, (_state, dashboard) => dashboard],
  (quotes, { netCashCents, positions }) =>
    netCashCents +
    sumBy(positions, ({ symbol, quantity, valueCents }) =>
      quotes[symbol] ? getValueCents(quantity, quotes[symbol].price) : valueCents,
    ),
);

/** The total value at live prices. A tick that leaves it unchanged causes no render. */
export function useTotalValueCents(dashboard) {
  return useSelector((state) => selectTotalValueCents(state, dashboard));
}
