import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FormDetail } from '@/components/detail/form-detail';
import { useLiveRecord } from '@/components/detail/use-live-record';
import type { Run } from '@/components/detail/use-queue';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useOnline } from '@/hooks/use-online';
import { hasCode } from '@/lib/api/api-error';

export default function RecordScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; comment?: string }>();
  const id = params.id.toLowerCase();
  const [run, setRun] = useState<Run>();
  const { query, stream } = useLiveRecord(id);
  const online = useOnline();
  // A cached copy is not shown to someone who has lost the right to it.
  const isGone = hasCode(query.error, 'not_found', 'invalid');
  const record = isGone ? undefined : query.data;

  // The screen stays, so that Back leads to where the run began.
  function goOn(nextId: string, continued: Run): void {
    setRun(continued);
    router.setParams({ id: nextId, comment: undefined });
  }

  if (record && record.status !== 'draft') {
    const notice = online && <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
    return (
      <FormDetail
        key={id}
        record={record}
        stream={stream}
        notice={notice}
        commentNews={params.comment}
        run={run}
        onGoOn={goOn}
      />
    );
  }
  return (
    <Screen header={<Header title="Form" />}>
      {isGone ? (
        <EmptyState icon="search-off" message="This form was not found." hint="It may not be one that you can see." />
      ) : (
        <QueryView query={query}>{() => !query.isFetching && <Redirect href={`/fill/${id}`} />}</QueryView>
      )}
    </Screen>
  );
}
