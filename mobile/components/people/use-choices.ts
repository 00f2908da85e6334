import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Option } from '@/components/ui/select';
import { apiQuery } from '@/lib/cache/queries';

import { asTree } from './department-tree';

/** The departments, the top one first and each followed by those below it. */
export function useDepartmentOptions(): UseQueryResult<Option[]> {
  return useQuery({
    ...apiQuery('GET /departments'),
    select: ({ items }) => asTree(items).map(({ id, name }) => ({ value: id, label: name })),
  });
}

/** The company's roles, with the chosen ones even if nobody holds them now. */
export function useRoleNames(chosen: readonly string[]): string[] {
  const known = useQuery(apiQuery('GET /roles')).data?.items.map(({ name }) => name) ?? [];
  return [...new Set([...known, ...chosen])];
}
