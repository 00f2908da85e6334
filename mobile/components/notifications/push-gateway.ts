import type { Notification } from '@form-approval/core/api';
import { Platform } from 'react-native';

import { api } from '@/lib/api';
import { deviceMemory } from '@/lib/device/device-memory';
import { newId } from '@/lib/ids';

export type NotificationHandler = (notification: Notification) => Promise<void>;

/** How notifications reach a device. A push vendor would be one more implementation. */
export interface PushGateway {
  /** Stores this device on the user's Device record, and gives its `pushId`. */
  register(userId: string): Promise<string>;
  /** Returns how to stop listening. */
  onNotification(handler: NotificationHandler): () => void;
  unregister(): Promise<void>;
}

interface Registration {
  userId: string;
  pushId: string;
  /** The time of the newest notification when this device registered. Only later ones are delivered. */
  newsAfter?: string;
  /** The latest notifications that were handed on, since each may come both by the stream and in the list. */
  deliveredIds: string[];
}

const REMEMBERED_IDS = 100;
/** After a long absence only this many are delivered. The rest show in the list. */
const MOST_AT_ONCE = 5;
const PLATFORM = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';

/** The gateway that needs no vendor: the server's own stream feeds it, and its stored list fills the gaps. */
class ServerPushGateway implements PushGateway {
  private readonly memory = deviceMemory<Registration | null>('push', null);
  private readonly handlers = new Set<NotificationHandler>();

  async register(userId: string): Promise<string> {
    const fresh: Registration = { userId, pushId: newId(), deliveredIds: [] };
    const { pushId } = (await this.memory.update((known) => (known?.userId === userId ? known : fresh))) ?? fresh;
    await api('POST /devices', { body: { pushId, platform: PLATFORM } });
    return pushId;
  }

  onNotification(handler: NotificationHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {
    const registration = await this.memory.read();
    await this.forget();
    if (registration) await api('DELETE /devices/:pushId', { params: { pushId: registration.pushId } });
  }

  /** For a session that is already over. The server drops its device by itself. */
  async forget(): Promise<void> {
    await this.memory.update(() => null);
  }

  /** Hands a notification to the handlers, unless it has been before. */
  async deliver(notification: Notification): Promise<void> {
    const handlers: NotificationHandler[] = [];
    await this.memory.update((known) => {
      if (!known || known.deliveredIds.includes(notification.id)) return known;
      handlers.push(...this.handlers);
      return { ...known, deliveredIds: [notification.id, ...known.deliveredIds].slice(0, REMEMBERED_IDS) };
    });
    await Promise.allSettled(handlers.map((handler) => handler(notification)));
  }

  /** Delivers what came while the stream was down or the app was closed. */
  async catchUp(): Promise<void> {
    const { items } = await api('GET /notifications', { query: { limit: MOST_AT_ONCE } });
    const registration = await this.memory.update((known) =>
      known && known.newsAfter === undefined ? { ...known, newsAfter: items[0]?.createdAt ?? '' } : known,
    );
    const news = items.filter(({ read, createdAt }) => !read && createdAt > (registration?.newsAfter ?? ''));
    for (const notification of news.reverse()) await this.deliver(notification);
  }
}

export const pushGateway = new ServerPushGateway();
