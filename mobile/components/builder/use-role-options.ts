import { useQuery } from '@tanstack/react-query';

import type { Option } from '@/components/ui/select';
import { nameOfRole } from '@/lib/builder/words';
import { apiQuery } from '@/lib/queries';

/** The company's roles, with the chosen ones even if nobody holds them now. */
export function useRoleOptions(chosen: readonly string[]): Option[] {
  const known = useQuery(apiQuery('GET /roles')).data?.items.map(({ name }) => name) ?? [];
  return [...new Set([...known, ...chosen])].map((value) => ({ value, label: nameOfRole(value) }));
}
