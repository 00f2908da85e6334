import { isInScope, Refusal, type Directory, type Template, type User } from '@form-approval/core';

/**
 * Says why a template cannot be used. To someone outside its scope it is `not_found`, unless they hold a draft on it
 * and so know of it already.
 */
export function requireUsable(
  current: Template | undefined,
  user: User,
  directory: Directory,
  outOfScope: 'not_found' | 'template_unavailable',
): Template {
  if (!current || !isInScope(current.useScope, user, directory)) {
    throw new Refusal(outOfScope, 'This form is not available to you. Contact your administrator.');
  }
  if (current.status === 'retired') throw new Refusal('template_unavailable', `“${current.name}” has been retired.`);
  return current;
}
