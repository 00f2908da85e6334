import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import { palettes } from '@/constants/theme';
import { escapeHtml } from '@/lib/print/html';

import type { SystemNotifications } from './system-types';
import { reportTap, type Tap } from './taps';

/** A channel that names no sound is silent, and cannot be given one later. */
const CHANNEL = { id: 'forms', name: 'Approvals and results', importance: AndroidImportance.HIGH, sound: 'default' };

/** Android reads a notification's words as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function follow(notification: Notification | undefined): Promise<void> {
  if (notification?.data?.recordId) await reportTap(notification.data as Tap);
}

async function hear({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) await follow(detail.notification);
}

// A tap mostly arrives while the app is not yet active, and on Android with no screen at all.
notifee.onBackgroundEvent(hear);

export const systemNotifications: SystemNotifications = {
  async listen() {
    notifee.onForegroundEvent((event) => void hear(event));
    await follow((await notifee.getInitialNotification())?.notification);
  },

  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'askable';
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  },

  async ask() {
    await notifee.requestPermission();
  },

  asksAtSignIn: true,

  async show(title, body, tap) {
    // Android shows nothing without a channel. Making one again changes nothing.
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id: tap.recordId,
      title: asPlainText(title),
      body: asPlainText(body),
      data: tap,
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: palettes.light.accentFill,
        pressAction: { id: 'default' },
        visibility: AndroidVisibility.PRIVATE,
        showTimestamp: true,
      },
      ios: { sound: 'default' },
    });
  },

  clear: (recordId) => (recordId ? notifee.cancelNotification(recordId) : notifee.cancelAllNotifications()),
};
