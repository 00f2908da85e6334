import type { Tap } from './taps';

/** `askable`: the system would show its question. */
export type Permission = 'granted' | 'askable' | 'denied';

/** The system's own notifications, all raised on the device. */
export interface SystemNotifications {
  /** Reports taps from now on, and the one that launched the app. Call it once. */
  listen(): Promise<void>;
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** A browser asks only in answer to a tap. */
  asksAtSignIn: boolean;
  /** Replaces the notification of the same form, if there is one. */
  show(title: string, body: string, tap: Tap): Promise<void>;
  /** One form's, or all of them. */
  clear(recordId?: string): Promise<void>;
}
