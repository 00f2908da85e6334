import { EMPLOYEE_ROLE, heldRoles, type Directory, type User } from '../people';
import type { Scope } from './schema';

export const NOBODY: Scope = { departmentIds: [], userIds: [], roles: [] };
export const EVERYONE: Scope = { ...NOBODY, roles: [EMPLOYEE_ROLE] };

/** A scope is the union of its lists. A department includes those below it, and exclusions override the rest. */
export function isInScope(scope: Scope, person: User, directory: Directory): boolean {
  const lineage = directory.lineageOf(person.departmentId);
  const worksIn = (departmentId: string): boolean => lineage.includes(departmentId);
  if (scope.excludeDepartmentIds?.some(worksIn)) return false;
  return (
    scope.userIds.includes(person.id) ||
    scope.roles.some((role) => person.roles.includes(role)) ||
    scope.departmentIds.some(worksIn)
  );
}

/** For a scope that lets people read others' forms, where standing in for a role does not count. */
export function isInBrowseScope(scope: Scope, person: User, directory: Directory): boolean {
  return isInScope(scope, { ...person, roles: heldRoles(person) }, directory);
}

export function isEmptyScope(scope: Scope): boolean {
  return scope.departmentIds.length + scope.userIds.length + scope.roles.length === 0;
}
