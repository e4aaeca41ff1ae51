import { isAnyOf } from '@reduxjs/toolkit';
import { api } from './api/api.js';
import { clearOfflineCache, saveOfflineCache } from './offlineCache.js';
import { preferencesChanged } from './preferencesSlice.js';
import {
  activityRecorded,
  kycStateChanged,
  sessionEnded,
  sessionStarted,
  tokenRotationEnded,
} from './sessionSlice.js';

export const SESSION_KEY = 'session';
export const PREFERENCES_KEY = 'preferences';
const CACHE_SAVE_DELAY_MS = 200;

/** Keeps the device's storage in step with the store. */
export function addPersistenceListeners(startListening, services) {
  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, { getState }) =>
      services.cacheStorage.setItem(PREFERENCES_KEY, JSON.stringify(getState().preferences)),
  });

  startListening({
    matcher: isAnyOf(sessionStarted, activityRecorded, kycStateChanged, tokenRotationEnded),
    async effect(_action, { getState }) {
      const { session } = getState();
      if (session.token) await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    },
  });

  startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch, delay }) {
      // Waits for the screens to unmount, because a mounted query refetches after a reset.
      await delay(0);
      dispatch(api.util.resetApiState());
      dispatch(preferencesChanged({ selectedAccountId: null }));
      await Promise.all([
        services.secureStorage.removeItem(SESSION_KEY),
        clearOfflineCache(services),
        services.notificationCenter.clearAll(),
      ]);
    },
  });

  // Price ticks alone do not cause a save. The market poll brings the saved quotes up to date.
  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    async effect(_action, { getState, delay, unsubscribe, subscribe }) {
      unsubscribe();
      await delay(CACHE_SAVE_DELAY_MS);
      subscribe();
      if (getState().session.token) await saveOfflineCache(services, getState());
    },
  });
}
