import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { refetchOpsQueries } from './opsApi.js';

/** Refetches lists and counts as soon as a polled job's `statusKey` changes. */
export function useRefetchOnChange(statusKey) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (statusKey) dispatch(refetchOpsQueries());
  }, [dispatch, statusKey]);
}
