// The one place where a draft is written on the device. Each draft has one form, which every screen on it shares.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { FormContent } from '@/components/fields/form-state';
import { createFormStore, type FormStore } from '@/components/fields/form-store';
import { ApiError } from '@/lib/api/api-error';
import { writeWithPriority } from '@/lib/cache/query-storage';
import { onOtherTabWrite } from '@/lib/device/other-tabs';
import { deviceFiles } from '@/lib/files/device-files';
import { currentOwner, ownerKey, useMe } from '@/stores/session';

import { keptLastAnswers } from './blank-draft';
import type { Draft } from './draft';
import { noteTemplateUse } from './recent-templates';
import { parseDraft, serializeDraft } from './stored-draft';

/** Every map here is keyed as the storage is, owner first, so one user's drafts never open for another. */
interface DraftsState {
  drafts: Record<string, Draft | undefined>;
  /** Drafts whose latest change is in memory alone. */
  unwritten: Record<string, 'writing' | 'failed' | undefined>;
}

const useDrafts = create<DraftsState>(() => ({ drafts: {}, unwritten: {} }));
const forms = new Map<string, FormStore>();
const writes = new Map<string, Promise<void>>();

const KEY_PREFIX = 'draft/';
const keyOf = (id: string, owner = currentOwner()): string => `${KEY_PREFIX}${owner}/${id}`;
const draftAt = (key: string): Draft | undefined => useDrafts.getState().drafts[key];

export function useDraft<Part>(id: string, select: (draft: Draft | undefined, writeFailed: boolean) => Part): Part {
  const key = keyOf(id, ownerKey(useMe()));
  return useDrafts(({ drafts, unwritten }) => select(drafts[key], unwritten[key] === 'failed'));
}

/** Returns how to stop listening. */
export function onDraftsChange(listener: () => void): () => void {
  return useDrafts.subscribe(listener);
}

export function findDraft(id: string): Draft | undefined {
  return draftAt(keyOf(id));
}

/** Work that waits looks the draft up afresh at each step: the user may have typed on, deleted it or signed out. */
export function requireDraft(id: string): Draft {
  const draft = findDraft(id);
  if (!draft) throw new ApiError({ error: 'not_found', message: 'This draft has been deleted.' });
  return draft;
}

export function listDrafts(): Draft[] {
  const entries = Object.entries(useDrafts.getState().drafts);
  return entries.flatMap(([key, draft]) => (draft && key.startsWith(keyOf('')) ? draft : []));
}

/**
 * The form that edits the draft. It outlasts its screens, so a position or a photo that arrives after one has closed
 * changes its own field in the draft as it stands by then.
 */
export function formOf(id: string): FormStore {
  const key = keyOf(id);
  const existing = forms.get(key);
  if (existing) return existing;

  const { template, content: start } = requireDraft(id);
  const onEdit = (content: FormContent): void => {
    const draft = draftAt(key);
    if (!draft || forms.get(key) !== form || key !== keyOf(id)) return;
    store(key, { ...draft, content, isKept: true, updatedAt: new Date().toISOString() });
    noteTemplateUse(template.id);
  };
  const form = createFormStore(template, start, onEdit, () => keptLastAnswers(template)?.values);
  forms.set(key, form);
  return form;
}

export function putDraft(draft: Draft): void {
  const key = keyOf(draft.id);
  showInForm(key, draft);
  store(key, draft);
}

/** Does nothing if the draft has gone. */
export function updateDraft(id: string, change: (draft: Draft) => Draft): void {
  const draft = findDraft(id);
  const changed = draft && change(draft);
  if (changed && changed !== draft) putDraft(changed);
}

/** Takes the draft and its files off this device. It is gone from memory at once, and this never fails. */
export async function discardDraft(id: string): Promise<void> {
  const fileIds = Object.keys(findDraft(id)?.content.files ?? {});
  forms.delete(keyOf(id));
  store(keyOf(id), undefined);
  // Files that stay behind are swept at the next start.
  await Promise.allSettled([deviceFiles.release(fileIds), isWritten(id)]);
}

/** Whether the device's storage holds the draft as it stands, once any write under way has ended. */
export async function isWritten(id: string): Promise<boolean> {
  const key = keyOf(id);
  await writes.get(key);
  return useDrafts.getState().unwritten[key] === undefined;
}

/**
 * Reads the user's drafts, or one of them, from the storage, where another browser tab may have changed them.
 * `isComplete` is false if one could not be read.
 */
export async function loadDrafts(id = ''): Promise<{ isComplete: boolean }> {
  const prefix = keyOf(id);
  const before = useDrafts.getState();
  const stored = await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  let isComplete = true;
  for (const [key, json] of stored) {
    const held = draftAt(key);
    const isBeingWritten = before.unwritten[key] !== undefined || held !== before.drafts[key];
    if (!json || isBeingWritten) continue;
    const draft = parseDraft(json);
    if (!draft) isComplete = false;
    else if (!held?.isKept || json !== serializeDraft(held)) {
      // Answers that are the same keep their identity, so that the form is not drawn afresh under the user's hands.
      const latest = replaceEqualDeep(held, draft);
      showInForm(key, latest);
      hold(key, latest);
    }
  }
  return { isComplete };
}

// A tab that fell behind would write its whole older draft over the other's at the next keystroke.
onOtherTabWrite(KEY_PREFIX, (key, isRemoved) => {
  const held = draftAt(key);
  if (!held) return;
  if (isRemoved) {
    forms.delete(key);
    hold(key, undefined);
  } else loadDrafts(held.id).catch(() => undefined);
});

/** Hears of another tab that submits, deletes or erases the draft. Returns how to stop listening. */
export function onClosedInOtherTab(id: string, listener: () => void): () => void {
  return onOtherTabWrite(keyOf(id), (_key, isRemoved) => isRemoved && listener());
}

/** Passes on to the form a change that was not made in it. */
function showInForm(key: string, { template, content }: Draft): void {
  const [form, before] = [forms.get(key), draftAt(key)];
  if (!form || !before) return;
  if (content.values !== before.content.values) form.getState().load(template, content);
  else if (content.files !== before.content.files) {
    form.setState((state) => ({ content: { ...state.content, files: content.files } }));
  }
}

function hold(key: string, draft: Draft | undefined): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

function store(key: string, draft: Draft | undefined): void {
  hold(key, draft);
  if (draft?.isKept !== false && !writes.has(key)) writes.set(key, writeUntilCurrent(key));
}

function markUnwritten(key: string, mark: DraftsState['unwritten'][string]): void {
  useDrafts.setState(({ unwritten }) => ({ unwritten: { ...unwritten, [key]: mark } }));
}

/** Every change is written at once. Those that come during a write go together in the next. */
async function writeUntilCurrent(key: string): Promise<void> {
  // A warning stays up until a write has succeeded.
  if (!useDrafts.getState().unwritten[key]) markUnwritten(key, 'writing');
  // Lets the keystroke be painted first.
  await new Promise((resolve) => setTimeout(resolve));
  let written: Draft | undefined;
  try {
    do {
      written = draftAt(key);
      await (written?.isKept ? writeWithPriority(key, serializeDraft(written)) : AsyncStorage.removeItem(key));
    } while (written !== draftAt(key));
    markUnwritten(key, undefined);
  } catch {
    markUnwritten(key, 'failed');
  }
  writes.delete(key);
}
