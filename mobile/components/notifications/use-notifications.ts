import type { Notification, Page } from '@form-approval/core/api';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { api } from '@/lib/api';
import { apiPages } from '@/lib/cache/queries';
import { fetchAgain } from '@/lib/cache/record-cache';

import { systemNotifications } from './system';

type NotificationList = UseInfiniteQueryResult<InfiniteData<Page<Notification>>>;

export function useNotificationList(options?: { refetchOnMount: boolean }): NotificationList {
  return useInfiniteQuery({ ...apiPages('GET /notifications'), ...options });
}

/** Newest first, among the pages that are loaded. */
export function unreadIn({ data }: NotificationList): Notification[] {
  return data?.pages.flatMap(({ items }) => items.filter(({ read }) => !read)) ?? [];
}

/** Marks one form's notifications as read or, given no id, all of them. They also leave the system's tray. */
export function useMarkRead(): UseMutationResult<void, Error, string | undefined> {
  return useMutation({
    async mutationFn(recordId: string | undefined) {
      void systemNotifications.clear(recordId);
      await api('POST /notifications/read', { body: { recordId } });
      await fetchAgain(['GET /notifications']);
    },
  });
}
