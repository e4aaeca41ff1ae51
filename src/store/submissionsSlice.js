import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded, sessionStarted } from './sessionSlice.js';

/** Requests that move money and have had no answer, by kind: { order: { key, request } }. */
export const submissionsSlice = createSlice({
  name: 'submissions',
  initialState: {},
  reducers: {
    submissionChanged(state, { payload: { kind, submission } }) {
      state[kind] = submission;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (_state, { payload }) => payload.submissions);
    builder.addCase(sessionEnded, () => ({}));
  },
  selectors: { selectSubmission: (state, kind) => state[kind] ?? null },
});

export const { selectSubmission } = submissionsSlice.selectors;

export function getSubmissionsStorageKey(userId) {
  return `submissions.${userId}`;
}

/** Stores `submission`, or clears it when null, where it survives a restart and the idle lock. */
export function saveSubmission(kind, submission) {
  return async (dispatch, getState, { services }) => {
    const { user } = getState().session;
    if (!user) return;
    dispatch(submissionsSlice.actions.submissionChanged({ kind, submission }));
    const submissionsJson = JSON.stringify(getState().submissions);
    await services.secureStorage.setItem(getSubmissionsStorageKey(user.id), submissionsJson);
  };
}
