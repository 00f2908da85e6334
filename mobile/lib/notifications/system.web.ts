import type { Permission, SystemNotifications } from './system-types';
import { reportTap } from './taps';

const shown = new Map<string, Notification>();

function permission(): Permission {
  // Safari on a phone has no notifications for a page.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

export const systemNotifications: SystemNotifications = {
  // A page's notifications end with the page, so none can have launched it.
  listen: () => Promise.resolve(),
  permission: () => Promise.resolve(permission()),

  async ask() {
    await Notification.requestPermission();
  },

  asksAtSignIn: false,

  async show(title, body, tap) {
    if (permission() !== 'granted') return;
    shown.get(tap.recordId)?.close();
    // The tag keeps several open tabs from each raising their own.
    const notification = new Notification(title, { body, tag: tap.notificationId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      void reportTap(tap);
    };
    shown.set(tap.recordId, notification);
  },

  async clear(recordId) {
    for (const id of recordId ? [recordId] : [...shown.keys()]) {
      shown.get(id)?.close();
      shown.delete(id);
    }
  },
};
