import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // The default is a Google address. configure() drops existing listeners, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/api/health` });

  return {
    // `isConnected` is null while unknown. `isInternetReachable` is ignored because it lags, and
    // the app's own calls already detect an unreachable server.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
