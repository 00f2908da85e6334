import { native } from './native-modules';

/** Changes what the phone reports. Calls still reach the server. */
export function setOnline(isConnected: boolean) {
  native.ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected });
  native.ExpoNetwork.emit('onNetworkStateChanged', { isConnected });
}
