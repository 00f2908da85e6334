import { isAdmin } from '@form-approval/core';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { AdminNotices } from '@/components/admin/admin-notices';
import { ListActions } from '@/components/live/list-actions';
import { AwayNotice } from '@/components/records/away-notice';
import {
  ListSearchBox,
  ListSearchButton,
  NothingFound,
  useListSearch,
  type ListSearch,
} from '@/components/records/list-search';
import { RecordRow } from '@/components/records/record-row';
import { StuckNotice } from '@/components/records/stuck-notice';
import { useRecordList } from '@/components/records/use-record-list';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { TabTitle } from '@/components/ui/tab-title';
import { useMe } from '@/stores/session';

const LABELS = { todo: 'Waiting', handled: 'Handled', copied: 'Copied' };

type ListView = keyof typeof LABELS;

const VIEWS = (Object.keys(LABELS) as ListView[]).map((value) => ({ value, label: LABELS[value] }));

const WHEN_EMPTY: Record<ListView, ComponentProps<typeof EmptyState>> = {
  todo: { icon: 'task-alt', message: 'Nothing waiting for you.', hint: 'Forms to approve appear here as they arrive.' },
  handled: {
    icon: 'history',
    message: 'You have handled no form yet.',
    hint: 'Those that you decide or pass on are kept here.',
  },
  copied: {
    icon: 'visibility',
    message: 'No form has been copied to you.',
    hint: 'Approved forms that you should know about appear here.',
  },
};

export default function TodoScreen(): ReactElement {
  const [view, setView] = useState<ListView>('todo');
  const search = useListSearch();
  const actions = (
    <ListActions>
      <ListSearchButton {...search} />
    </ListActions>
  );
  const header = (
    <TabTitle title="To Do" actions={actions}>
      <ListSearchBox label="Answer, applicant or serial number" {...search} />
      <Segments label="Forms by your part in them" options={VIEWS} value={view} onChange={setView} />
    </TabTitle>
  );
  return (
    <Screen scroll={false} header={header}>
      <Forms key={view} view={view} search={search} />
    </Screen>
  );
}

function Forms({ view, search }: { view: ListView; search: ListSearch }): ReactElement {
  const { user } = useMe();
  const notices = (
    <>
      <AwayNotice />
      {isAdmin(user) && <StuckNotice />}
      {isAdmin(user) && <AdminNotices />}
    </>
  );
  return (
    <PagedList
      query={useRecordList({ view, q: search.q })}
      header={view === 'todo' && !search.q && notices}
      renderItem={(record) => <RecordRow record={record} view={view === 'todo' ? view : 'browse'} />}
      empty={search.q ? <NothingFound listName={LABELS[view]} {...search} /> : <EmptyState {...WHEN_EMPTY[view]} />}
    />
  );
}
