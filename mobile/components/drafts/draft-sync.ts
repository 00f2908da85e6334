// Everything that passes between a draft and the server.
import {
  referencesIn,
  renameFiles,
  resolveForm,
  withUntickedBoxes,
  type FieldErrors,
  type Reference,
} from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { currentFormulaContext } from '@/components/fields/formula-context';
import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';
import { ApiError, hasCode } from '@/lib/api/api-error';
import { refresh } from '@/lib/cache/queries';
import { queryClient } from '@/lib/cache/query-client';
import { keepRecord, recordQuery, refreshRecordLists, storeRecord } from '@/lib/cache/record-cache';
import { filesById, type FileInfo } from '@/lib/files/file-info';
import { newId } from '@/lib/ids';

import { fetchLastAnswers } from './blank-draft';
import { filesOf, mayBeOnServer, newDraft, onLatestVersion, type Draft } from './draft';
import { copyFile, describeMissingFiles, refusedFields, uploadFiles } from './draft-files';
import { discardDraft, findDraft, formOf, putDraft, requireDraft, updateDraft } from './draft-store';
import { reconcile, withOwnAnswers, withServerAnswers } from './reconcile';

/** `submitted`: the form is in, from here or elsewhere. `conflict`: the draft has an `otherVersion`, and nothing was sent. */
type Stop = { outcome: 'submitted' } | { outcome: 'conflict' };

const queues = new Map<string, Promise<unknown>>();

/** Runs one draft's calls one after another, so that none acts on what another is about to change. */
function enqueue<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
  const result = (queues.get(id) ?? Promise.resolve()).then(work, work);
  queues.set(id, result);
  return result;
}

/** Asks the server what has become of the draft, and brings it into line. */
export function refreshDraft(id: string): Promise<{ wasDeleted: boolean }> {
  return enqueue(id, async () => {
    const draft = findDraft(id);
    if (!draft || !mayBeOnServer(draft)) return { wasDeleted: false };
    const record = await fetchAndReconcile(id);
    return { wasDeleted: !record && !findDraft(id) };
  });
}

/** Stores the draft and its files on the server, so that it follows the user. Safe to repeat. */
export function saveDraft(id: string): Promise<Stop | { outcome: 'saved'; missingFiles: FieldErrors }> {
  return enqueue(id, async () => {
    const sent = await sendDraft(id);
    if (sent.outcome !== 'saved') return sent;
    return { outcome: 'saved', missingFiles: describeMissingFiles(requireDraft(id), sent.missing) };
  });
}

/** Saves, uploads what is missing, and submits. Safe to repeat. Once the form is in, its draft is gone. */
export async function submitDraft(id: string): Promise<Stop> {
  const form = formOf(id);
  const seenEdition = form.getState().edition;
  form.setState({ locked: true });
  try {
    return await enqueue<Stop>(id, async () => {
      const sent = await sendDraft(id);
      if (sent.outcome !== 'saved') return sent;
      // Nobody submits what they have not seen.
      if (form.getState().edition !== seenEdition) {
        const message = 'This form has just changed. Check it and submit again.';
        throw new ApiError({ error: 'stale_revision', message });
      }
      requireShownFiles(requireDraft(id), sent.missing);
      await postSubmit(sent.record);
      return { outcome: 'submitted' };
    });
  } finally {
    form.setState({ locked: false });
  }
}

/** Deletes a draft here and on the server. One that the server never had can be deleted offline. */
export function deleteDraft(id: string): Promise<void> {
  return enqueue(id, async () => {
    const draft = findDraft(id);
    if (!draft || mayBeOnServer(draft)) await api('DELETE /records/:id', { params: { id } }).catch(ignoreNotFound);
    forgetRecord(id);
    void discardDraft(id);
  });
}

/** Ends a conflict by giving up one of the two versions. */
export function chooseVersion(id: string, version: 'own' | 'other'): void {
  const combine = version === 'own' ? withOwnAnswers : withServerAnswers;
  updateDraft(id, (draft) => (draft.otherVersion ? combine(draft, draft.otherVersion) : draft));
}

/** Ends a conflict by making this device's version a draft of its own. Gives the id of the draft that now holds it. */
export function keepBothVersions(id: string): Promise<string> {
  return enqueue(id, async () => {
    const draft = requireDraft(id);
    if (!draft.otherVersion) return id;
    const note = 'This form was also changed on another device. Both versions are kept in My Forms.';
    const next = withServerAnswers(draft, draft.otherVersion);
    return moveToNewDraft(id, { note, next, serverFiles: draft.otherVersion.content.files });
  });
}

function ignoreNotFound(error: unknown): undefined {
  if (!hasCode(error, 'not_found')) throw error;
}

function forgetRecord(id: string): void {
  queryClient.removeQueries({ queryKey: recordQuery(id).queryKey });
  refreshRecordLists();
}

async function fetchAndReconcile(id: string): Promise<FormRecord | undefined> {
  const record = await api('GET /records/:id', { params: { id } }).catch(ignoreNotFound);
  if (record) keepRecord(record);
  else forgetRecord(id);
  await applyRecord(id, record);
  return record;
}

async function applyRecord(id: string, record: FormRecord | undefined): Promise<void> {
  const draft = findDraft(id);
  if (!draft) return;
  const { next, hasLateChanges } = reconcile(draft, record, currentFormulaContext());
  if (record && hasLateChanges) {
    const note = `These changes were made here, but ${record.serialNo ?? 'the form'} was submitted without them.`;
    await moveToNewDraft(id, { note, next, serverFiles: filesById(record.attachments) });
    showToast(`“${draft.template.name}” was already submitted. Your later changes are kept as a new draft.`, {
      tone: 'warning',
    });
  } else replaceDraft(id, next);
}

function replaceDraft(id: string, next: Draft | undefined): void {
  if (next) putDraft(next);
  else void discardDraft(id);
}

interface Move {
  note: string;
  /** What takes the old draft's place. */
  next: Draft | undefined;
  serverFiles: Record<string, FileInfo>;
}

/** Gives the new draft's id. The content is read once its files are copied, so that nothing entered meanwhile is lost. */
async function moveToNewDraft(id: string, { note, next, serverFiles }: Move): Promise<string> {
  const copyIds = new Map<string, string>();
  const files: Record<string, FileInfo> = {};
  const findUncopied = (): string | undefined => filesOf(requireDraft(id)).find((file) => !copyIds.has(file.id))?.id;
  for (let fileId = findUncopied(); fileId; fileId = findUncopied()) {
    const info = requireDraft(id).content.files[fileId] ?? serverFiles[fileId];
    const copyId = await copyFile(fileId, info);
    copyIds.set(fileId, copyId);
    if (info) files[copyId] = info;
  }

  const { template, content, currency } = requireDraft(id);
  const values = renameFiles(template.fields, content.values, (fileId) => copyIds.get(fileId));
  const copy = newDraft(newId(), template, { ...content, values, files });
  putDraft({ ...copy, isKept: true, currency, notes: [note] });
  replaceDraft(id, next);
  return copy.id;
}

/** The answers go before the files, since the server keeps only the files that they name. */
async function sendDraft(
  id: string,
  mayRetry = true,
): Promise<Stop | { outcome: 'saved'; record: FormRecord; missing: Reference[] }> {
  const { round, sent, otherVersion } = requireDraft(id);
  // After a lost reply or a refusal, only the record can tell an earlier save of ours from another device's.
  if (sent ?? otherVersion) await fetchAndReconcile(id);
  const current = findDraft(id);
  if (!current || current.round > round) return { outcome: 'submitted' };
  if (current.otherVersion) return { outcome: 'conflict' };

  const record = await postAnswers(id).catch((error: unknown) => {
    if (mayRetry && hasCode(error, 'stale_revision', 'conflict')) return undefined;
    throw error;
  });
  if (!record) return sendDraft(id, false);
  if (record.round > current.round) {
    await applyRecord(id, record);
    return { outcome: 'submitted' };
  }

  const uploadedIds = record.attachments.map((file) => file.id);
  // Another tab may have seen the save arrive first.
  updateDraft(id, (draft) => ({
    ...draft,
    revision: record.revision,
    base: draft.sent ?? draft.base,
    sent: undefined,
    uploadedIds,
  }));
  const named = referencesIn(record.template.fields, record.values, 'attachment');
  const due = named.filter((file) => !uploadedIds.includes(file.id));
  const missing = await uploadFiles(id, due, {
    known: findDraft(id)?.content.files ?? {},
    onSent: (fileId) => updateDraft(id, (draft) => ({ ...draft, uploadedIds: [...draft.uploadedIds, fileId] })),
  });
  return { outcome: 'saved', record, missing };
}

async function postAnswers(id: string): Promise<FormRecord> {
  const { template, content, round, revision, currency } = requireDraft(id);
  const sent = { values: withUntickedBoxes(template.fields, content.values), urgent: content.urgent };
  updateDraft(id, (draft) => ({ ...draft, sent, isKept: true }));
  const record = await api('POST /records', {
    body: {
      id,
      templateId: template.id,
      templateVersion: template.version,
      round: round + 1,
      revision,
      currency,
      ...sent,
    },
  });
  storeRecord(record);
  return record;
}

/** A missing file in a hidden field is not submitted, so it stops nothing. */
function requireShownFiles(draft: Draft, missing: readonly Reference[]): void {
  const { fields } = draft.template;
  const { values } = resolveForm(fields, draft.content.values, currentFormulaContext());
  const shown = referencesIn(fields, values, 'attachment');
  const needed = missing.filter((file) => shown.some(({ id }) => id === file.id));
  if (needed.length > 0) throw refusedFields(describeMissingFiles(draft, needed));
}

async function postSubmit({ id, round, revision, templateId }: FormRecord): Promise<void> {
  try {
    const record = await api('POST /records/:id/submit', { params: { id }, body: { round: round + 1, revision } });
    storeRecord(record);
    // The next such form may be started offline.
    void fetchLastAnswers(record.template);
    await applyRecord(id, record);
  } catch (error) {
    if (hasCode(error, 'stale_revision')) await fetchAndReconcile(id);
    if (hasCode(error, 'template_changed', 'template_unavailable')) refresh('GET /templates/summaries');
    if (hasCode(error, 'template_changed')) {
      const latest = await api('GET /templates/:id', { params: { id: templateId } });
      updateDraft(id, (draft) => onLatestVersion(draft, latest));
    }
    throw error;
  }
}
