import type { Notification, Page, ReadMessage, StreamMessage } from '@form-approval/core/api';
import type { InfiniteData } from '@tanstack/react-query';

import { startAlerts } from '@/components/notifications/alerts';
import { scheduleBackgroundCheck } from '@/components/notifications/background-check';
import { pushGateway } from '@/components/notifications/push-gateway';
import { systemNotifications } from '@/components/notifications/system';
import { apiPath } from '@/lib/api';
import { isUnreachable } from '@/lib/api/api-error';
import { followStream } from '@/lib/api/event-stream';
import { applyListUpdate, patchAnswers } from '@/lib/cache/list-updates';
import { queryClient } from '@/lib/cache/query-client';
import { fetchAgain, LIST_REFRESH_GAP_MS, recheckAccess, refreshRecordLists } from '@/lib/cache/record-cache';
import { coalesce } from '@/lib/coalesce';

import { useConnection } from './connection-store';

const refreshNotifications = coalesce(() => fetchAgain(['GET /notifications']), LIST_REFRESH_GAP_MS);

function addNotification(notification: Notification): void {
  patchAnswers<InfiniteData<Page<Notification>>>(['GET /notifications'], (list) => {
    const [first, ...later] = list.pages;
    if (!first || list.pages.some(({ items }) => items.some(({ id }) => id === notification.id))) return undefined;
    return { ...list, pages: [{ ...first, items: [notification, ...first.items] }, ...later] };
  });
}

/** The server takes back its notice of a stuck form that has moved on, and those of a form that the user has lost. */
function mayHoldStaleNotice(recordId: string, canRead: boolean): boolean {
  return queryClient
    .getQueriesData<InfiniteData<Page<Notification>>>({ queryKey: ['GET /notifications'] })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .some((notice) => notice.recordId === recordId && (!canRead || notice.type === 'approver_needed'));
}

/** Whatever is on screen and found the server out of reach recovers without a tap on Retry. */
function retryFailed(): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => isUnreachable(state.error) },
    { cancelRefetch: false },
  );
}

/** Keeps one user's lists, badge and notifications up to date. Returns how to stop. */
export function startLiveUpdates(userId: string): () => void {
  let pushId: string | undefined;
  const deliverMissed = coalesce(async () => {
    pushId ??= await pushGateway.register(userId);
    await pushGateway.catchUp();
  });

  /** The user's stream replays nothing, so whatever it may have missed is fetched. */
  function catchUp(): void {
    refreshRecordLists();
    refreshNotifications();
    deliverMissed();
  }

  startAlerts();
  deliverMissed();
  // A failure here is ignored, since the badge and the list work without any permission.
  void Promise.allSettled([scheduleBackgroundCheck(), systemNotifications.asksAtSignIn && systemNotifications.ask()]);

  const stop = followStream<StreamMessage | ReadMessage>({
    path: apiPath('GET /events'),
    headers: { Prefer: 'draft-events, list-updates, read-events' },
    onMessage(message) {
      if (message.type === 'read') {
        refreshNotifications();
        return;
      }
      const { recordId, type, lists, notification } = message;
      if (lists && type !== 'viewed') applyListUpdate(recordId, lists);
      if (mayHoldStaleNotice(recordId, !lists || !!lists.row)) refreshNotifications();
      if (!notification) return;
      addNotification(notification);
      void pushGateway.deliver(notification);
    },
    onState(state) {
      useConnection.setState(state, true);
      if (state !== 'live') return;
      catchUp();
      retryFailed();
      recheckAccess();
    },
    poll: catchUp,
  });

  return () => {
    stop();
    useConnection.setState('connecting', true);
  };
}
