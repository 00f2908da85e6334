import { referencesIn, resolveForm, type Reference } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { api } from '@/lib/api';
import { ApiError, hasCode } from '@/lib/api-error';
import { refresh } from '@/lib/queries';
import { storeRecord } from '@/lib/record-cache';
import { findDraft, updateDraft } from '@/stores/drafts';

import { inTurn } from './in-turn';
import { moveToTemplate } from './open-draft';
import { catchUp, reconcile } from './reconcile';
import { postAnswers, refusedFields, requireDraft, uploadMissingFiles } from './send';

/** The record once it holds the answers, or undefined if their round turns out to have been submitted already. */
async function saveAnswers(id: string, isRetry = false): Promise<FormRecord | undefined> {
  const { round, sent } = requireDraft(id);
  const isOver = (): boolean => findDraft(id)?.round !== round;
  // After a lost reply or a 409, only the record can tell an earlier save of ours from another device's.
  if (sent) await catchUp(id);
  if (isOver()) return undefined;
  try {
    const record = await postAnswers(id);
    if (record.round !== round) await reconcile(id, record);
    return isOver() ? undefined : record;
  } catch (error) {
    if (isRetry || !hasCode(error, 'stale_revision', 'conflict')) throw error;
    return saveAnswers(id, true);
  }
}

async function saveAll(id: string): Promise<{ record: FormRecord; absent: Reference[] } | undefined> {
  const { content, state, revision } = requireDraft(id);
  if (state === 'untouched') updateDraft(id, { state: revision > 0 ? 'saved' : 'changed' });
  const record = await saveAnswers(id);
  if (!record) return undefined;
  const absent = await uploadMissingFiles(record);
  if (findDraft(id)?.content === content) updateDraft(id, { state: 'saved' });
  return { record, absent };
}

/** Stores the draft and its files on the server, so that it follows the user. Safe to repeat. */
export async function saveDraft(id: string): Promise<void> {
  await inTurn(id, () => saveAll(id));
}

function refuseAbsentFiles({ template: { fields }, values }: FormRecord, absent: Reference[]): void {
  const shown = referencesIn(fields, resolveForm(fields, values).values, 'attachment');
  const needed = shown.filter((file) => absent.some(({ id }) => id === file.id));
  const message = 'A file here is not on this device. Remove it and attach it again.';
  if (needed.length > 0) throw refusedFields(Object.fromEntries(needed.map(({ path }) => [path, message])));
}

/** Saves, uploads what is missing, and submits. Safe to repeat. Once the form is in, its draft is gone. */
export function submitDraft(id: string): Promise<void> {
  return inTurn(id, async () => {
    const { edition } = requireDraft(id);
    const saved = await saveAll(id);
    if (!saved) return;
    // Nobody submits what they have not seen.
    if (requireDraft(id).edition !== edition) {
      throw new ApiError({
        error: 'stale_revision',
        message: 'This form has just changed. Check it and submit again.',
      });
    }
    const { round, revision, templateId } = saved.record;
    refuseAbsentFiles(saved.record, saved.absent);
    try {
      const record = await api('POST /records/:id/submit', { params: { id }, body: { round: round + 1, revision } });
      storeRecord(record);
      await reconcile(id, record);
    } catch (error) {
      if (hasCode(error, 'template_changed', 'template_unavailable')) refresh('GET /templates');
      if (hasCode(error, 'template_changed'))
        moveToTemplate(id, await api('GET /templates/:id', { params: { id: templateId } }));
      throw error;
    }
  });
}
