import { useRoleNames } from '@/components/people/use-choices';
import type { Option } from '@/components/ui/select';

import { nameOfRole } from './words';

export function useRoleOptions(chosen: readonly string[]): Option[] {
  return useRoleNames(chosen).map((value) => ({ value, label: nameOfRole(value) }));
}
