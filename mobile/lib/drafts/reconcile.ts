import { changedFields, isEditable, resolveForm, withUntickedBoxes } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { hashKey } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';
import { hasCode } from '@/lib/api-error';
import { queryClient } from '@/lib/query-client';
import { recordQuery } from '@/lib/record-cache';
import { discardDraft, findDraft, putDraft, updateDraft } from '@/stores/drafts';

import { draftOf, type Answers, type Draft } from './draft';
import { keepCopy } from './keep-copy';
import { postAnswers, uploadMissingFiles } from './send';

/** Whether the record holds nothing but what this device has saved or seen. */
function isOwnWork({ template, revision, sent, content }: Draft, record: FormRecord): boolean {
  const spell = ({ values, urgent }: Answers): string => hashKey([withUntickedBoxes(template.fields, values), urgent]);
  return record.revision === revision || [sent, content].some((own) => own && spell(own) === spell(record));
}

function takeServerCopy(draft: Draft, record: FormRecord): void {
  const copy = { ...draftOf(record), edition: draft.edition + 1 };
  const notes = record.round === draft.round ? ['This form now shows what was saved on another device.'] : [];
  putDraft(draft.state === 'untouched' ? copy : { ...copy, state: 'saved', notes });
}

/** The form stays as this device has it, and what the other device saved becomes a second draft. */
async function keepBoth(id: string, record: FormRecord): Promise<void> {
  const copyId = await keepCopy(draftOf(record), 'This is the copy that was saved on another device.');
  const note = 'This form was also changed on another device. That copy is kept in My Forms, under Draft.';
  updateDraft(id, { revision: record.revision, sent: undefined, notes: [...(findDraft(id)?.notes ?? []), note] });
  showToast(note, { tone: 'warning' });
  try {
    await uploadMissingFiles(await postAnswers(copyId));
  } catch {
    // It is safe on this device, and goes to the server with its next save.
  }
}

/** The round that this draft was for has been submitted: from here with the reply lost, or from another device. */
async function closeRound(draft: Draft, record: FormRecord): Promise<void> {
  const { fields } = draft.template;
  const submitted = record.earlierRounds.find(({ round }) => round === draft.round + 1)?.values ?? record.values;
  const { values } = resolveForm(fields, withUntickedBoxes(fields, draft.content.values));
  if (draft.state === 'changed' && changedFields(fields, submitted, values).length > 0) {
    await keepCopy(draft, `These changes were made after ${record.serialNo ?? 'the form'} had been submitted.`);
    showToast('This form was already submitted. Your later changes are kept as a new draft.', { tone: 'warning' });
  }
  if (isEditable(record)) takeServerCopy(draft, record);
  else discardDraft(draft.id);
}

/** Brings the device's draft into line with the server's record, and loses nothing of either. */
export async function reconcile(id: string, record: FormRecord | undefined): Promise<void> {
  const draft = findDraft(id);
  if (!draft) return;
  if (!record) {
    if (draft.state === 'changed') updateDraft(id, { revision: 0, sent: undefined });
    else discardDraft(id);
  } else if (record.round !== draft.round) await closeRound(draft, record);
  else if (isOwnWork(draft, record)) updateDraft(id, { revision: record.revision, sent: undefined });
  else if (draft.state === 'changed') await keepBoth(id, record);
  else takeServerCopy(draft, record);
}

/** Asks the server what has become of the draft, and reconciles. Gives the record, unless there is none. */
export async function catchUp(id: string): Promise<FormRecord | undefined> {
  const record = await api('GET /records/:id', { params: { id } }).catch((error: unknown) => {
    if (hasCode(error, 'not_found')) return undefined;
    throw error;
  });
  if (record) queryClient.setQueryData(recordQuery(id).queryKey, record);
  await reconcile(id, record);
  return record;
}
