import { needsLastAnswer, type Template } from '@form-approval/core';

import { startContent, type LastAnswers } from '@/components/fields/default-facts';
import { EMPTY_CONTENT } from '@/components/fields/form-store';
import { apiQuery } from '@/lib/cache/queries';
import { queryClient } from '@/lib/cache/query-client';

import { newDraft, type Draft } from './draft';

/** On a poor connection the form opens with the last answers that the device has. */
const LONGEST_WAIT_MS = 1500;

function lastAnswersQuery({ id }: Template): ReturnType<typeof apiQuery<'GET /templates/:id/last-answers'>> {
  return apiQuery('GET /templates/:id/last-answers', { params: { id } });
}

export function usesLastAnswers({ fields }: Template): boolean {
  return fields.some(needsLastAnswer);
}

/** Brings the device's copy of the user's last answers up to date, if that can be done at once. It never fails. */
export async function fetchLastAnswers(template: Template): Promise<void> {
  if (!usesLastAnswers(template)) return;
  const query = { ...lastAnswersQuery(template), staleTime: 0, meta: { persist: !template.confidential } };
  await Promise.race([
    queryClient.query(query).catch(() => undefined),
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
