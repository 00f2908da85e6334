import type { NotificationType } from '@form-approval/core';

export interface NotificationRow {
  userId: string;
  /** Sorts by time. Everyone who is told of one action shares it. */
  id: string;
  recordId: string;
  type: NotificationType;
  title: string;
  serialNo: string;
  actorId: string;
  createdAt: string;
  read: 0 | 1;
}

export interface LiveTables {
  notifications: NotificationRow;
}
