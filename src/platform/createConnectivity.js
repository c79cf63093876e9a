import NetInfo from '@react-native-community/netinfo';

// With the reachability check off (index.js), `isInternetReachable` is always false on iOS.
// An unknown state counts as online, so that the request itself decides.
const isOnline = state => state.isConnected !== false;

export function createConnectivity() {
  return {
    isOnline: async () => isOnline(await NetInfo.fetch()),
    subscribe: onChange => NetInfo.addEventListener(state => onChange(isOnline(state))),
  };
}
