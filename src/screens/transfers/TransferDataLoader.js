import { RetryBanner } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonRows } from '../../components/Skeleton.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useGetBankLinksQuery } from '../../store/api/transfersApi.js';

/** Renders `children` once the bank links and the account, which may be brand new, have loaded. */
export function TransferDataLoader({ title, accountId, children }) {
  const { query: accountsQuery, findAccount, selectedAccount } = useAccounts();
  const bankLinksQuery = useGetBankLinksQuery();
  const account = accountId ? findAccount(accountId) : selectedAccount;
  if (account && bankLinksQuery.currentData) return children;

  const query = account ? bankLinksQuery : accountsQuery;
  return (
    <Screen title={title}>
      {query.isFetching ? <SkeletonRows /> : <RetryBanner query={query} />}
    </Screen>
  );
}
