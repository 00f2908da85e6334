import { SEGMENT_OF } from '@form-approval/core';
import type { ListUpdate, Page, RecordSummary, Sent } from '@form-approval/core/api';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';

import { coalesce } from '@/lib/coalesce';

import { queryClient } from './query-client';
import { fetchAgain, isDealtWith, LIST_REFRESH_GAP_MS } from './record-cache';

/** A list that has shrunk to fewer rows than this, and has more on the server, is fetched again. */
const SCREENFUL = 10;

type RecordList = InfiniteData<Page<RecordSummary>>;
type ListQuery = Sent<'GET /records', 'query'>;

const outdatedKeys = new Map<string, QueryKey>();
const fetchOutdated = coalesce(() => {
  const keys = [...outdatedKeys.values()];
  outdatedKeys.clear();
  return Promise.all(keys.map(fetchAgain));
}, LIST_REFRESH_GAP_MS);

function fetchSoon(queryKey: QueryKey): void {
  outdatedKeys.set(JSON.stringify(queryKey), queryKey);
  fetchOutdated();
}

/** Changes each cached answer of an endpoint in place. One that was out of date already is also fetched. */
export function patchAnswers<Data>(queryKey: QueryKey, patch: (data: Data, key: QueryKey) => Data | undefined): void {
  function apply({ queryKey: key, state }: Query): void {
    if (state.data !== undefined) queryClient.setQueryData(key, patch(state.data as Data, key));
    if (state.fetchStatus === 'idle' && (state.isInvalidated || state.error)) fetchSoon(key);
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    apply(query);
    if (query.state.fetchStatus === 'idle') continue;
    // The answer that is on its way may have been read before the change, so it is patched too.
    const arrival = queryClient.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    void arrival.then(() => queryClient.getQueryCache().get(query.queryHash) === query && apply(query));
  }
}

/** Takes a record's row out, and puts `row` on the page that covers its position, if that page is loaded. */
function withRow(list: RecordList, id: string, row: RecordSummary | undefined, order: 1 | -1): RecordList {
  const compare = (a: string, b: string): number => order * (Number(a > b) - Number(a < b));
  const pages = list.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) }));
  const page = row && pages.find(({ nextCursor }) => nextCursor === null || compare(row.position, nextCursor) <= 0);
  if (row && page) page.items = [...page.items, row].sort((a, b) => compare(a.position, b.position));
  return { ...list, pages };
}

function passesFilters(row: NonNullable<ListUpdate['row']>, query: ListQuery): boolean {
  const { templateId = row.templateId, status = row.status, segment = SEGMENT_OF[row.status] } = query;
  return templateId === row.templateId && status === row.status && segment === SEGMENT_OF[row.status];
}

function patchList(
  list: RecordList,
  queryKey: QueryKey,
  id: string,
  { row, positions }: ListUpdate,
): RecordList | undefined {
  const [, { query }] = queryKey as [string, { query: ListQuery }];
  const { view = 'mine', q, from, to, closedFrom, closedTo } = query;
  const rows = list.pages.flatMap(({ items }) => items);
  const held = rows.find((item) => item.id === id);
  if (held && row && held.seq > row.seq) return undefined;

  const isByPart = view === 'handled' || view === 'copied';
  const mayBeInView = isByPart ? view === 'handled' || row?.status === 'approved' : positions[view] !== undefined;
  const belongs = row && mayBeInView && passesFilters(row, query) && !(view === 'todo' && isDealtWith(row));
  if (!belongs) {
    if (held && rows.length <= SCREENFUL && list.pages.at(-1)?.nextCursor) fetchSoon(queryKey);
    return held && withRow(list, id, undefined, 1);
  }
  // A resubmit or a save brings new values, which may no longer match.
  if (q && held && (held.round !== row.round || held.revision !== row.revision)) fetchSoon(queryKey);
  // Only the server can tell whether a record has come into a search, a range of dates, Handled or Copied.
  const position = isByPart || (q ?? from ?? to ?? closedFrom ?? closedTo) ? held?.position : positions[view];
  if (position !== undefined) return withRow(list, id, { ...row, position }, view === 'todo' ? 1 : -1);
  fetchSoon(queryKey);
  return undefined;
}

/** Puts a changed record's row into the cached lists that hold it now, and takes it out of the others. */
export function applyListUpdate(recordId: string, update: ListUpdate): void {
  patchAnswers<RecordList>(['GET /records'], (list, queryKey) => patchList(list, queryKey, recordId, update));
  patchAnswers(['GET /records/counts'], () => update.counts);
  fetchSoon(['GET /records/waiting']);
}
