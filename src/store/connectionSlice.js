import { createSlice } from '@reduxjs/toolkit';

// Smaller differences are network delay, and storing them would re-render every clock.
const CLOCK_TOLERANCE_MS = 5000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkUp: true, isServerReachable: true, clockOffsetMs: 0 },
  reducers: {
    networkChanged(state, { payload: isNetworkUp }) {
      state.isNetworkUp = isNetworkUp;
    },
    reachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
    serverTimeReceived: {
      prepare: (isoTime) => ({ payload: Date.parse(isoTime) - Date.now() }),
      reducer(state, { payload: offsetMs }) {
        if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
          state.clockOffsetMs = offsetMs;
        }
      },
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isNetworkUp && state.isServerReachable,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { networkChanged, reachabilityChanged, serverTimeReceived } = connectionSlice.actions;
export const { selectIsOnline, selectClockOffsetMs } = connectionSlice.selectors;
