import { isClosed } from '@form-approval/core';
import type { EndpointName, FormRecord, Page, RecordSummary } from '@form-approval/core/api';
import { replaceEqualDeep, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { apiPath } from '@/lib/api';
import { callServer } from '@/lib/api/http';
import { coalesce } from '@/lib/coalesce';

import { apiQuery } from './queries';
import { queryClient } from './query-client';

const LISTS: EndpointName[] = ['GET /records', 'GET /records/counts', 'GET /records/waiting'];
/** Keeps a storm of changes well inside the limit on calls. */
export const LIST_REFRESH_GAP_MS = 400;

function isOlder(copy: FormRecord, than: FormRecord): boolean {
  return (copy.version - than.version || copy.revision - than.revision) < 0;
}

// Replies overtake one another. Whichever way a copy reaches the cache, it never replaces a newer one.
queryClient.setQueryDefaults(['GET /records/:id'], {
  structuralSharing: (held, arrived) =>
    held && isOlder(arrived as FormRecord, held as FormRecord) ? held : replaceEqualDeep(held, arrived),
});

export function recordQuery(id: string): ReturnType<typeof apiQuery<'GET /records/:id'>> {
  return apiQuery('GET /records/:id', { params: { id } });
}

export function cachedRecord(id: string): FormRecord | undefined {
  return queryClient.getQueryData(recordQuery(id).queryKey);
}

/** Whether a row of To Do is known to be dealt with. A list that was on its way during the decision still holds it. */
export function isDealtWith({ id, seq }: Pick<RecordSummary, 'id' | 'seq'>): boolean {
  const record = cachedRecord(id);
  return record !== undefined && record.version > seq && !record.actions.includes('approve');
}

/** The record with all of its history. It may be very large, so it is not cached. */
export async function wholeRecordOf(record: FormRecord): Promise<FormRecord> {
  if (!record.partial) return record;
  return callServer({ url: apiPath('GET /records/:id', { id: record.id }), headers: { Prefer: 'whole-records' } });
}

export function prefetchRecord(id: string): void {
  // The screen that needs the record reports a failure.
  queryClient.query(recordQuery(id)).catch(() => undefined);
}

/** Fetches what is on screen again. Unlike `refresh`, it also follows up a first load that began before the change. */
export async function fetchAgain(queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries({ queryKey });
}

/** To Do, its badge, My Forms, Browse and the admins' waiting list. */
export const refreshRecordLists = coalesce(
  () => Promise.all(LISTS.map((name) => fetchAgain([name]))),
  LIST_REFRESH_GAP_MS,
);

/** The server ends a user's stream when they may have lost a right to browse. A closed form has no stream of its own. */
export function recheckAccess(): void {
  void queryClient.invalidateQueries({ queryKey: ['GET /templates/browsable'] });
  void queryClient.invalidateQueries({
    queryKey: ['GET /records/:id'],
    predicate: ({ state }) => state.data !== undefined && isClosed(state.data as FormRecord),
  });
}

export function keepRecord(record: FormRecord): void {
  queryClient.setQueryData(recordQuery(record.id).queryKey, record);
}

/** Takes the server's reply to a save or an action: Form Detail shows it at once, and the lists follow. */
export function storeRecord(record: FormRecord): void {
  keepRecord(record);
  if (!record.actions.includes('approve')) dropFromTodo(record.id);
  refreshRecordLists();
}

function dropFromTodo(id: string): void {
  queryClient.setQueriesData<InfiniteData<Page<RecordSummary>>>(
    { queryKey: ['GET /records', { query: { view: 'todo' } }, 'pages'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
      },
  );
}
