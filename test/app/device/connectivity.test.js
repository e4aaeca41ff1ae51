import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../../device/connectivity.js';

const API_URL = 'https://api.truepenny.example';

test('reachability checks go to our health route', () => {
  createConnectivity(API_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: `${API_URL}/api/health` });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the state %j is reported as %j', (state, expected) => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);
  expect(listener).toHaveBeenCalledWith(expected);
});
