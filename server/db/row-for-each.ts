import type { Expression } from 'kysely';
import type { CompanyDb } from './handles';
import type { Placeholder } from './placeholder';

/** Selects each of these people's ids with the shared values. The statement is the same for one person as for thousands. */
export function rowForEach(
  db: CompanyDb,
  userIds: Placeholder<string[]>,
  shared: Record<string, Placeholder<unknown>>,
): Expression<unknown> {
  return db
    .selectFrom('users')
    .select(['users.id as userId', ...Object.entries(shared).map(([column, value]) => value.as(column))])
    .where(db.isAmong('users.id', userIds));
}
