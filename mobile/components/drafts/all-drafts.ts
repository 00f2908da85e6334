// What signing out does with the user's drafts.
import { onlineManager } from '@tanstack/react-query';

import { deviceFiles } from '@/lib/files/device-files';

import { hasChanges, hasUnsavedWork, type Draft } from './draft';
import { sweepDraftFiles } from './draft-files';
import { discardDraft, listDrafts, loadDrafts } from './draft-store';
import { keepBothVersions, saveDraft } from './draft-sync';
import { eraseStepDrafts } from './step-drafts';

/** Stores on the server whatever only this device holds. Gives the drafts for which that failed. */
export async function saveAllDrafts(): Promise<Draft[]> {
  // A storage that cannot be read must not keep the user signed in.
  await loadDrafts().catch(() => undefined);
  const tried = new Set<string>();
  const findDue = (): Draft[] => listDrafts().filter((draft) => hasUnsavedWork(draft) && !tried.has(draft.id));
  if (!onlineManager.isOnline()) return findDue();

  const failed = new Set<string>();
  async function save(draft: Draft): Promise<void> {
    tried.add(draft.id);
    try {
      if ((await saveDraft(draft.id)).outcome === 'conflict') await keepBothVersions(draft.id);
    } catch {
      failed.add(draft.id);
    }
  }
  // A save that meets another device's work moves this device's to a new draft, which needs saving in turn.
  for (let due = findDue(); due.length > 0; due = findDue()) await Promise.all(due.map(save));
  // The user may have typed on meanwhile.
  return listDrafts().filter((draft) => failed.has(draft.id) || hasChanges(draft));
}

/** Takes the user's drafts and files off the device, other than the drafts given. */
export async function eraseAllDrafts(except: readonly Draft[]): Promise<void> {
  const erased = listDrafts().filter(({ id }) => !except.some((kept) => kept.id === id));
  await Promise.all([...erased.map(({ id }) => discardDraft(id)), eraseStepDrafts()]);
  await sweepDraftFiles();
  deviceFiles.forgetDownloads();
}
