import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from './api/api.js';
import { connectionSlice } from './connectionSlice.js';
import { subscribeToLiveUpdates } from './liveUpdates.js';
import { addPersistenceListeners } from './persistence.js';
import { preferencesSlice } from './preferencesSlice.js';
import { quotesSlice } from './quotesSlice.js';
import { sessionSlice } from './sessionSlice.js';
import { submissionsSlice } from './submissionsSlice.js';

// Server data is parsed JSON, and walking all of it on every price tick slows development builds.
const UNCHECKED_PATHS = [api.reducerPath, quotesSlice.reducerPath];

export function createStore(services) {
  const listeners = createListenerMiddleware({
    onError: (error) => services.crashReporter.captureError(error),
  });
  addPersistenceListeners(listeners.startListening, services);

  const store = configureStore({
    reducer: combineSlices(
      api,
      sessionSlice,
      connectionSlice,
      quotesSlice,
      preferencesSlice,
      submissionsSlice,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services } },
        immutableCheck: { ignoredPaths: UNCHECKED_PATHS },
        serializableCheck: { ignoredPaths: UNCHECKED_PATHS },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    devTools: __DEV__,
  });
  subscribeToLiveUpdates(services.liveConnection, store);
  return store;
}
