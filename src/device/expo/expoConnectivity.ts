import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../Connectivity';

/** An unknown state counts as online, so that a request is attempted. */
function isStateOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoConnectivity: Connectivity = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
