import { useEffect } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { ToastProvider } from './components/Toast.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { createLiveConnection } from './services/liveConnection.js';
import { ServicesContext, useServices } from './services/services.js';
import { networkChanged } from './store/connectionSlice.js';
import { selectThemePreference } from './store/preferencesSlice.js';
import { recordUserActivity, restoreSession } from './store/sessionThunks.js';
import { createStore } from './store/store.js';
import { ThemeProvider, useTheme } from './theme/theme.js';

function AppSurface() {
  const dispatch = useDispatch();
  const { colors, isDark } = useTheme();

  // Sees every touch on its way down, and returns false so that it claims none.
  function handleTouchCapture() {
    dispatch(recordUserActivity());
    return false;
  }

  return (
    <View
      style={[styles.fill, { backgroundColor: colors.canvas }]}
      onStartShouldSetResponderCapture={handleTouchCapture}
      // TalkBack and hardware keyboards press controls without any touch.
      onClickCapture={() => dispatch(recordUserActivity())}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </View>
  );
}

function ConnectedApp() {
  const dispatch = useDispatch();
  const { connectivity } = useServices();
  const themePreference = useSelector(selectThemePreference);

  useEffect(() => {
    dispatch(restoreSession());
    return connectivity.subscribe((isConnected) => dispatch(networkChanged(isConnected)));
  }, [dispatch, connectivity]);

  return (
    <ThemeProvider preference={themePreference}>
      <AppSurface />
    </ThemeProvider>
  );
}

/** Builds the app from an entry point's device services. Returns { App, store }. */
export function createApp(deviceServices) {
  const services = {
    ...deviceServices,
    liveConnection: createLiveConnection(deviceServices.apiUrl),
  };
  const store = createStore(services);

  function App() {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView style={styles.fill}>
            <SafeAreaProvider>
              <ConnectedApp />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ServicesContext>
    );
  }

  return { App, store };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
