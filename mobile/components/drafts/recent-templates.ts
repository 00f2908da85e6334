import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { writeWithPriority } from '@/lib/cache/query-storage';
import { currentOwner, ownerKey, useMe } from '@/stores/session';

const KEPT = 12;

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // A failed write is ignored, since it affects only the order of a list.
  setItem: (key: string, json: string) => writeWithPriority(key, json).catch(() => undefined),
};

const useRecent = create(
  persist<Record<string, string[] | undefined>>(() => ({}), {
    name: 'recent-templates',
    // Release 0.1.0 stored version 0. A new shape needs the next number, and a `migrate`.
    version: 0,
    storage: createJSONStorage(() => storage),
  }),
);

/** The ids of the templates that the user has filled in on this device, the latest first. */
export function useRecentTemplateIds(): string[] | undefined {
  const owner = ownerKey(useMe());
  return useRecent((byOwner) => byOwner[owner]);
}

export function noteTemplateUse(id: string): void {
  const owner = currentOwner();
  const ids = useRecent.getState()[owner] ?? [];
  if (ids[0] !== id) void useRecent.setState({ [owner]: [...new Set([id, ...ids])].slice(0, KEPT) });
}

export async function forgetRecentTemplates(): Promise<void> {
  const owner = currentOwner();
  await useRecent.persist.rehydrate();
  await useRecent.setState({ [owner]: undefined });
}
