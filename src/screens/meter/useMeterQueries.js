import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { useGetMeterLabelsQuery, useGetMeterScoreQuery } from '../../store/api/meterApi.js';

// A new score sends no socket message, so the screen in front polls for it.
function usePollingOptions(intervalMs) {
  return { pollingInterval: useIsFocused() ? intervalMs : 0 };
}

export function useMeterScoreQuery(symbol) {
  return useGetMeterScoreQuery(symbol, usePollingOptions(MINUTE_MS));
}

/** Every asset's label by symbol, or undefined until they have loaded. */
export function useMeterLabels() {
  return useGetMeterLabelsQuery(undefined, usePollingOptions(20 * SECOND_MS)).data;
}
