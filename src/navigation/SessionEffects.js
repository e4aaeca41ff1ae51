import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND_MS } from '../../domain/time.js';
import { useIsAppActive } from '../hooks/useIsAppActive.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useServices } from '../services/services.js';
import { accountsApi } from '../store/api/accountsApi.js';
import { marketApi } from '../store/api/marketApi.js';
import { ordersApi } from '../store/api/ordersApi.js';
import { lockIfIdle } from '../store/sessionThunks.js';
import { PushEffects } from './PushEffects.js';

const IDLE_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const ONLINE_POLL_INTERVAL_MS = 30 * SECOND_MS;
const OFFLINE_POLL_INTERVAL_MS = 2 * SECOND_MS;

function useIdleLock(isAppActive) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!isAppActive) return;
    dispatch(lockIfIdle());
    const timer = setInterval(() => dispatch(lockIfIdle()), IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isAppActive]);
}

// Every connect refetches all queries, which is how the app catches up after an absence.
function useLiveConnection(shouldConnect) {
  const { liveConnection } = useServices();
  const token = useSelector((state) => state.session.token);
  useEffect(() => {
    if (!shouldConnect) return;
    liveConnection.connect(token);
    return liveConnection.disconnect;
  }, [liveConnection, token, shouldConnect]);
}

// These subscriptions keep the offline cache's data loaded whichever screen is open.
function useCoreQueries(isOnline) {
  marketApi.endpoints.getMarket.useQuerySubscription(undefined, {
    pollingInterval: isOnline ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS,
  });
  marketApi.endpoints.getAssets.useQuerySubscription();
  marketApi.endpoints.loadQuotes.useQuerySubscription();
  marketApi.endpoints.getWatchlist.useQuerySubscription();
  accountsApi.endpoints.getAccounts.useQuerySubscription();
  accountsApi.endpoints.getHoldings.useQuerySubscription();
  ordersApi.endpoints.getOpenOrders.useQuerySubscription();
}

/** The work that runs for as long as a user is signed in. */
export function SessionEffects() {
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  useIdleLock(isAppActive);
  useLiveConnection(isAppActive && isOnline);
  useCoreQueries(isOnline);
  return <PushEffects />;
}
