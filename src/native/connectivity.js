async function isConnected() {
  const NetInfo = require('@react-native-community/netinfo');
  // By default NetInfo tests reachability by polling a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const networkState = await NetInfo.refresh();
  // Android reports type 'unknown' as not connected until its first network callback.
  return networkState.isConnected || networkState.type === 'unknown';
}

export function createConnectivity() {
  return { isConnected };
}
