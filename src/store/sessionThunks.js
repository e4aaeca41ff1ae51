import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session.js';
import { SECOND_MS } from '../../domain/time.js';
import { sessionApi } from './api/sessionApi.js';
import { restoreOfflineCache } from './offlineCache.js';
import { PREFERENCES_KEY, SESSION_KEY } from './persistence.js';
import { preferencesChanged } from './preferencesSlice.js';
import { activityRecorded, sessionEnded, sessionStarted } from './sessionSlice.js';
import { getSubmissionsStorageKey } from './submissionsSlice.js';

const ACTIVITY_REPORT_INTERVAL_MS = 15 * SECOND_MS;

// The absolute value also locks the app when the device's clock is set back.
function isIdleTooLong({ lastActivityMs }) {
  return Math.abs(Date.now() - lastActivityMs) >= SESSION_IDLE_TIMEOUT_MS;
}

/** Starts a session from the { token, user } that signing in or signing up returns. */
export function startSession({ token, user, lastActivityMs = Date.now() }) {
  return async (dispatch, _getState, { services }) => {
    const submissionsJson = await services.secureStorage.getItem(getSubmissionsStorageKey(user.id));
    const submissions = JSON.parse(submissionsJson) ?? {};
    dispatch(sessionStarted({ token, user, lastActivityMs, submissions }));
  };
}

/** Loads the preferences, and the stored session with its cache if it has not timed out. */
export function restoreSession() {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(
        preferencesChanged(JSON.parse(await services.cacheStorage.getItem(PREFERENCES_KEY))),
      );
      const session = JSON.parse(await services.secureStorage.getItem(SESSION_KEY));
      if (!session || isIdleTooLong(session)) {
        dispatch(sessionEnded(session ? 'expired' : null));
        return;
      }
      await dispatch(restoreOfflineCache(session.user.id));
      await dispatch(startSession(session));
    } catch (error) {
      // Unreadable storage must not keep the user from the sign-in screen.
      services.crashReporter.captureError(error);
      dispatch(sessionEnded(null));
    }
  };
}

export function signOut() {
  return async (dispatch) => {
    await dispatch(sessionApi.endpoints.signOut.initiate(undefined, { track: false }));
    dispatch(sessionEnded(null));
  };
}

export function lockIfIdle() {
  return (dispatch, getState) => {
    const { session } = getState();
    if (session.token && isIdleTooLong(session)) dispatch(sessionEnded('expired'));
  };
}

/** Extends the session, here and on the server. Dispatch it for what the user does. */
export function recordUserActivity() {
  return (dispatch, getState) => {
    dispatch(lockIfIdle());
    const { token, lastActivityMs } = getState().session;
    if (!token || Date.now() - lastActivityMs < ACTIVITY_REPORT_INTERVAL_MS) return;
    dispatch(activityRecorded(Date.now()));
    dispatch(sessionApi.endpoints.extendSession.initiate(undefined, { track: false }));
  };
}
