import NetInfo from '@react-native-community/netinfo';

/** Reports changes in the reachability of the API, and returns the function that unsubscribes. */
export function subscribeToNetwork(
  apiBaseUrl: string,
  onChange: (isOffline: boolean) => void,
): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
  // Both values are null until the first probe; unknown is not offline.
  return NetInfo.addEventListener(state =>
    onChange(
      state.isConnected === false || state.isInternetReachable === false,
    ),
  );
}
