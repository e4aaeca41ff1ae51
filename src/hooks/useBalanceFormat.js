import { useSelector } from 'react-redux';
import { formatCents } from '../../domain/formatNumber.js';
import { selectAreBalancesHidden } from '../store/preferencesSlice.js';

const MASK = '••••';
const VISIBLE_FORMAT = { formatBalance: formatCents, maskText: (text) => text };
const HIDDEN_FORMAT = { formatBalance: () => MASK, maskText: () => MASK };

/** Formatters for the user's balances and quantities, which obey "hide balances". */
export function useBalanceFormat() {
  return useSelector(selectAreBalancesHidden) ? HIDDEN_FORMAT : VISIBLE_FORMAT;
}
