import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const UNUSED_FOR_MS = 24 * 60 * 60 * 1000;

// In `always` mode a call made offline fails at once. The default would hold it, and send it later unasked.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: UNUSED_FOR_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Tells the queries when the network and the app come back, so that what is on screen refreshes. */
export function watchDevice(): void {
  onlineManager.setEventListener((setOnline) => {
    // Not `isInternetReachable`: the server may be on the company's own network.
    const report = (state: NetworkState): void => setOnline(state.isConnected !== false);
    const look = (): void => void getNetworkStateAsync().then(report);
    look();
    // A phone may not tell a sleeping app that the network came back.
    const listeners = [addNetworkStateListener(report), AppState.addEventListener('change', look)];
    return () => listeners.forEach((listener) => listener.remove());
  });
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => listener.remove();
  });
}
