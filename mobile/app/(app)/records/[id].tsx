import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDetail } from '@/components/detail/form-detail';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useLiveRecord } from '@/hooks/use-live-record';
import { useOnline } from '@/hooks/use-online';
import { hasCode } from '@/lib/api-error';

export default function RecordScreen(): ReactElement {
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const { query, stream } = useLiveRecord(id);
  const online = useOnline();
  // A cached copy is not shown to someone who has lost the right to it.
  const isGone = hasCode(query.error, 'not_found', 'invalid');
  const record = isGone ? undefined : query.data;

  if (record && record.status !== 'draft') {
    const notice = online && <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
    return <FormDetail key={id} record={record} stream={stream} notice={notice} />;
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
