import { useSelector } from 'react-redux';
import { formatCents } from '../../domain/formatNumber.js';
import { selectAreBalancesHidden } from '../store/preferencesSlice.js';

const MASK = '••••';

/** A gain or loss keeps its sign, so that colour is not its only signal. */
function maskBalance(cents, { signed = false } = {}) {
  return signed ? formatCents(cents, { signed }).replace(/\$.*/, MASK) : MASK;
}

const VISIBLE_FORMAT = { formatBalance: formatCents, maskText: (text) => text };
const HIDDEN_FORMAT = { formatBalance: maskBalance, maskText: () => MASK };

/** Formatters for the user's balances and quantities, which obey "hide balances". */
export function useBalanceFormat() {
  return useSelector(selectAreBalancesHidden) ? HIDDEN_FORMAT : VISIBLE_FORMAT;
}
