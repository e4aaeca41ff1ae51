import { useAccounts } from '../../hooks/useAccounts.js';
import { useQuote } from '../../hooks/useQuote.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { useGetHoldingsQuery } from '../../store/api/accountsApi.js';

/** The live inputs of previewOrder() for one asset in one account, and that account's holding. */
export function useTicketMarket(asset, accountId) {
  const { findAccount } = useAccounts();
  const { data: holdings = [] } = useGetHoldingsQuery();
  const holding = holdings.find(
    (candidate) => candidate.accountId === accountId && candidate.symbol === asset.symbol,
  );
  return {
    asset,
    holding,
    account: findAccount(accountId),
    quote: useQuote(asset.symbol),
    sellableQuantity: holding?.sellableQuantity ?? '0',
    nowMs: useServerTime(),
  };
}
