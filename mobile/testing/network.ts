// Takes the place of expo-network.
const listeners = new Set<(state: { isConnected: boolean }) => void>();
let isConnected = true;

/** Changes what the phone reports. Calls still reach the server. */
export function setOnline(online: boolean) {
  isConnected = online;
  for (const listener of listeners) listener({ isConnected });
}

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
