import type { Reply } from '@form-approval/core/api';
import { prepared, type CompanyDb, type Placeholders } from '../../db';

type Counts = Reply<'GET /records/counts'>;

const selectCounts = prepared((db, { userIds }: Placeholders<{ userIds: string[] }>) => {
  const count = db.fn.countAll<number>().as('count');
  return db
    .selectFrom('users')
    .where(db.isAmong('users.id', userIds))
    .select((eb) => [
      'users.id',
      eb.selectFrom('tasks').select(count).whereRef('approverId', '=', 'users.id').as('todo'),
      eb
        .selectFrom('records')
        .select(count)
        .whereRef('applicantId', '=', 'users.id')
        .where('segment', '=', 'returned')
        .where('setAside', 'is', null)
        .as('returned'),
    ])
    .$castTo<Counts & { id: string }>();
});

/** Counts, for each of these people, the forms that wait for them and their returned forms that are not set aside. */
export async function countRecords(db: CompanyDb, userIds: string[]): Promise<(userId: string) => Counts> {
  const rows = await selectCounts(db, { userIds }).execute();
  const counts = new Map(rows.map(({ id, todo, returned }) => [id, { todo, returned }]));
  return (userId) => counts.get(userId) ?? { todo: 0, returned: 0 };
}
