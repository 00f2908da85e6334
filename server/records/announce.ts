import {
  ADMIN_ROLE,
  findVacantStep,
  noticesFor,
  participantsOf,
  pendingApprovals,
  roleLabel,
  type Flow,
  type FlowContext,
  type Notice,
  type Outcome,
  type RecordEvent,
} from '@form-approval/core';
import type { Notification } from '@form-approval/core/api';
import type { Compilable } from 'kysely';
import { prepared, type Placeholders, type Tx } from '../db';
import { orderedId } from '../db/ordered-id';
import { rowForEach } from '../db/row-for-each';
import type { NotificationRow } from '../db/tables/live';
import { publishChange } from '../notifications/changes';
import { notificationFrom } from '../notifications/notifications';
import type { StoredRecord } from './stored-record';

type SharedColumns = Omit<NotificationRow, 'userId'>;

export const insertNotifications = prepared(
  (db, { userIds, ...shared }: Placeholders<SharedColumns & { userIds: string[] }>) =>
    db
      .insertInto('notifications')
      .columns(['userId', ...(Object.keys(shared) as (keyof SharedColumns)[])])
      .expression(rowForEach(db, userIds, shared)),
);

function contentOf(notice: Notice, record: StoredRecord): Pick<NotificationRow, 'title' | 'serialNo' | 'actorId'> {
  if (notice.type !== 'approver_needed') {
    return { title: record.template.name, serialNo: record.serialNo ?? '', actorId: notice.actorId };
  }
  const title = notice.role ? `${roleLabel(notice.role)} needs a holder` : 'A form needs an approver';
  return { title, serialNo: '', actorId: '' };
}

/** Gives the write that removes a confidential form's notifications from those who may no longer read it. */
export function forgetNotifications(tx: Tx, flow: Flow, context: FlowContext): Compilable[] {
  if (!context.template.confidential) return [];
  const participants = participantsOf(flow, context);
  const formerIds = flow.approvals.map(({ approverId }) => approverId).filter((id) => !participants.has(id));
  if (formerIds.length === 0) return [];
  return [
    tx
      .deleteFrom('notifications')
      .where(tx.isAmong('userId', formerIds))
      .where('recordId', '=', flow.id)
      .where('type', '!=', 'approver_needed'),
  ];
}

/** Once the step that lacked an approver no longer does, the admins' notice of it is out of date. */
function adminsWithStaleNotice(before: Flow, flow: Flow, { directory }: FlowContext): string[] {
  const wasVacant = findVacantStep(before);
  if (!wasVacant || wasVacant.id === findVacantStep(flow)?.id) return [];
  return directory.holdersOf(ADMIN_ROLE).map(({ id }) => id);
}

function audienceOf(event: RecordEvent, before: Flow, flow: Flow, context: FlowContext): string[] {
  // A view changes no list, and on a large step everyone would hear of everyone else's.
  if (event.type === 'viewed') return [flow.applicantId, event.actorId];
  // Someone who has just lost the right to the form hears of it once more, so that it leaves their To Do.
  return [...participantsOf(flow, context), ...pendingApprovals(before).map(({ approverId }) => approverId)];
}

/** Gives the writes of an action's notifications, for its `applyAll`, and tells the streams once that has committed. */
export function announce(tx: Tx, before: StoredRecord, outcome: Outcome, context: FlowContext): Compilable[] {
  const { flow, events } = outcome;
  const { now, directory } = context;
  const [event] = events;
  if (!event) return [];
  const { type, status, currentStep } = event;
  const message = { recordId: flow.id, seq: flow.version, type, status, currentStep };

  const audience = new Map(audienceOf(event, before.flow, flow, context).map((id) => [id, false]));
  const tellAudience = (notification?: Notification): void => {
    publishChange(tx, { companyId: tx.companyId, message, notification, audience: [...audience] });
    audience.clear();
  };

  const writes = forgetNotifications(tx, flow, context);
  const adminIds = adminsWithStaleNotice(before.flow, flow, context);
  if (adminIds.length > 0) {
    const theirs = tx.deleteFrom('notifications').where(tx.isAmong('userId', adminIds));
    writes.push(theirs.where('recordId', '=', flow.id).where('type', '=', 'approver_needed'));
    for (const adminId of adminIds) audience.set(adminId, false);
  }
  for (const notice of noticesFor(before.flow, outcome, context)) {
    const row: SharedColumns = {
      id: orderedId(new Date(now)),
      recordId: flow.id,
      type: notice.type,
      ...contentOf(notice, before),
      createdAt: now,
      read: 0,
    };
    writes.push(insertNotifications(tx, { ...row, userIds: notice.userIds }));
    for (const userId of notice.userIds) audience.set(userId, true);
    tellAudience(notificationFrom(row, directory));
  }
  if (audience.size > 0) tellAudience();
  return writes;
}
