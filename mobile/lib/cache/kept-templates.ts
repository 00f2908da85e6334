// The whole templates that the device keeps, so that their forms start at once and with no network.
import { listIdsOf, summarizeTemplate, type Template, type TemplateSummary } from '@form-approval/core';
import type { Page } from '@form-approval/core/api';
import { create } from 'zustand';

import { api } from '@/lib/api';
import { isUnreachable } from '@/lib/api/api-error';
import { currentOwner } from '@/stores/session';

import { bulkStorage } from './bulk-storage';
import { forgetKeptLists, loadLists } from './kept-lists';
import { inBatches, likelyTemplates } from './likely-templates';
import { queryClient } from './query-client';
import { templateQuery, templatesQuery } from './templates';

/** Raise it when a stored template would no longer suit the app. They are then fetched again. */
const FORMAT = 1;
const STORAGE_NAME = 'templates';
const RELEASED_LIST_KEY = ['GET /templates', {}];

interface Stored {
  format: number;
  owner: string;
  templates: Template[];
}

const useKept = create<{ templates: Template[] }>(() => ({ templates: [] }));

let opening: Promise<void> | undefined;
let keeping = Promise.resolve();

/** A template that cannot be kept costs only its use offline. */
const ignoreFailure = (): void => undefined;

function keptTemplate(id: string): Template | undefined {
  return useKept.getState().templates.find((template) => template.id === id);
}

function isUpToDate({ id, version }: TemplateSummary): boolean {
  return (keptTemplate(id)?.version ?? 0) >= version;
}

async function keepOnly(templates: Template[]): Promise<void> {
  useKept.setState({ templates });
  await bulkStorage.write(
    STORAGE_NAME,
    JSON.stringify({ format: FORMAT, owner: currentOwner(), templates } satisfies Stored),
  );
}

async function readStorage(): Promise<void> {
  const { format, owner, templates } = JSON.parse((await bulkStorage.read(STORAGE_NAME)) ?? '{}') as Partial<Stored>;
  if (templates && format === FORMAT && owner === currentOwner()) useKept.setState({ templates });
}

/** Version 0.1.0 cached one list of whole templates. It becomes the brief list and the kept templates. */
async function adoptReleasedList(): Promise<void> {
  const { data, dataUpdatedAt: updatedAt } = queryClient.getQueryState<Page<Template>>(RELEASED_LIST_KEY) ?? {};
  if (!data) return;
  const items = data.items.map((one) => summarizeTemplate({ ...one, size: JSON.stringify(one).length }));
  queryClient.setQueryData(templatesQuery.queryKey, (listed) => listed ?? { items, nextCursor: null }, { updatedAt });
  await keepOnly(data.items);
  queryClient.removeQueries({ queryKey: RELEASED_LIST_KEY, exact: true });
}

/** Reads them from the device. It never fails, and is safe to call again. */
export function openKeptTemplates(): Promise<void> {
  return (opening ??= readStorage().catch(ignoreFailure).then(adoptReleasedList).catch(ignoreFailure));
}

/** Their shared lists go with them. */
export async function eraseKeptTemplates(): Promise<void> {
  opening = undefined;
  useKept.setState({ templates: [] });
  forgetKeptLists();
  await bulkStorage.erase();
}

async function bringInLine(wanted: TemplateSummary[]): Promise<void> {
  const { templates } = useKept.getState();
  const stillWanted = templates.filter(({ id }) => wanted.some((one) => one.id === id));
  if (stillWanted.length < templates.length) await keepOnly(stillWanted);

  for (const batch of inBatches(wanted.filter((one) => !isUpToDate(one)))) {
    const { items } = await api('GET /templates', { query: { ids: batch.map(({ id }) => id).join() } });
    const others = useKept.getState().templates.filter(({ id }) => !batch.some((one) => one.id === id));
    await keepOnly([...others, ...items]).catch(ignoreFailure);
  }
  await loadLists(listIdsOf(useKept.getState().templates.flatMap(({ fields }) => fields)));
}

/** Fetches, in the background, the likely templates that are missing or out of date, and drops the others. */
export function keepLikelyTemplates(listed: readonly TemplateSummary[], recentIds: readonly string[]): void {
  const opened = openKeptTemplates();
  keeping = Promise.all([opened, keeping])
    // The session may have ended during the wait.
    .then(() => (opening === opened ? bringInLine(likelyTemplates(listed, recentIds)) : undefined))
    .catch(ignoreFailure);
}

export function useIsTemplateKept(id: string): boolean {
  return useKept(({ templates }) => templates.some((template) => template.id === id));
}

/** The kept template, unless a later version is known to be out. */
export function currentKeptTemplate(id: string): Template | undefined {
  const listed = queryClient.getQueryData(templatesQuery.queryKey)?.items.find((template) => template.id === id);
  return listed && isUpToDate(listed) ? keptTemplate(id) : undefined;
}

/** The latest version that can be had. A draft on an earlier one moves on once the server is in reach. */
export async function findTemplate(id: string): Promise<Template> {
  await openKeptTemplates();
  try {
    return currentKeptTemplate(id) ?? (await queryClient.query({ ...templateQuery(id), meta: { persist: false } }));
  } catch (error) {
    const earlier = keptTemplate(id);
    if (earlier && isUnreachable(error)) return earlier;
    throw error;
  }
}
