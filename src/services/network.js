import NetInfo from '@react-native-community/netinfo';

// Both fields are null until the first probe returns, which counts as online.
const isOnline = state =>
  state.isConnected !== false && state.isInternetReachable !== false;

export const createNetworkService = ({ apiUrl }) => {
  // NetInfo probes Google by default, and configure() drops earlier subscribers.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });

  return {
    subscribeToConnectivity: onChange =>
      NetInfo.addEventListener(state => onChange(isOnline(state))),
  };
};
