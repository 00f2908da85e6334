import { noticesFor, type FlowContext, type Outcome } from '@form-approval/core';
import { sql, type Compilable } from 'kysely';
import { prepared, type Tx } from '../db';
import { orderedId } from '../db/ordered-id';
import type { NotificationRow } from '../db/tables/live';
import type { StoredRecord } from '../records/stored-record';
import { publishChange } from './changes';
import { notificationFrom } from './notifications';

type SharedColumns = Omit<NotificationRow, 'userId'>;

/** One statement with the same few parameters, whether it is for one approver or for a role of thousands. */
const insertNotifications = prepared((db, { userIds, ...shared }: SharedColumns & { userIds: string[] }) =>
  db
    .insertInto('notifications')
    .columns(['userId', ...(Object.keys(shared) as (keyof SharedColumns)[])])
    .expression(
      db
        .selectFrom('users')
        .select(['users.id as userId', ...Object.entries(shared).map(([column, value]) => sql.val(value).as(column))])
        .where(db.isAmong('users.id', userIds)),
    ),
);

/** Gives the write of an action's notifications, for its `applyAll`, and tells the streams once that has committed. */
export function announce(
  tx: Tx,
  before: StoredRecord,
  outcome: Outcome,
  { now, directory }: FlowContext,
): Compilable[] {
  const { flow, events } = outcome;
  const notices = noticesFor(before.flow, outcome);
  // One action tells everyone the same thing.
  const notification: SharedColumns | undefined = notices[0] && {
    id: orderedId(new Date(now)),
    recordId: flow.id,
    type: notices[0].type,
    title: before.template.name,
    serialNo: before.serialNo ?? '',
    actorId: notices[0].actorId,
    createdAt: now,
    read: 0,
  };

  const audience = new Map([[flow.applicantId, false]]);
  for (const { approverId } of flow.approvals) audience.set(approverId, false);
  for (const { userId } of notices) audience.set(userId, true);

  const [event] = events;
  if (event) {
    const { type, status, currentStep } = event;
    publishChange(tx, {
      companyId: tx.companyId,
      message: { recordId: flow.id, seq: flow.timeline.length, type, status, currentStep },
      notification: notification && notificationFrom(notification, directory),
      audience: [...audience],
    });
  }
  const userIds = notices.map(({ userId }) => userId);
  return notification ? [insertNotifications(tx, { ...notification, userIds })] : [];
}
