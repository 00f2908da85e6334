import type { ReactElement } from 'react';

import { NotificationRow } from '@/components/notifications/notification-row';
import { PermissionNotice } from '@/components/notifications/permission-notice';
import { unreadIn, useMarkRead, useNotificationList } from '@/components/notifications/use-notifications';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { describeError } from '@/lib/api/api-error';

export default function NotificationListScreen(): ReactElement {
  const list = useNotificationList();
  const marking = useMarkRead();
  const markAll = (
    <IconButton
      icon="done-all"
      label="Mark all as read"
      disabled={marking.isPending}
      onPress={() =>
        marking.mutate(undefined, { onError: (error) => showToast(describeError(error), { tone: 'danger' }) })
      }
    />
  );
  return (
    <Screen scroll={false} header={<Header title="Notifications" actions={unreadIn(list).length > 0 && markAll} />}>
      <PagedList
        query={list}
        header={<PermissionNotice />}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-none"
            message="No notifications yet."
            hint="New work, results and comments appear here."
          />
        }
      />
    </Screen>
  );
}
