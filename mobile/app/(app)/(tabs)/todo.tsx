import { isAdmin } from '@form-approval/core';
import type { ReactElement } from 'react';

import { AdminNotices } from '@/components/admin/admin-notices';
import { ListActions } from '@/components/live/list-actions';
import { AwayNotice } from '@/components/records/away-notice';
import { RecordRow } from '@/components/records/record-row';
import { StuckNotice } from '@/components/records/stuck-notice';
import { useRecordList } from '@/components/records/use-record-list';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { TabTitle } from '@/components/ui/tab-title';
import { useMe } from '@/stores/session';

export default function TodoScreen(): ReactElement {
  const { user } = useMe();
  return (
    <Screen scroll={false} header={<TabTitle title="To Do" actions={<ListActions />} />}>
      <PagedList
        query={useRecordList({ view: 'todo' })}
        header={
          <>
            <AwayNotice />
            {isAdmin(user) && <StuckNotice />}
            {isAdmin(user) && <AdminNotices />}
          </>
        }
        renderItem={(record) => <RecordRow record={record} view="todo" />}
        empty={
          <EmptyState
            icon="task-alt"
            message="Nothing waiting for you."
            hint="Forms to approve appear here as they arrive."
          />
        }
      />
    </Screen>
  );
}
