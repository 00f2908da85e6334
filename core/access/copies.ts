import type { Flow } from '../approval/schema';
import type { Directory, User } from '../people';
import type { Template } from '../templates/schema';
import type { Scope } from './schema';
import { isEmptyScope, readsFormsFrom } from './scope';

type Copying = Pick<Template, 'confidential' | 'copyTo'>;

/** Whom a template copies its approved forms to, if anyone. */
export function copyScopeOf({ confidential, copyTo }: Copying): Scope | undefined {
  return copyTo && !confidential && !isEmptyScope(copyTo) ? copyTo : undefined;
}

/** A form that was submitted before its template had a copy-to is never copied. `own` is the form's own version. */
export function isCopied({ status }: Flow, own: Copying): boolean {
  return status === 'approved' && copyScopeOf(own) !== undefined;
}

/** Whether someone may read a form that is copied. As with browsing, today's people and version of the template decide. */
export function readsCopy({ snapshot }: Flow, current: Copying, person: User, directory: Directory): boolean {
  const scope = copyScopeOf(current);
  return !!scope && !!snapshot && readsFormsFrom(snapshot.departmentId, scope, person, directory);
}

/** The ids of everyone whom a scope's lists name, before its exclusions and the limits on their roles. */
export function namedInScope({ userIds, roles, departmentIds }: Scope, directory: Directory): string[] {
  const departments = new Set(directory.withDescendants(departmentIds));
  const staff = departments.size > 0 ? directory.people.values() : [];
  const people = [
    ...roles.flatMap((role) => directory.holdersOf(role)),
    ...staff.filter(({ departmentId }) => departments.has(departmentId)),
  ];
  return [...new Set([...userIds, ...people.map(({ id }) => id)])];
}
