import type { Permission, SystemNotifications } from './system-types';
import { reportTap, type Tap } from './taps';

/** Missing in some private windows. */
const { serviceWorker } = navigator as Partial<Navigator>;
const raisedByPage = new Set<Notification>();

function permission(): Permission {
  // Safari on a phone has notifications only for an app on the Home Screen.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

/** For where there is no service worker, as under a certificate that the browser does not trust. */
function raiseFromPage(title: string, options: { body: string; tag: string; data: Tap }): void {
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    notification.close();
    void reportTap(options.data);
  };
  raisedByPage.add(notification);
}

async function clear(recordId?: string): Promise<void> {
  if (permission() !== 'granted') return;
  const raisedByWorker = await (await serviceWorker?.getRegistration())?.getNotifications();
  for (const notification of [...raisedByPage, ...(raisedByWorker ?? [])]) {
    if (recordId && (notification.data as Tap).recordId !== recordId) continue;
    notification.close();
    raisedByPage.delete(notification);
  }
}

async function show(title: string, body: string, tap: Tap): Promise<void> {
  if (permission() !== 'granted') return;
  await clear(tap.recordId);
  // The tag keeps several open tabs from each raising their own.
  const options = { body, tag: tap.notificationId, data: tap };
  const registration = await serviceWorker?.getRegistration();
  // A phone's browser lets only a service worker raise a notification.
  if (registration?.active) await registration.showNotification(title, options);
  else raiseFromPage(title, options);
}

/** Reading the tray takes a moment, in which a second change would miss the first. */
const oneAtATime = (change: () => Promise<void>): Promise<void> => navigator.locks.request('notifications', change);

export const systemNotifications: SystemNotifications = {
  async listen() {
    serviceWorker?.addEventListener('message', ({ data }: MessageEvent<Tap>) => void reportTap(data));
  },

  permission: () => Promise.resolve(permission()),

  async ask() {
    await Notification.requestPermission();
  },

  asksAtSignIn: false,
  show: (title, body, tap) => oneAtATime(() => show(title, body, tap)),
  clear: (recordId) => oneAtATime(() => clear(recordId)),
};
