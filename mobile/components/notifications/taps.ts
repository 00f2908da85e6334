import type { Notification } from '@form-approval/core/api';
import type { Href } from 'expo-router';
import { create } from 'zustand';

import { deviceMemory } from '@/lib/device/device-memory';

/** What a notification carries, so that a tap can be followed with no network. */
export type Tap = Record<'notificationId' | 'recordId' | 'userId' | 'type', string>;

export function tapOf({ id, recordId, type }: Notification, userId: string): Tap {
  return { notificationId: id, recordId, userId, type };
}

/** Form Detail's parameters for a notification. A comment's opens the form at its thread. */
export function paramsOf({ notificationId, recordId, type }: Tap): { id: string; comment?: string } {
  return { id: recordId, ...(type === 'commented' && { comment: notificationId }) };
}

/** The screen that a tap opens. Admins who are told of a stuck form may not read it. */
export function destinationOf(tap: Tap): Href {
  if (tap.type === 'approver_needed') return { pathname: '/admin/waiting', params: { notifiedOf: tap.recordId } };
  return { pathname: '/records/[id]', params: paramsOf(tap) };
}

const REMEMBERED_TAPS = 20;
const followed = deviceMemory<string[]>('followed-notifications', []);

/** A tap waits here until the app is up and its user is signed in. */
export const usePendingTap = create<{ tap?: Tap }>(() => ({}));

/**
 * A system reports one tap more than once: as an event, as the reason for the launch, and on Android again whenever it
 * restores the same activity. Only the first report counts.
 */
export async function reportTap(tap: Tap): Promise<void> {
  await followed.update((ids) => {
    if (ids.includes(tap.notificationId)) return ids;
    usePendingTap.setState({ tap });
    return [tap.notificationId, ...ids].slice(0, REMEMBERED_TAPS);
  });
}
