import { Activity, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { SECOND_MS } from '../domain/time.js';
import { Column, Row } from '../src/components/Layout.js';
import { lockIfIdle, recordUserActivity } from '../src/store/sessionThunks.js';
import { useTheme } from '../src/theme/theme.js';
import { Sidebar } from './components/Sidebar.js';
import { ROUTES, useCurrentRoute } from './routes.js';

const IDLE_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const ACTIVITY_EVENT_TYPES = ['pointerdown', 'keydown', 'wheel'];

function useIdleTimeout() {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscription = new AbortController();
    const listenerOptions = { capture: true, passive: true, signal: subscription.signal };
    for (const type of ACTIVITY_EVENT_TYPES) {
      window.addEventListener(type, () => dispatch(recordUserActivity()), listenerOptions);
    }
    const timer = setInterval(() => dispatch(lockIfIdle()), IDLE_CHECK_INTERVAL_MS);
    return () => {
      subscription.abort();
      clearInterval(timer);
    };
  }, [dispatch]);
}

export function ConsoleLayout() {
  const { colors } = useTheme();
  const currentRoute = useCurrentRoute();
  useIdleTimeout();

  return (
    <Row fill gap={0} align="stretch" style={{ backgroundColor: colors.canvas }}>
      <Sidebar routes={ROUTES} currentRoute={currentRoute} />
      <Column fill role="main">
        {/* Hidden pages keep their state, so that an unsaved lesson survives navigation. */}
        {ROUTES.map((route) => (
          <Activity key={route.hash} mode={route === currentRoute ? 'visible' : 'hidden'}>
            <route.Page />
          </Activity>
        ))}
      </Column>
    </Row>
  );
}
