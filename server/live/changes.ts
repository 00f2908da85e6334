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

export function publishChange(tx: Tx, change: Change): void {
  for (let start = 0; start < change.audience.length; start += PEOPLE_PER_BROADCAST) {
    const audience = change.audience.slice(start, start + PEOPLE_PER_BROADCAST);
    tx.broadcast(JSON.stringify({ ...change, audience }));
  }
}

/** Tells the applicant's other devices. Unsubmitted values concern nobody else. */
export function publishDraftChange(tx: Tx, type: 'saved' | 'deleted', flow: Flow): void {
  const { id: recordId, applicantId, timeline, status, currentStep } = flow;
  const message = { recordId, seq: timeline.length, type, status, currentStep };
  publishChange(tx, { companyId: tx.companyId, message, audience: [[applicantId, false]] });
}

export function isDraftChange({ type }: StreamMessage): boolean {
  return type === 'saved' || type === 'deleted';
}

export function parseChange(text: string): Change {
  return JSON.parse(text) as Change;
}
