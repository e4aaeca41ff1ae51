import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = { status: 'signedOut', token: null, user: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT_STATE, status: 'restoring' },
  reducers: {
    sessionStarted: (_state, { payload: { token, user, lastActivityMs } }) => ({
      status: 'signedIn',
      token,
      user: { id: user.id, email: user.email, kycState: user.kycState },
      lastActivityMs,
      endReason: null,
    }),
    /** The payload is 'expired' when the session ended by itself, and null otherwise. */
    sessionEnded: (_state, { payload: endReason }) => ({ ...SIGNED_OUT_STATE, endReason }),
    activityRecorded(state, { payload: activityMs }) {
      state.lastActivityMs = activityMs;
    },
    kycStateChanged(state, { payload: kycState }) {
      if (state.user) state.user.kycState = kycState;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionUser: (state) => state.user,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionStarted, sessionEnded, activityRecorded, kycStateChanged } =
  sessionSlice.actions;
export const { selectSessionStatus, selectSessionUser, selectSessionEndReason } =
  sessionSlice.selectors;
