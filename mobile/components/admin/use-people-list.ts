import type { ListedUser, Page } from '@form-approval/core/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { SEARCH_DELAY_MS } from '@/components/people/use-people';
import { apiPages } from '@/lib/cache/queries';

/** For a PagedList. With no status, everyone but the deactivated. */
export function usePeopleList(
  search: string,
  status?: ListedUser['status'],
): UseInfiniteQueryResult<InfiniteData<Page<ListedUser>>> {
  const [q] = useDebounce(search.trim() || undefined, SEARCH_DELAY_MS);
  return useInfiniteQuery({ ...apiPages('GET /users', { query: { q, status } }), placeholderData: keepPreviousData });
}
