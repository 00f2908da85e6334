import type { Setup } from '@form-approval/core/api';

/** How many kinds of thing would block or misroute a form. */
export function countSetupIssues({ withoutManager, rolesWithoutHolder, rolesOnlyWithFirstAdmin }: Setup): number {
  return [withoutManager.count, rolesWithoutHolder.length, rolesOnlyWithFirstAdmin.length].filter(Boolean).length;
}
