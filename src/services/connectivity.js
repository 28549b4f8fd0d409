import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default NetInfo tests reachability on iOS by polling a Google host. The app makes no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** An unknown state (null) counts as connected, so that a link is never held back without cause. */
    isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
    /** Calls `listener` at once and on each change of the network state. Returns the function that unsubscribes. */
    subscribe: (listener) => NetInfo.addEventListener(() => listener()),
  };
}
