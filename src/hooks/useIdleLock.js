import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { SECOND_MS } from '../../domain/time.js';
import { lockIfIdle } from '../store/sessionThunks.js';

const IDLE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Ends the session once the user has been idle for too long. */
export function useIdleLock(isEnabled = true) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!isEnabled) return;
    dispatch(lockIfIdle());
    const timer = setInterval(() => dispatch(lockIfIdle()), IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isEnabled]);
}
