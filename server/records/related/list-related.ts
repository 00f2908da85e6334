import { LIMITS } from '@form-approval/core';
import type { Reply } from '@form-approval/core/api';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { loadVisibleRecord } from '../stored-record';
import { presentRelated, readRelated, relatedIdsIn } from './read-related';

/** The newest forms that name this one. Where there are very many, the caller's own are among them all the same. */
async function laterPositions({ db, user }: Caller, id: string): Promise<string[]> {
  const query = db
    .selectFrom('recordLinks')
    .select('position')
    .where('earlierId', '=', id)
    .orderBy('position', 'desc')
    .limit(LIMITS.relatedForms);
  const newest = await query.execute();
  const own = newest.length < LIMITS.relatedForms ? [] : await query.where('applicantId', '=', user.id).execute();
  return [...new Set([...newest, ...own].map(({ position }) => position))];
}

export async function listRelated(
  services: Services,
  caller: Caller,
  id: string,
): Promise<Reply<'GET /records/:id/related'>> {
  const { db } = caller;
  const record = await loadVisibleRecord(services, db, caller, id);
  // Only submitted values count, since a draft may hold any id at all.
  const earlier = await readRelated(services, db, caller, relatedIdsIn(record, record.submitted));
  const later = await readRelated(services, db, caller, await laterPositions(caller, id));
  return { earlier: earlier.map(presentRelated), later: later.filter(({ canOpen }) => canOpen).map(presentRelated) };
}
