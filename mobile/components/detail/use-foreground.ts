import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);
const isForeground = (): boolean => focusManager.isFocused();

/** Whether the user can see the app. */
export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, isForeground);
}
