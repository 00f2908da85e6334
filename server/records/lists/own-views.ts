import {
  copyScopeOf,
  isInBrowseScope,
  SEGMENT_OF,
  SEGMENTS,
  type Segment,
  type TemplateOutline,
} from '@form-approval/core';
import { sql } from 'kysely';
import { hasWords } from '../../db/search-index';
import type { ParticipantRow } from '../../db/tables/forms';
import type { Caller } from '../../sessions/authenticate';
import { ownPositionIn, recordIdIn } from '../positions';
import { browseView } from './browse';
import { matching, newestOf, within, type Condition, type Search } from './filters';
import type { View } from './search-view';

/** To Do has an order of its own, and is short enough to check each of its records. */
export async function toDoPositions(
  { db, user }: Caller,
  search: Search | undefined,
  after: string,
  count: number,
): Promise<string[]> {
  let query = db.selectFrom('tasks').select('position').where('approverId', '=', user.id).where('position', '>', after);
  if (search) {
    const { serial, applicantIds, words, ...filters } = search;
    const entry = db
      .selectFrom('searchEntries')
      .where('searchEntries.position', '=', sql.ref<string>('records.position'));
    const ways: Condition[] = [matching(db, { serial, applicantIds })];
    if (words.length > 0) ways.push(() => entry.select(hasWords(db, words).as('passes')).$asScalar());
    query = query.where(
      db
        .selectFrom('records')
        .select((eb) =>
          eb
            .and([matching(db, filters)(eb), within('records.position', search), eb.or(ways.map((way) => way(eb)))])
            .as('passes'),
        )
        .where('records.id', '=', sql.ref<string>('tasks.recordId'))
        .$asScalar(),
    );
  }
  return (await query.orderBy('position').limit(count).execute()).map(({ position }) => position);
}

export function myFormsView({ db, user }: Caller, chosen: Segment | undefined): View {
  return {
    holds: (eb) => eb.and({ applicantId: user.id, segment: chosen }),
    async newest(search, count) {
      const only = chosen ?? (search.status && SEGMENT_OF[search.status]);
      const own = db.selectFrom('records').select('position').where('applicantId', '=', user.id);
      const newest = own
        .where(matching(db, search))
        .where(within('position', search))
        .orderBy('position', 'desc')
        .limit(count);
      const bySegment = await Promise.all(
        (only ? [only] : SEGMENTS).map((segment) => newest.where('segment', '=', segment).execute()),
      );
      return newestOf(
        bySegment.flat().map(({ position }) => position),
        count,
      );
    },
  };
}

/** The records in which the caller has had this part, the latest part first. `isReadable` may leave some out. */
export function participantView({ db, user }: Caller, part: ParticipantRow['part'], isReadable?: Condition): View {
  const own = db
    .selectFrom('participants')
    .select('partPosition')
    .where('userId', '=', user.id)
    .where('part', '=', part);
  const positionsIn = async (query: typeof own): Promise<string[]> =>
    (await query.execute()).map(({ partPosition }) => partPosition);
  const holds: Condition = isReadable ?? ((eb) => eb.and([]));
  return {
    holds,
    positionsOf: (ownPositions) => positionsIn(own.where(db.isAmong('position', ownPositions))),
    newest({ floor, ceiling, submitted, applicantIds, templateId, status, closed, serial }, count) {
      let query = own.where(within('partPosition', { floor, ceiling }));
      if (submitted) query = query.where(within(ownPositionIn('partPosition'), submitted));
      if (applicantIds) query = query.where(db.isAmongUnindexed('applicantId', applicantIds));
      if (isReadable ?? templateId ?? status ?? closed ?? serial) {
        const matches = matching(db, { templateId, status, closed, serial });
        query = query.where(
          db
            .selectFrom('records')
            .select((eb) => eb.and([holds(eb), matches(eb)]).as('passes'))
            .where('records.id', '=', recordIdIn('participants.partPosition'))
            .$asScalar(),
        );
      }
      return positionsIn(query.orderBy('partPosition', 'desc').limit(count));
    },
  };
}

/** The forms that were copied to the caller, for as long as their template's copy-to lets them read those. */
export function copiedView(caller: Caller, templates: TemplateOutline[]): View | undefined {
  const copying = templates.flatMap((template) => {
    const scope = copyScopeOf(template);
    return scope && isInBrowseScope(scope, caller.user, caller.directory) ? { ...template, browseScope: scope } : [];
  });
  return copying.length > 0 ? participantView(caller, 'copied', browseView(caller, copying).holds) : undefined;
}
