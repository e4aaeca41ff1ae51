import { MINUTE_MS } from '../../../domain/time.js';
import { useGetAccountsQuery, useGetHoldingsQuery } from '../../store/api/accountsApi.js';
import { useGetDashboardQuery } from '../../store/api/dashboardApi.js';

/** The screen's three queries as one result, so that it has one skeleton and one retry state. */
export function useDashboardQuery() {
  // The poll picks up a new day, interest and meter labels, none of which sends a message.
  const dashboardQuery = useGetDashboardQuery(undefined, { pollingInterval: MINUTE_MS });
  const holdingsQuery = useGetHoldingsQuery();
  const queries = [dashboardQuery, holdingsQuery, useGetAccountsQuery()];
  const isLoaded = queries.every(({ data }) => data !== undefined);
  return {
    currentData: isLoaded
      ? { dashboard: dashboardQuery.data, holdings: holdingsQuery.data }
      : undefined,
    error: queries.find(({ error }) => error)?.error,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
