import { toIsoTime } from '../../domain/time.js';
import { api } from './api/api.js';
import { selectClockOffsetMs, serverTimeReceived } from './connectionSlice.js';
import { quotesReceived, selectQuotesBySymbol } from './quotesSlice.js';

const CACHE_KEY = 'offline-cache.v1';

// The queries that the app can show after a cold start without a server.
const CACHED_ENDPOINTS = [
  'getAccounts',
  'getHoldings',
  'getAssets',
  'getMeterLabels',
  'getOpenOrders',
  'getProgramme',
  'getGoals',
  'getWatchlist',
  'getCashBreakdown',
  'getDashboard',
  'getPortfolioChart',
  'getAlerts',
];

export function saveOfflineCache({ cacheStorage }, state) {
  const queries = Object.values(state.api.queries)
    .filter(({ endpointName, data }) => CACHED_ENDPOINTS.includes(endpointName) && data)
    .map(({ endpointName, originalArgs, data }) => ({
      endpointName,
      arg: originalArgs,
      value: data,
    }));
  const quotes = Object.values(selectQuotesBySymbol(state));
  const clockOffsetMs = selectClockOffsetMs(state);
  const cache = { userId: state.session.user.id, queries, quotes, clockOffsetMs };
  return cacheStorage.setItem(CACHE_KEY, JSON.stringify(cache));
}

export function clearOfflineCache({ cacheStorage }) {
  return cacheStorage.removeItem(CACHE_KEY);
}

export function restoreOfflineCache(userId) {
  return async (dispatch, _getState, { services }) => {
    const cache = JSON.parse(await services.cacheStorage.getItem(CACHE_KEY));
    if (cache?.userId !== userId) return;
    dispatch(api.util.upsertQueryEntries(cache.queries));
    dispatch(quotesReceived(cache.quotes));
    dispatch(serverTimeReceived(toIsoTime(Date.now() + cache.clockOffsetMs)));
  };
}
