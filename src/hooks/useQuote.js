import { useSelector } from 'react-redux';
import { selectQuote } from '../store/quotesSlice.js';

/** The live quote of one symbol, or undefined. Other symbols' ticks cause no render. */
export function useQuote(symbol) {
  return useSelector((state) => selectQuote(state, symbol));
}
