import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Column, Row } from '../src/components/Layout.js';
import { useIdleLock } from '../src/hooks/useIdleLock.js';
import { recordUserActivity } from '../src/store/sessionThunks.js';
import { useTheme } from '../src/theme/theme.js';
import { Sidebar } from './components/Sidebar.js';
import { ROUTES, useCurrentRoute } from './routes.js';

const ACTIVITY_EVENT_TYPES = ['pointerdown', 'keydown', 'wheel'];

function useActivityTracking() {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscription = new AbortController();
    const listenerOptions = { capture: true, passive: true, signal: subscription.signal };
    for (const type of ACTIVITY_EVENT_TYPES) {
      window.addEventListener(type, () => dispatch(recordUserActivity()), listenerOptions);
    }
    return () => subscription.abort();
  }, [dispatch]);
}

export function ConsoleLayout() {
  const { colors } = useTheme();
  const currentRoute = useCurrentRoute();
  const mountedRoutes = ROUTES.filter((route) => route === currentRoute || route.isAlwaysMounted);
  useActivityTracking();
  useIdleLock();

  return (
    <Row fill gap={0} align="stretch" style={{ backgroundColor: colors.canvas }}>
      <Sidebar routes={ROUTES} currentRoute={currentRoute} />
      <Column fill role="main">
        {mountedRoutes.map((route) => (
          <Column key={route.hash} fill style={route !== currentRoute && styles.hiddenPage}>
            <route.Page />
          </Column>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ hiddenPage: { display: 'none' } });
