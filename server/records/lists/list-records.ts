import { SEGMENT_OF, SEGMENTS, type Segment } from '@form-approval/core';
import type { Page, Parsed, RecordSummary, Reply } from '@form-approval/core/api';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { listBrowsable } from '../../templates/find-templates';
import { END } from '../positions';
import { browsePositions } from './browse';
import { earlier, matching, readFilter, within, type Search } from './filters';
import { pageAt } from './page';
import { summarize } from './summaries';

/** Each view finds its positions in an index alone, and only one page of rows is then read. */
export async function listRecords(
  services: Services,
  caller: Caller,
  { view, segment, cursor, limit, ...filter }: Parsed<'GET /records', 'query'>,
): Promise<Page<RecordSummary>> {
  const search = readFilter(filter, caller.directory);
  const olderThanCursor = { ...search, ceiling: earlier(search.ceiling, cursor ?? END) };
  const count = limit + 1;

  const views = {
    todo: () => toDoPositions(caller, Object.keys(filter).length > 0 ? search : undefined, cursor ?? '', count),
    mine: () => ownPositions(caller, olderThanCursor, segment, count),
    browse: async () => browsePositions(caller.db, await listBrowsable(services, caller), olderThanCursor, count),
  };
  return pageAt(services, caller.db, await views[view](), limit, (listed) => summarize(listed, caller.directory));
}

async function toDoPositions(
  { db, user }: Caller,
  search: Search | undefined,
  after: string,
  count: number,
): Promise<string[]> {
  let query = db.selectFrom('tasks').select('position').where('approverId', '=', user.id).where('position', '>', after);
  if (search) {
    query = query.where((eb) =>
      eb.exists(
        eb
          .selectFrom('records')
          .select('records.id')
          .whereRef('records.id', '=', 'tasks.recordId')
          .where(matching(db, search))
          .where(within(search)),
      ),
    );
  }
  return (await query.orderBy('position').limit(count).execute()).map(({ position }) => position);
}

async function ownPositions(
  { db, user }: Caller,
  search: Search,
  chosen: Segment | undefined,
  count: number,
): Promise<string[]> {
  const only = chosen ?? (search.status && SEGMENT_OF[search.status]);
  const bySegment = await Promise.all(
    (only ? [only] : SEGMENTS).map((segment) =>
      db
        .selectFrom('records')
        .select('position')
        .where('applicantId', '=', user.id)
        .where('segment', '=', segment)
        .where(matching(db, search))
        .where(within(search))
        .orderBy('position', 'desc')
        .limit(count)
        .execute(),
    ),
  );
  const positions = bySegment.flat().map(({ position }) => position);
  return positions.sort().reverse().slice(0, count);
}

export function countRecords({ db, user }: Caller): Promise<Reply<'GET /records/counts'>> {
  const count = db.fn.countAll<number>().as('count');
  return db
    .selectNoFrom([
      db.selectFrom('tasks').select(count).where('approverId', '=', user.id).as('todo'),
      db
        .selectFrom('records')
        .select(count)
        .where('applicantId', '=', user.id)
        .where('segment', '=', 'returned')
        .as('returned'),
    ])
    .$castTo<Reply<'GET /records/counts'>>()
    .executeTakeFirstOrThrow();
}
