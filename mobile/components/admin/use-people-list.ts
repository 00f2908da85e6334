import type { ListedUser, Page } from '@form-approval/core/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSettledSearch } from '@/hooks/use-settled-search';
import { apiPages } from '@/lib/cache/queries';

/** For a PagedList. With no status, everyone but the deactivated. */
export function usePeopleList(
  search: string,
  status?: ListedUser['status'],
): UseInfiniteQueryResult<InfiniteData<Page<ListedUser>>> {
  const q = useSettledSearch(search) || undefined;
  return useInfiniteQuery({ ...apiPages('GET /users', { query: { q, status } }), placeholderData: keepPreviousData });
}
