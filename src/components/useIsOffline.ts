import { configure as configureNetInfo, useNetInfo } from '@react-native-community/netinfo';

// The default reachability check sends a request to a Google host every 60 s on iOS.
configureNetInfo({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  // `isConnected` is null until the first state arrives.
  return useNetInfo().isConnected === false;
}
