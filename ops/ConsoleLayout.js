import { Activity, useEffect, useState } from 'react';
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

/** Mounts on its first visit and then keeps its state, so an unsaved lesson survives navigation. */
function RoutePage({ route, isCurrent }) {
  const [wasVisited, setWasVisited] = useState(isCurrent);
  if (isCurrent && !wasVisited) setWasVisited(true);
  return (
    <Activity mode={isCurrent ? 'visible' : 'hidden'}>{wasVisited && <route.Page />}</Activity>
  );
}

export function ConsoleLayout() {
  const { colors } = useTheme();
  const currentRoute = useCurrentRoute();
  useIdleTimeout();

  return (
    <Row fill gap={0} align="stretch" style={{ backgroundColor: colors.canvas }}>
      <Sidebar routes={ROUTES} currentRoute={currentRoute} />
      <Column fill role="main">
        {ROUTES.map((route) => (
          <RoutePage key={route.hash} route={route} isCurrent={route === currentRoute} />
        ))}
      </Column>
    </Row>
  );
}
