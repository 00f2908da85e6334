import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const isOnline = (): boolean => onlineManager.isOnline();

/** Whether the device has a network. The server may still be out of reach. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
