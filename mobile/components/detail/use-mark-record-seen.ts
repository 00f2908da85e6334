import { pendingApprovalOf } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { watchOnScreen } from '@/components/notifications/alerts';
import { unreadIn, useMarkRead, useNotificationList } from '@/components/notifications/use-notifications';
import { useOnline } from '@/hooks/use-online';
import { api } from '@/lib/api';
import { keepRecord } from '@/lib/cache/record-cache';

import { useForeground } from './use-foreground';

/** While the form is on screen, notes "Opened" on its timeline and marks its notifications as read. */
export function useMarkRecordSeen(record: FormRecord, userId: string): void {
  const { id } = record;
  const onTop = useIsFocused();
  const inFront = useForeground();
  const online = useOnline();
  const canTell = onTop && inFront && online;
  const task = pendingApprovalOf(record, userId);
  const unopenedTaskId = task?.viewedAt ? undefined : task?.id;
  const unreadId = unreadIn(useNotificationList({ refetchOnMount: false })).find(({ recordId }) => recordId === id)?.id;
  const { mutate: markRead } = useMarkRead();

  useEffect(() => (onTop ? watchOnScreen(id) : undefined), [id, onTop]);

  // Neither failure is worth the user's attention. The next visit tries again.
  const noteOpened = useEffectEvent(() => {
    api('POST /records/:id/view', { params: { id } }).then(keepRecord, () => undefined);
    // The notification of an old task lies beyond the pages that are loaded.
    if (!unreadId) markRead(id);
  });
  useEffect(() => {
    if (canTell && unopenedTaskId) noteOpened();
  }, [canTell, unopenedTaskId]);

  useEffect(() => {
    if (canTell && unreadId) markRead(id);
  }, [id, canTell, unreadId, markRead]);
}
