import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Draft } from '@/lib/drafts/draft';
import { deviceFiles } from '@/lib/files/device-files';
import { writeWithPriority } from '@/lib/query-storage';

import { currentOwner, ownerKey, useMe } from './session';

/** Both maps are keyed as the storage is, owner first, so one user's drafts never open for another. */
interface DraftsState {
  drafts: Record<string, Draft | undefined>;
  /** Drafts whose latest change is in memory alone. */
  unwritten: Record<string, 'writing' | 'failed' | undefined>;
}

export const useDrafts = create<DraftsState>(() => ({ drafts: {}, unwritten: {} }));

const keyOf = (id: string, owner = currentOwner()): string => `draft/${owner}/${id}`;
const writes = new Map<string, Promise<void>>();

export function useDraft<Part>(id: string, select: (draft: Draft | undefined, writeFailed: boolean) => Part): Part {
  const key = keyOf(id, ownerKey(useMe()));
  return useDrafts(({ drafts, unwritten }) => select(drafts[key], unwritten[key] === 'failed'));
}

export function findDraft(id: string): Draft | undefined {
  return useDrafts.getState().drafts[keyOf(id)];
}

export function listDrafts(): Draft[] {
  const entries = Object.entries(useDrafts.getState().drafts);
  return entries.flatMap(([key, draft]) => (draft && key.startsWith(keyOf('')) ? draft : []));
}

function markUnwritten(key: string, mark: DraftsState['unwritten'][string]): void {
  useDrafts.setState(({ unwritten }) => ({ unwritten: { ...unwritten, [key]: mark } }));
}

/** Every change is written at once. Those that come during a write go together in the next. */
async function writeUntilCurrent(key: string): Promise<void> {
  const current = (): Draft | undefined => useDrafts.getState().drafts[key];
  // A warning stays up until a write has succeeded.
  if (!useDrafts.getState().unwritten[key]) markUnwritten(key, 'writing');
  // Lets the keystroke be painted first.
  await new Promise((resolve) => setTimeout(resolve));
  let written: Draft | undefined;
  try {
    do {
      written = current();
      await (written ? writeWithPriority(key, JSON.stringify(written)) : AsyncStorage.removeItem(key));
    } while (written !== current());
    markUnwritten(key, undefined);
  } catch {
    markUnwritten(key, 'failed');
  }
  writes.delete(key);
}

function set(key: string, draft: Draft | undefined): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
  if (draft?.state !== 'untouched' && !writes.has(key)) writes.set(key, writeUntilCurrent(key));
}

export function putDraft(draft: Draft): void {
  set(keyOf(draft.id), draft);
}

export function updateDraft(id: string, changes: Partial<Draft>): void {
  const draft = findDraft(id);
  if (draft) putDraft({ ...draft, ...changes });
}

/** Whether the device's storage holds the draft as it stands, once any write under way has ended. */
export async function isWritten(id: string): Promise<boolean> {
  const key = keyOf(id);
  await writes.get(key);
  return useDrafts.getState().unwritten[key] === undefined;
}

/** Takes the draft and its files off this device. */
export function discardDraft(id: string): void {
  const fileIds = Object.keys(findDraft(id)?.content.files ?? {});
  set(keyOf(id), undefined);
  // Any that stay behind are swept at the next start.
  deviceFiles.release(fileIds).catch(() => undefined);
}

/** Reads the user's drafts, or one of them, from the storage, where another browser tab may have changed them. */
export async function loadDrafts(id = ''): Promise<void> {
  const prefix = keyOf(id);
  const before = useDrafts.getState();
  const stored = await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  useDrafts.setState(({ drafts }) => {
    const loaded = { ...drafts };
    for (const [key, json] of stored) {
      const held = drafts[key];
      const isBeingWritten = before.unwritten[key] !== undefined || held !== before.drafts[key];
      if (!json || isBeingWritten) continue;
      const draft = JSON.parse(json) as Draft;
      if (!held) loaded[key] = draft;
      else if (held.state === 'untouched' || draft.updatedAt > held.updatedAt)
        loaded[key] = { ...draft, edition: held.edition + 1 };
    }
    return { drafts: loaded };
  });
}
