import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeWithPriority } from '@/lib/cache/query-storage';

const KEY = 'session-token';

/** Browsers have no keychain. The content security policy keeps foreign scripts away from this storage. */
export const tokenVault = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (token: string): Promise<void> => writeWithPriority(KEY, token),
  erase: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
