import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Directory } from '@form-approval/core';
import type { Notification, Page, Parsed } from '@form-approval/core/api';
import { milliseconds } from 'date-fns/milliseconds';
import type { CompanyDb } from '../db';
import { newestFirst } from '../db/newest-first';
import { firstIdAt } from '../db/ordered-id';
import type { NotificationRow } from '../db/tables/live';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { forEachBatch } from '../support/for-each-batch';
import { publishReading } from './changes';

const KEPT_FOR_MS = milliseconds({ days: 90 });

export function notificationFrom(row: Omit<NotificationRow, 'userId'>, directory: Directory): Notification {
  const { id, recordId, type, title, serialNo, actorId, createdAt, read } = row;
  return {
    id,
    recordId,
    type,
    title,
    serialNo,
    actorName: actorId && directory.refTo(actorId).name,
    createdAt,
    read: read === 1,
  };
}

export function listNotifications(
  { user, db, directory }: Caller,
  page: Parsed<'GET /notifications', 'query'>,
): Promise<Page<Notification>> {
  const own = db.selectFrom('notifications').selectAll().where('userId', '=', user.id);
  return newestFirst(own, page, (row) => notificationFrom(row, directory));
}

export async function markNotificationsRead({ store }: Services, { user }: Caller, recordId?: string): Promise<void> {
  await store.write(user.companyId, async (tx) => {
    const unread = tx.updateTable('notifications').set({ read: 1 }).where('userId', '=', user.id).where('read', '=', 0);
    const marked = await (recordId ? unread.where('recordId', '=', recordId) : unread).returning('id').execute();
    if (marked.length > 0) publishReading(tx, user.id);
  });
}

export async function sweepNotifications({ store }: Services, asOf: Date): Promise<void> {
  const oldestKept = firstIdAt(new Date(asOf.getTime() - KEPT_FOR_MS));
  for (const { companyId } of await store.unscoped.selectFrom('companies').select('companyId').execute()) {
    await forEachBatch(await peopleWithOlder(store.read(companyId), oldestKept), (userIds) =>
      store.write(companyId, (tx) =>
        tx.deleteFrom('notifications').where(tx.isAmong('userId', userIds)).where('id', '<', oldestKept).execute(),
      ),
    );
    await nextTurn();
  }
}

/** Goes person by person, as the table's key does, so that it needs no second index and no full scan. */
async function peopleWithOlder(db: CompanyDb, notificationId: string): Promise<string[]> {
  const people = await db
    .selectFrom('users')
    .select('id')
    .where(
      (person) =>
        person
          .selectFrom('notifications')
          .select('notifications.id')
          .whereRef('userId', '=', 'users.id')
          .orderBy('notifications.id')
          .limit(1),
      '<',
      notificationId,
    )
    .execute();
  return people.map(({ id }) => id);
}
