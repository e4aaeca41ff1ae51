import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectionSlice.js';

/** False with no network or an unreachable server. Disable whatever needs the server then. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}
