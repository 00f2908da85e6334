import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'session-token';
// Background checks for new work run while the phone is locked. The token never enters a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => deleteItemAsync(KEY, OPTIONS),
};
