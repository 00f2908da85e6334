import { listIdsOfDefaults, needsLastAnswer, type Template } from '@form-approval/core';

import { startContent, type LastAnswers } from '@/components/fields/default-facts';
import { EMPTY_CONTENT } from '@/components/fields/form-state';
import { loadLists, useKeptLists } from '@/lib/cache/kept-lists';
import { apiQuery } from '@/lib/cache/queries';
import { queryClient } from '@/lib/cache/query-client';

import { newDraft, type Draft } from './draft';

/** On a poor connection the form opens with the last answers and the lists that the device has. */
const LONGEST_WAIT_MS = 1500;

function lastAnswersQuery({ id }: Template): ReturnType<typeof apiQuery<'GET /templates/:id/last-answers'>> {
  return apiQuery('GET /templates/:id/last-answers', { params: { id } });
}

function missingListIds({ fields }: Template): string[] {
  return listIdsOfDefaults(fields).filter((id) => !useKeptLists.getState().lists.has(id));
}

/** Whether the template's defaults need nothing that has to be loaded first. */
export function canStartAtOnce(template: Template): boolean {
  return !template.fields.some(needsLastAnswer) && missingListIds(template).length === 0;
}

/** Brings the device's copy of the user's last answers up to date. It never fails. */
export async function fetchLastAnswers(template: Template): Promise<void> {
  if (!template.fields.some(needsLastAnswer)) return;
  const query = { ...lastAnswersQuery(template), staleTime: 0, meta: { persist: !template.confidential } };
  await queryClient.query(query).catch(() => undefined);
}

/** Loads what the template's defaults need, as far as that can be done at once. */
export async function prepareDefaults(template: Template): Promise<void> {
  await Promise.race([
    Promise.allSettled([fetchLastAnswers(template), loadLists(missingListIds(template))]),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS)),
  ]);
}

export function keptLastAnswers(template: Template): LastAnswers | undefined {
  return queryClient.getQueryData(lastAnswersQuery(template).queryKey);
}

/** A form as it is started. This is the one time that its defaults are filled in. */
export function blankDraft(id: string, template: Template): Draft {
  return newDraft(id, template, { ...EMPTY_CONTENT, ...startContent(template.fields, keptLastAnswers(template)) });
}
