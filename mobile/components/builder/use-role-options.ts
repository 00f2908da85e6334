import { useRoleNames } from '@/components/admin/use-choices';
import type { Option } from '@/components/ui/select';
import { nameOfRole } from '@/lib/builder/words';

export function useRoleOptions(chosen: readonly string[]): Option[] {
  return useRoleNames(chosen).map((value) => ({ value, label: nameOfRole(value) }));
}
