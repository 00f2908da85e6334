import { copyValues, moveDraft, type Template } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { router } from 'expo-router';

import { api } from '@/lib/api';
import { hasCode } from '@/lib/api-error';
import { newId } from '@/lib/ids';
import { queryClient } from '@/lib/query-client';
import { cachedRecord, recordQuery, refreshRecordLists } from '@/lib/record-cache';
import { findTemplate } from '@/lib/templates';
import { discardDraft, findDraft, loadDrafts, putDraft, updateDraft } from '@/stores/drafts';
import { EMPTY_CONTENT } from '@/stores/form';

import { draftOf, mayBeOnServer, newDraft } from './draft';
import { inTurn } from './in-turn';

/** Opens Form Fill on a blank form. Nothing is stored until the user fills something in. */
export function startForm(template: Template): void {
  const draft = newDraft(newId(), template);
  putDraft(draft);
  // With the template in it, the address survives a reload.
  router.push(`/fill/${draft.id}?template=${template.id}`);
}

/** "Use as a new form": opens Form Fill on a new draft with the values of one of the user's own records. */
export function startFromRecord({ template, values, people, serialNo }: FormRecord): void {
  const draft = newDraft(newId(), template, { ...EMPTY_CONTENT, people, values: copyValues(template.fields, values) });
  const notes = [
    `Copied from ${serialNo ?? 'a draft'}`,
    'Check each answer. Files, signatures and locations are not copied.',
  ];
  putDraft({ ...draft, state: 'changed', notes });
  router.push(`/fill/${draft.id}`);
}

/** Opens Form Fill on a listed draft. If the device has its record, no loading screen comes first. */
export function resumeDraft(id: string): void {
  const record = cachedRecord(id);
  if (!findDraft(id) && record?.actions.includes('edit')) putDraft(draftOf(record));
  router.push(`/fill/${id}`);
}

/** Makes the draft ready: the device's own, a blank one of that template, or the server's, if the user may edit it. */
export async function openDraft(id: string, templateId: string | undefined): Promise<void> {
  await loadDrafts(id);
  if (findDraft(id)) return;
  if (templateId) {
    putDraft(newDraft(id, await findTemplate(templateId)));
    return;
  }
  const cached = cachedRecord(id);
  const record = cached?.actions.includes('edit') ? cached : await queryClient.query(recordQuery(id));
  if (record.actions.includes('edit')) putDraft(draftOf(record));
}

/** A form that has never been submitted follows its template's latest version. */
export function moveToTemplate(id: string, template: Template): void {
  const draft = findDraft(id);
  if (!draft || draft.round > 0 || template.version <= draft.template.version) return;
  const { values, changes } = moveDraft(draft.template.fields, template.fields, draft.content.values);
  const isBlankForm = draft.state === 'untouched' && draft.revision === 0;
  const told = isBlankForm || changes.length === 0 ? [] : ['This form has a new version.', ...changes];
  updateDraft(id, {
    template,
    content: { ...draft.content, values },
    edition: draft.edition + 1,
    notes: [...draft.notes, ...told],
  });
}

/** Deletes a draft here and on the server. One that the server never had can be deleted offline. */
export function deleteDraft(id: string): Promise<void> {
  return inTurn(id, async () => {
    const draft = findDraft(id);
    if (!draft || mayBeOnServer(draft)) {
      await api('DELETE /records/:id', { params: { id } }).catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      });
    }
    queryClient.removeQueries({ queryKey: recordQuery(id).queryKey });
    discardDraft(id);
    refreshRecordLists();
  });
}
