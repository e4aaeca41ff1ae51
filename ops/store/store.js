import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../src/store/api/api.js';
import { connectionSlice } from '../../src/store/connectionSlice.js';
import {
  activityRecorded,
  sessionEnded,
  sessionSlice,
  sessionStarted,
} from '../../src/store/sessionSlice.js';

const SESSION_KEY = 'staffSession';

function createSessionListeners({ sessionStorage }) {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    matcher: isAnyOf(sessionStarted, activityRecorded),
    effect: (_action, { getState }) =>
      sessionStorage.setItem(SESSION_KEY, JSON.stringify(getState().session)),
  });
  listeners.startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch, delay }) {
      sessionStorage.removeItem(SESSION_KEY);
      // A mounted query refetches after a reset, so the pages must unmount first.
      await delay(0);
      dispatch(api.util.resetApiState());
    },
  });
  return listeners;
}

export function createConsoleStore(services) {
  const store = configureStore({
    reducer: combineSlices(api, sessionSlice, connectionSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { services } } })
        .prepend(createSessionListeners(services).middleware)
        .concat(api.middleware),
    devTools: false,
  });
  const storedSession = JSON.parse(services.sessionStorage.getItem(SESSION_KEY));
  store.dispatch(storedSession ? sessionStarted(storedSession) : sessionEnded(null));
  return store;
}
