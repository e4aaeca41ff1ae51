import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { api, refetchAllQueries } from '../store/api/api.js';

/** The { refreshing, onRefresh } props for pull to refresh. */
export function useRefresh() {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    dispatch(refetchAllQueries());
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
