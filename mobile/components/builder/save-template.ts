import { checkTemplate, type FieldErrors, type TemplateDefinition, type WorkingCopy } from '@form-approval/core';
import { create } from 'zustand';

import { api } from '@/lib/api';
import { fieldErrors, hasCode, isUnreachable } from '@/lib/api/api-error';
import { apiQuery } from '@/lib/cache/queries';
import { queryClient } from '@/lib/cache/query-client';
import { refreshTemplates } from '@/lib/cache/templates';

import { editOf, setEdit, updateEdit, type TemplateEdit } from './template-edits';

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

/** Gives the very object that the screens will show, since the server's problems are tied to it. */
async function accept(saved: WorkingCopy): Promise<WorkingCopy> {
  const { queryKey } = workingCopyQuery(saved.id);
  // A read that set out before this write would put the older copy back.
  await queryClient.cancelQueries({ queryKey });
  const cached = queryClient.setQueryData<WorkingCopy>(queryKey, saved);
  refreshTemplates();
  return cached ?? saved;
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

async function putWorkingCopy(id: string, definition: TemplateDefinition, revision: number): Promise<WorkingCopy> {
  updateEdit(id, { unanswered: definition });
  try {
    const body = { ...definition, revision };
    const saved = await send(id, definition, api('PUT /templates/:id', { params: { id }, body }));
    updateEdit(id, { revision: saved.revision, unanswered: undefined });
    return saved;
  } catch (error) {
    if (!isUnreachable(error)) updateEdit(id, { unanswered: undefined });
    throw error;
  }
}

/**
 * The revision to build on. A save whose reply was lost is sent again first, which the server answers without a
 * conflict. The admin's own save would otherwise pass for someone else's.
 */
async function settledRevision(id: string, { unanswered, revision }: TemplateEdit): Promise<number> {
  try {
    return unanswered ? (await putWorkingCopy(id, unanswered, revision)).revision : revision;
  } catch (error) {
    if (hasCode(error, 'invalid', 'too_large')) return revision;
    throw error;
  }
}

export async function saveTemplate(id: string, edit: TemplateEdit): Promise<WorkingCopy> {
  const saved = await putWorkingCopy(id, edit.definition, await settledRevision(id, edit));
  // What was typed while the save was on its way stays, and builds on it.
  if (editOf(id)?.definition === edit.definition) setEdit(id, undefined);
  return saved;
}

export async function publishTemplate(id: string, edit: TemplateEdit): Promise<WorkingCopy> {
  const saved = await saveTemplate(id, edit);
  const body = { revision: saved.revision, uniqueName: true };
  const published = await send(id, saved, api('POST /templates/:id/publish', { params: { id }, body }));
  useFailedTries.setState({ [id]: undefined });
  return published;
}

/** Brings a retired template's last version back. The changes made since stay as they are, saved or not. */
export function restoreTemplate(id: string, { definition }: TemplateEdit): Promise<WorkingCopy> {
  const body = { withoutChanges: true, uniqueName: true };
  return send(id, definition, api('POST /templates/:id/publish', { params: { id }, body }));
}

/** Drops every change since the last publish, saved or not. */
export async function revertTemplate({ id, revision }: WorkingCopy): Promise<void> {
  const published = await api('GET /templates/:id', { params: { id } });
  await send(id, published, api('PUT /templates/:id', { params: { id }, body: { ...published, revision } }));
  setEdit(id, undefined);
}

export async function deleteTemplate(id: string): Promise<void> {
  await api('DELETE /templates/:id', { params: { id } });
  refreshTemplates();
}

export async function retireTemplate(id: string): Promise<WorkingCopy> {
  return accept(await api('POST /templates/:id/retire', { params: { id } }));
}
