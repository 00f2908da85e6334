import type { Page, RecordSummary, Reply, Sent } from '@form-approval/core/api';
import { useInfiniteQuery, useQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { apiPages, apiQuery } from '@/lib/cache/queries';

export type RecordListQuery = Omit<Sent<'GET /records', 'query'>, 'cursor'>;

/** Any view of the records, with any filter, for a PagedList. The user's stream keeps it up to date. */
export function useRecordList(query: RecordListQuery): UseInfiniteQueryResult<InfiniteData<Page<RecordSummary>>> {
  return useInfiniteQuery(apiPages('GET /records', { query }));
}

export function useRecordCounts(): Reply<'GET /records/counts'> | undefined {
  return useQuery(apiQuery('GET /records/counts')).data;
}
