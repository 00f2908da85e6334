import type { Flow } from '@form-approval/core';
import type { Notification, StreamMessage } from '@form-approval/core/api';
import type { Tx } from '../db';

/** With the longest names, this many ids still fit in one broadcast. */
const PEOPLE_PER_BROADCAST = 80;

/** What every server process hears of one action on a record. */
export interface Change {
  companyId: string;
  message: StreamMessage;
  notification?: Notification;
  /** Whose lists changed, by user id, and whether the notification is theirs too. */
  audience: [userId: string, isNotified: boolean][];
}

/** What every server process hears when some people may have lost a right to browse. */
interface LostAccess {
  lostAccessIds: string[];
}

/** What every server process hears when someone has read some of their notifications. */
interface Reading {
  readerId: string;
}

function broadcastInParts<Person>(tx: Tx, people: Person[], messageFor: (part: Person[]) => Change | LostAccess): void {
  for (let start = 0; start < people.length; start += PEOPLE_PER_BROADCAST) {
    tx.broadcast(JSON.stringify(messageFor(people.slice(start, start + PEOPLE_PER_BROADCAST))));
  }
}

export function publishChange(tx: Tx, change: Change): void {
  broadcastInParts(tx, change.audience, (audience) => ({ ...change, audience }));
}

/** Ends these people's streams. Their apps connect again and fetch their lists, which then hold only what they may see. */
export function publishLostAccess(tx: Tx, people: { id: string }[]): void {
  broadcastInParts(tx, people, (part) => ({ lostAccessIds: part.map(({ id }) => id) }));
}

/** Tells the applicant's other devices. Unsubmitted values concern nobody else. */
export function publishDraftChange(tx: Tx, type: 'saved' | 'deleted', flow: Flow): void {
  const { id: recordId, applicantId, version: seq, status, currentStep } = flow;
  const message = { recordId, seq, type, status, currentStep };
  publishChange(tx, { companyId: tx.companyId, message, audience: [[applicantId, false]] });
}

/** Tells the reader's other devices, whose bell would otherwise keep its dot. */
export function publishReading(tx: Tx, readerId: string): void {
  tx.broadcast(JSON.stringify({ readerId } satisfies Reading));
}

export function isDraftChange({ type }: StreamMessage): boolean {
  return type === 'saved' || type === 'deleted';
}

export function parseBroadcast(text: string): Change | LostAccess | Reading {
  return JSON.parse(text) as Change | LostAccess | Reading;
}
