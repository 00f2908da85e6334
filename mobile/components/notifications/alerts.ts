import type { Notification } from '@form-approval/core/api';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { beforeSignOut } from '@/lib/session/account';
import { onSessionEnd, useSession } from '@/stores/session';

import { describeNotification, NOTIFICATION_KINDS } from './kinds';
import { pushGateway } from './push-gateway';
import { systemNotifications } from './system';
import { reportTap, tapOf } from './taps';

let recordOnScreen: string | undefined;

/** Form Detail shows its own form's changes, so they need no banner. Returns a function that ends this. */
export function watchOnScreen(recordId: string): () => void {
  recordOnScreen = recordId;
  return () => {
    if (recordOnScreen === recordId) recordOnScreen = undefined;
  };
}

export function isOnScreen(recordId: string): boolean {
  return recordOnScreen === recordId;
}

/** A banner while the app is in front, and otherwise a system notification. */
async function alertUser(notification: Notification): Promise<void> {
  const { recordId, type, title } = notification;
  const { token, me } = useSession.getState();
  if (!token || !me?.notificationSettings[NOTIFICATION_KINDS[type].setting]) return;

  const body = describeNotification(notification);
  const tap = tapOf(notification, me.user.id);
  if (AppState.currentState !== 'active') return systemNotifications.show(title, body, tap);
  // A comment lands at the foot of the screen, which may be out of sight.
  if (isOnScreen(recordId) && type !== 'commented') return;
  showToast(body, { tone: 'info', title, onPress: () => void reportTap(tap) });
}

let started = false;

/** Connects the gateway to the user, for the life of the process. It needs no screen, and is safe to call again. */
export function startAlerts(): void {
  if (started) return;
  started = true;
  pushGateway.onNotification(alertUser);
  beforeSignOut(() => pushGateway.unregister());
  onSessionEnd(() => {
    void pushGateway.forget();
    // Notifications stay after a session expires. A tap opens the form once the same user has signed in again.
    if (useSession.getState().ended !== 'expired') void systemNotifications.clear();
  });
  void systemNotifications.listen();
}
