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
    /** A password change revokes the token before its reply brings a new one, so 401s are expected. */
    tokenRotationStarted(state) {
      state.isRotatingToken = true;
    },
    tokenRotationEnded(state, { payload: newToken }) {
      state.isRotatingToken = false;
      if (state.token && newToken) state.token = newToken;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionUser: (state) => state.user,
    selectKycState: (state) => state.user?.kycState,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  activityRecorded,
  kycStateChanged,
  tokenRotationStarted,
  tokenRotationEnded,
} = sessionSlice.actions;
export const { selectSessionStatus, selectSessionUser, selectKycState, selectSessionEndReason } =
  sessionSlice.selectors;
