import { SEGMENT_OF, SEGMENTS, type Segment } from '@form-approval/core';
import { sql } from 'kysely';
import { hasWords } from '../../db/search-index';
import type { ParticipantRow } from '../../db/tables/forms';
import type { Caller } from '../../sessions/authenticate';
import { recordIdIn } from '../positions';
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
          eb.and([matching(db, filters)(eb), within(search)(eb), eb.or(ways.map((way) => way(eb)))]).as('passes'),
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
      const newest = own.where(matching(db, search)).where(within(search)).orderBy('position', 'desc').limit(count);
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

/** The records in which the caller has had this part. */
export function participantView({ db, user }: Caller, part: ParticipantRow['part']): View {
  const own = db
    .selectFrom('participants')
    .select('participants.position')
    .where('userId', '=', user.id)
    .where('part', '=', part);
  return {
    holds: (eb) => eb(own.where('participants.position', '=', sql.ref<string>('records.position')), 'is not', null),
    async newest({ floor, ceiling, applicantIds, templateId, status, serial }, count) {
      let query = own.where('position', '>=', floor).where('position', '<', ceiling);
      if (applicantIds) query = query.where(db.isAmongUnindexed('applicantId', applicantIds));
      if (templateId ?? status ?? serial) {
        query = query.where(
          db
            .selectFrom('records')
            .select((eb) => eb.parens(matching(db, { templateId, status, serial })(eb)).as('passes'))
            .where('records.id', '=', recordIdIn('participants.position'))
            .$asScalar(),
        );
      }
      return (await query.orderBy('position', 'desc').limit(count).execute()).map(({ position }) => position);
    },
  };
}
