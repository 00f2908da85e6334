import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useOnline } from '@/hooks/use-online';

import { ErrorNotice } from './error-notice';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its spinner or error while there is none. A cached copy stays when a refresh fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const online = useOnline();
  const retry = (): void => void query.refetch();
  if (query.data === undefined)
    return query.error ? <ErrorState error={query.error} onRetry={retry} /> : <LoadingState />;
  return (
    <>
      {online && !query.isFetching && <ErrorNotice error={query.error} onRetry={retry} />}
      {children(query.data)}
    </>
  );
}
