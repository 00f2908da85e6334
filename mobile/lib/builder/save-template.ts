import { checkTemplate, type FieldErrors, type TemplateDefinition, type WorkingCopy } from '@form-approval/core';
import { create } from 'zustand';

import { api } from '@/lib/api';
import { fieldErrors, hasCode } from '@/lib/api-error';
import { apiQuery, refresh } from '@/lib/queries';
import { queryClient } from '@/lib/query-client';
import { editOf, setEdit, type TemplateEdit } from '@/stores/template-edits';

/** The last try that failed. Problems show from then on, and not while a template is first being written. */
interface FailedTry {
  definition: TemplateDefinition;
  serverErrors: FieldErrors;
}

const useFailedTries = create<Record<string, FailedTry | undefined>>(() => ({}));

export function workingCopyQuery(id: string): ReturnType<typeof apiQuery<'GET /templates/:id/working-copy'>> {
  return apiQuery('GET /templates/:id/working-copy', { params: { id } });
}

/** Messages by path, such as `fields.2.options`. The server's last only until the next change, which may move them. */
export function useProblems(id: string, definition: TemplateDefinition): FieldErrors {
  const failed = useFailedTries((tries) => tries[id]);
  if (!failed) return {};
  return { ...(failed.definition === definition && failed.serverErrors), ...checkTemplate(definition) };
}

export function showProblems(id: string, definition: TemplateDefinition, serverErrors: FieldErrors = {}): void {
  useFailedTries.setState({ [id]: { definition, serverErrors } });
}

async function accept(saved: WorkingCopy): Promise<WorkingCopy> {
  const { queryKey } = workingCopyQuery(saved.id);
  // A read that set out before this write would put the older copy back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, saved);
  refresh('GET /templates', 'GET /templates/:id', 'GET /templates/browsable');
  return saved;
}

async function send(id: string, definition: TemplateDefinition, call: Promise<WorkingCopy>): Promise<WorkingCopy> {
  try {
    return await accept(await call);
  } catch (error) {
    if (hasCode(error, 'invalid')) showProblems(id, definition, fieldErrors(error));
    if (hasCode(error, 'stale_revision')) await queryClient.query({ ...workingCopyQuery(id), staleTime: 0 });
    throw error;
  }
}

export async function saveTemplate(id: string, { definition, revision }: TemplateEdit): Promise<WorkingCopy> {
  const body = { ...definition, revision };
  const saved = await send(id, definition, api('PUT /templates/:id', { params: { id }, body }));
  // What was typed while the save was on its way stays, and builds on it.
  const latest = editOf(id)?.definition ?? definition;
  setEdit(id, latest === definition ? undefined : { definition: latest, revision: saved.revision });
  return saved;
}

export async function publishTemplate(id: string, edit: TemplateEdit): Promise<WorkingCopy> {
  const { revision } = await saveTemplate(id, edit);
  const call = api('POST /templates/:id/publish', { params: { id }, body: { revision } });
  const published = await send(id, edit.definition, call);
  useFailedTries.setState({ [id]: undefined });
  return published;
}

/** Drops every change since the last publish, saved or not. */
export async function revertTemplate({ id, revision }: WorkingCopy): Promise<void> {
  const published = await api('GET /templates/:id', { params: { id } });
  await send(id, published, api('PUT /templates/:id', { params: { id }, body: { ...published, revision } }));
  setEdit(id, undefined);
}

export async function deleteTemplate(id: string): Promise<void> {
  await api('DELETE /templates/:id', { params: { id } });
  refresh('GET /templates');
}

export async function retireTemplate(id: string): Promise<WorkingCopy> {
  return accept(await api('POST /templates/:id/retire', { params: { id } }));
}
