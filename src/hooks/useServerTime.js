import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { SECOND_MS } from '../../domain/time.js';
import { selectClockOffsetMs } from '../store/connectionSlice.js';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

/** The server's time in epoch milliseconds, whatever the device's clock says. */
export function useServerTime() {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const [, forceRender] = useReducer((tickCount) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.now() + clockOffsetMs;
}
