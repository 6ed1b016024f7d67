import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const CONFIG = { apiUrl: 'https://api.test' };

test('probes the API for reachability', () => {
  createNetworkService(CONFIG);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://api.test/health',
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j reports isOnline %p', (state, isOnline) => {
  const onChange = jest.fn();
  createNetworkService(CONFIG).subscribeToConnectivity(onChange);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(onChange).toHaveBeenCalledWith(isOnline);
});
