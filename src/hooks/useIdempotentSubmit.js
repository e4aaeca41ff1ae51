import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useSendSubmissionMutation } from '../store/api/submissionsApi.js';
import { saveSubmission, selectSubmission } from '../store/submissionsSlice.js';

// Only these prove that no attempt with the key succeeded. A 401 or 429 precedes the key's lookup.
const REFUSAL_STATUSES = [400, 403, 404, 409, 422];

export function isRefusal(error) {
  return REFUSAL_STATUSES.includes(error?.status);
}

/**
 * Sends a request that moves money at most once, across retries, restarts and the idle lock.
 * Mount it on the review step: `request` must not change while it is mounted.
 * `submit()` resolves to the created record, or to null after setting `error`.
 */
export function useIdempotentSubmit(kind, request) {
  const dispatch = useDispatch();
  const [sendSubmission] = useSendSubmissionMutation();
  const unanswered = useSelector((state) => selectSubmission(state, kind));
  const [key] = useState(() =>
    shallowEqual(unanswered?.request, request) ? unanswered.key : nanoid(),
  );
  const [{ isSubmitting, error }, setProgress] = useState({ isSubmitting: false, error: null });

  async function submit() {
    setProgress({ isSubmitting: true, error: null });
    try {
      await dispatch(saveSubmission(kind, { key, request }));
      const record = await sendSubmission({ kind, key, request }).unwrap();
      await dispatch(saveSubmission(kind, null));
      return record;
    } catch (submitError) {
      setProgress({ isSubmitting: false, error: submitError });
      if (isRefusal(submitError)) await dispatch(saveSubmission(kind, null));
      return null;
    }
  }

  const isUnanswered = unanswered?.key === key;
  const refusal = isRefusal(error) ? error : null;
  const needsRetry = !isSubmitting && !refusal && (isUnanswered || error !== null);
  return { submit, isSubmitting, isUnanswered, needsRetry, refusal, error };
}
