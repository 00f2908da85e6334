import { startFromCopy } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { router } from 'expo-router';

import { currentDefaultFacts } from '@/components/fields/default-facts';
import { EMPTY_CONTENT } from '@/components/fields/form-state';
import { currentKeptTemplate, findTemplate } from '@/lib/cache/kept-templates';
import { queryClient } from '@/lib/cache/query-client';
import { cachedRecord, recordQuery } from '@/lib/cache/record-cache';
import { newId } from '@/lib/ids';

import { blankDraft, canStartAtOnce, prepareDefaults } from './blank-draft';
import { draftOf, newDraft, type Draft } from './draft';
import { findDraft, loadDrafts, putDraft } from './draft-store';

/** Opens Form Fill on a blank form. Nothing is stored until the user fills something in. */
export function startForm(templateId: string): void {
  const id = newId();
  const template = currentKeptTemplate(templateId);
  if (template && canStartAtOnce(template)) putDraft(blankDraft(id, template));
  // With the template in it, the address survives a reload, and the screen fetches one that the device lacks.
  router.push(`/fill/${id}?template=${templateId}`);
}

/** "Use as a new form": opens Form Fill on a new draft with the values of one of the user's own records. */
export function startFromRecord({ template, values, people, serialNo, snapshot }: FormRecord): void {
  const copied = startFromCopy(template.fields, values, currentDefaultFacts());
  const draft = newDraft(newId(), template, { ...EMPTY_CONTENT, people, values: copied });
  const notes = [
    `Copied from ${serialNo ?? 'a draft'}`,
    'Check each answer. Files, signatures, locations and declarations are not copied.',
  ];
  putDraft({ ...draft, isKept: true, notes, currency: snapshot?.currency });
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
  const draft = templateId ? await startDraft(id, templateId) : await fetchDraft(id);
  // Another screen may have opened it meanwhile.
  if (draft && !findDraft(id)) putDraft(draft);
}

async function startDraft(id: string, templateId: string): Promise<Draft> {
  const template = await findTemplate(templateId);
  await prepareDefaults(template);
  return blankDraft(id, template);
}

async function fetchDraft(id: string): Promise<Draft | undefined> {
  const cached = cachedRecord(id);
  const record = cached?.actions.includes('edit') ? cached : await queryClient.query(recordQuery(id));
  return record.actions.includes('edit') ? draftOf(record) : undefined;
}
