import { withFallback, type NotificationType } from '@form-approval/core';
import type { Notification, NotificationSettings } from '@form-approval/core/api';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

interface NotificationKind {
  /** The switch in Me that silences it. */
  setting: keyof NotificationSettings;
  icon: IconName;
  tone: Tone;
  /** Follows the actor's name, where there is an actor. A type that only a newer server knows has none. */
  deed?: string;
}

export const NOTIFICATION_KINDS = withFallback<NotificationType, NotificationKind>(
  {
    approval_requested: { setting: 'tasks', icon: 'inbox', tone: 'accent', deed: 'needs your approval' },
    reminder: { setting: 'tasks', icon: 'notifications-active', tone: 'accent', deed: 'is still waiting for you' },
    approved: { setting: 'results', icon: 'check', tone: 'success', deed: 'approved your form' },
    rejected: { setting: 'results', icon: 'close', tone: 'danger', deed: 'rejected your form' },
    returned: { setting: 'results', icon: 'undo', tone: 'warning', deed: 'returned your form for changes' },
    commented: { setting: 'comments', icon: 'chat-bubble-outline', tone: 'info', deed: 'wrote a comment' },
    copied: {
      setting: 'results',
      icon: 'visibility',
      tone: 'info',
      deed: 'had a form approved, which is copied to you',
    },
    approver_needed: {
      setting: 'tasks',
      icon: 'person-off',
      tone: 'warning',
      deed: 'A form is waiting, and nobody can be asked to approve it',
    },
  },
  () => ({ setting: 'tasks', icon: 'notifications-none', tone: 'neutral' }),
);

/** It names no form values and quotes no comment, so it is fit for a lock screen. */
export function describeNotification({ type, actorName }: Notification): string {
  const { deed } = NOTIFICATION_KINDS[type];
  return deed ? `${actorName} ${deed}.`.trimStart() : 'There is news about this form.';
}
