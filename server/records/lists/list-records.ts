import type { Page, Parsed, RecordSummary } from '@form-approval/core/api';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { listBrowsable, listCurrent } from '../../templates/find-templates';
import { END, recordIdAt } from '../positions';
import { browseOrder, browseView } from './browse';
import { earlier, readFilter } from './filters';
import { loadListedRecords } from './listed-records';
import { copiedView, myFormsView, participantView, toDoPositions } from './own-views';
import { nextCursorOf } from './page';
import { searchView } from './search-view';

type ListQuery = Parsed<'GET /records', 'query'>;
type FindPositions = (after: string | undefined, count: number) => Promise<string[]>;

async function positionFinder(
  services: Services,
  caller: Caller,
  { view, segment, ...filter }: Omit<ListQuery, 'cursor' | 'limit'>,
): Promise<FindPositions> {
  const orders = {
    todo: 'submitted',
    mine: 'submitted',
    handled: 'part',
    copied: 'part',
    browse: browseOrder(filter),
  } as const;
  const search = await readFilter(filter, orders[view], caller.directory);
  if (view === 'todo') {
    return (after, count) =>
      toDoPositions(caller, Object.keys(filter).length > 0 ? search : undefined, after ?? '', count);
  }
  const views = {
    mine: () => myFormsView(caller, segment),
    handled: () => participantView(caller, 'handled'),
    copied: async () => copiedView(caller, await listCurrent(services, caller.db)),
    browse: async () => browseView(caller, await listBrowsable(services, caller)),
  };
  const chosen = await views[view]();
  if (!chosen) return () => Promise.resolve([]);
  return (after, count) =>
    searchView(caller.db, chosen, { ...search, ceiling: earlier(search.ceiling, after ?? END) }, count);
}

/** Each view finds its positions in an index alone, and only one page of rows is then read. */
export async function listRecords(
  services: Services,
  caller: Caller,
  { cursor, limit, ...query }: ListQuery,
): Promise<Page<RecordSummary>> {
  const { db, directory, user } = caller;
  const findPositions = await positionFinder(services, caller, query);
  const items: RecordSummary[] = [];
  let after = cursor;
  // Others take the places of rows that are kept from the caller, so that not even a cursor tells of them.
  do {
    const positions = await findPositions(after, limit + 1);
    const listed = await loadListedRecords(services, db, directory, positions.map(recordIdAt));
    for (const position of positions) {
      const record = listed.get(recordIdAt(position));
      if (record && !record.isKeptFrom(user.id)) items.push({ ...record.row, position });
    }
    after = positions[limit];
  } while (after !== undefined && items.length <= limit);
  return {
    items: items.slice(0, limit),
    nextCursor: nextCursorOf(
      items.map(({ position }) => position),
      limit,
    ),
  };
}
