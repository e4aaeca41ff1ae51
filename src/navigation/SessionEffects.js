import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND_MS } from '../../domain/time.js';
import { useIdleLock } from '../hooks/useIdleLock.js';
import { useIsAppActive } from '../hooks/useIsAppActive.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useServices } from '../services/services.js';
import { accountsApi } from '../store/api/accountsApi.js';
import { useGetKycStatusQuery } from '../store/api/kycApi.js';
import { marketApi } from '../store/api/marketApi.js';
import { ordersApi } from '../store/api/ordersApi.js';
import { kycStateChanged, selectKycState } from '../store/sessionSlice.js';
import { PushEffects } from './PushEffects.js';

const ONLINE_POLL_INTERVAL_MS = 30 * SECOND_MS;
const OFFLINE_POLL_INTERVAL_MS = 2 * SECOND_MS;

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

// The session's stored kycState chooses the stack, so a cold start needs no server.
function useKycStateSync() {
  const dispatch = useDispatch();
  const kycState = useGetKycStatusQuery().currentData?.kycState;
  useEffect(() => {
    if (kycState) dispatch(kycStateChanged(kycState));
  }, [dispatch, kycState]);
}

// These subscriptions keep the offline cache's data loaded whichever screen is open.
function useCoreQueries(isOnline) {
  const isApproved = useSelector(selectKycState) === 'approved';
  marketApi.endpoints.getMarket.useQuerySubscription(undefined, {
    pollingInterval: isOnline ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS,
  });
  marketApi.endpoints.getAssets.useQuerySubscription();
  marketApi.endpoints.loadQuotes.useQuerySubscription();
  marketApi.endpoints.getWatchlist.useQuerySubscription();
  // Skipped until approval, so that no screen ever finds an empty list of accounts in the cache.
  accountsApi.endpoints.getAccounts.useQuerySubscription(undefined, { skip: !isApproved });
  accountsApi.endpoints.getHoldings.useQuerySubscription();
  ordersApi.endpoints.getOpenOrders.useQuerySubscription();
}

/** The work that runs for as long as a user is signed in. */
export function SessionEffects() {
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  useIdleLock(isAppActive);
  useLiveConnection(isAppActive && isOnline);
  useKycStateSync();
  useCoreQueries(isOnline);
  return <PushEffects />;
}
