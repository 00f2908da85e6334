import { SEGMENTS, type Segment } from '@form-approval/core';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { DraftList } from '@/components/drafts/draft-list';
import { ListActions } from '@/components/live/list-actions';
import {
  ListSearchBox,
  ListSearchButton,
  NothingFound,
  useListSearch,
  type ListSearch,
} from '@/components/records/list-search';
import { RecordRow } from '@/components/records/record-row';
import { useRecordCounts, useRecordList } from '@/components/records/use-record-list';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { TabTitle } from '@/components/ui/tab-title';

type SentSegment = Exclude<Segment, 'draft'>;

const LABELS: Record<Segment, string> = {
  draft: 'Draft',
  in_progress: 'In Progress',
  done: 'Done',
  returned: 'Returned',
};

const WHEN_EMPTY: Record<SentSegment, ComponentProps<typeof EmptyState>> = {
  in_progress: {
    icon: 'route',
    message: 'No form is on its way.',
    hint: 'Submit one, and follow it here step by step.',
    action: { label: 'Start a form', onPress: () => router.navigate('/new') },
  },
  done: {
    icon: 'task-alt',
    message: 'Nothing is done yet.',
    hint: 'Approved, rejected and withdrawn forms are kept here.',
  },
  returned: {
    icon: 'undo',
    message: 'Nothing has been returned.',
    hint: 'A form that needs changes waits for you here.',
  },
};

export default function MyFormsScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('in_progress');
  const search = useListSearch();
  const returned = useRecordCounts()?.returned;
  const options = SEGMENTS.map((value) => ({
    value,
    label: value === 'returned' && returned ? `${LABELS[value]} (${returned})` : LABELS[value],
  }));
  const actions = (
    <ListActions>
      <ListSearchButton {...search} />
    </ListActions>
  );
  const header = (
    <TabTitle title="My Forms" actions={actions}>
      <ListSearchBox label="Answer or serial number" {...search} />
      <Segments label="My forms by state" options={options} value={segment} onChange={setSegment} />
    </TabTitle>
  );
  return (
    <Screen scroll={false} header={header}>
      {segment === 'draft' ? (
        <DraftList search={search} />
      ) : (
        <SentForms key={segment} segment={segment} search={search} />
      )}
    </Screen>
  );
}

function SentForms({ segment, search }: { segment: SentSegment; search: ListSearch }): ReactElement {
  return (
    <PagedList
      query={useRecordList({ view: 'mine', segment, q: search.q })}
      renderItem={(record) => <RecordRow record={record} view="mine" />}
      empty={
        search.q ? <NothingFound listName={LABELS[segment]} {...search} /> : <EmptyState {...WHEN_EMPTY[segment]} />
      }
    />
  );
}
