import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useAssetQuery } from '../../hooks/useAssetQuery.js';
import { useGetAccountsQuery, useGetHoldingsQuery } from '../../store/api/accountsApi.js';

/** Renders `children(asset)` once everything that an order is checked against has loaded. */
export function TicketDataLoader({ symbol, title, children }) {
  const assetQuery = useAssetQuery(symbol);
  const queries = [assetQuery, useGetAccountsQuery(), useGetHoldingsQuery()];
  const pendingQuery = queries.find((query) => query.currentData === undefined);
  if (!pendingQuery) return children(assetQuery.currentData);
  return (
    <Screen title={title}>
      <QueryView query={pendingQuery} />
    </Screen>
  );
}
