import { z } from 'zod';
import type { RecordEvent } from '../approval/schema-events';
import { NOTIFICATION_TYPES } from '../approval/vocabulary';
import { id, instant } from '../schema-parts';
import { pageOf, pageQuery, type Endpoint } from './endpoint';
import type { RecordSummary } from './record-schemas';
import { byRecordId } from './records';

/** It holds no form values, so it is fit for a lock screen. */
const notificationSchema = z.object({
  id,
  recordId: id,
  type: z.enum(NOTIFICATION_TYPES),
  /** The form's name. */
  title: z.string(),
  serialNo: z.string(),
  /** The applicant for new work, and otherwise whoever acted. */
  actorName: z.string(),
  createdAt: instant,
  read: z.boolean(),
});

export type Notification = z.infer<typeof notificationSchema>;

/** Where a record stands in one user's lists now, so that their app need not fetch any. */
export interface ListUpdate {
  /** Absent when the record is gone, or the user may no longer read it. */
  row?: Omit<RecordSummary, 'position'>;
  /** The row's position in each of these views that holds it. */
  positions: Partial<Record<'todo' | 'mine' | 'browse', string>>;
  counts: { todo: number; returned: number };
}

/**
 * The `data` of a message. A record's stream has one for each event. The user's stream has one for each action, with
 * the `type` of its first event and the `seq` of its last.
 */
export interface StreamMessage extends Pick<RecordEvent, 'seq' | 'status' | 'currentStep'> {
  recordId: string;
  /** `saved` and `deleted` are in no timeline. They reach only a user's stream that asks for draft events. */
  type: RecordEvent['type'] | 'saved' | 'deleted';
  /** On the user's stream, when the change comes with a notification for them. */
  notification?: Notification;
  /** On a user's stream that asks for list updates. */
  lists?: ListUpdate;
}

/** On a user's stream that asks for read events: they have read some of their notifications, on any device. */
export interface ReadMessage {
  type: 'read';
}

const deviceSchema = z.object({ userId: id, pushId: id, platform: z.enum(['ios', 'android', 'web']) });

export type Device = z.infer<typeof deviceSchema>;

export const liveEndpoints = {
  'GET /records/:id/events': {
    summary: "A record's events. `Last-Event-ID` replays those after it, and 0 replays all",
    access: 'user',
    params: byRecordId,
    produces: 'text/event-stream',
  },
  'GET /events': {
    summary:
      "The caller's notifications, and changes to their lists. `Prefer: draft-events` adds their drafts, and `list-updates` each row",
    access: 'user',
    produces: 'text/event-stream',
  },
  'GET /notifications': {
    summary: "The caller's notifications of the last 90 days, newest first",
    access: 'user',
    query: pageQuery,
    reply: pageOf(notificationSchema),
  },
  'POST /notifications/read': {
    summary: "Mark one record's notifications as read, or all of them",
    access: 'user',
    body: z.object({ recordId: id.optional() }).optional(),
  },
  'GET /devices': { summary: "The caller's registered devices", access: 'user', reply: pageOf(deviceSchema) },
  'POST /devices': {
    summary: "Register this session's device, for as long as the session lasts",
    access: 'user',
    body: deviceSchema.omit({ userId: true }),
  },
  'DELETE /devices/:pushId': {
    summary: 'Forget a device',
    access: 'user',
    params: deviceSchema.pick({ pushId: true }),
  },
} as const satisfies Record<string, Endpoint>;
