import { EMPLOYEE_ROLE, hasRoleFor, heldRoles, scopeOfRole, type Directory, type User } from '../people';
import type { Scope } from './schema';

export const NOBODY: Scope = { departmentIds: [], userIds: [], roles: [] };
export const EVERYONE: Scope = { ...NOBODY, roles: [EMPLOYEE_ROLE] };

/** All that a scope asks about a person. The app knows this much of its user without the directory. */
export interface ScopeMember {
  id: string;
  roles: readonly string[];
  /** Their own department, and those above it. */
  departmentIds: readonly string[];
}

export function scopeMemberOf({ id, roles, departmentId }: User, directory: Directory): ScopeMember {
  return { id, roles, departmentIds: directory.lineageOf(departmentId) };
}

/** A scope is the union of its lists. A department includes those below it, and exclusions override the rest. */
export function includesMember(scope: Scope, member: ScopeMember): boolean {
  const worksIn = (departmentId: string): boolean => member.departmentIds.includes(departmentId);
  if (scope.excludeDepartmentIds?.some(worksIn)) return false;
  return (
    scope.userIds.includes(member.id) ||
    scope.roles.some((role) => member.roles.includes(role)) ||
    scope.departmentIds.some(worksIn)
  );
}

export function isInScope(scope: Scope, person: User, directory: Directory): boolean {
  return includesMember(scope, scopeMemberOf(person, directory));
}

/** For a scope that lets people read others' forms, where standing in for a role does not count. */
export function isInBrowseScope(scope: Scope, person: User, directory: Directory): boolean {
  return isInScope(scope, { ...person, roles: heldRoles(person) }, directory);
}

/** The same for one form. A role that is held for chosen departments counts only for the forms sent from them. */
export function readsFormsFrom(departmentId: string, scope: Scope, person: User, directory: Directory): boolean {
  const roles = heldRoles(person).filter((role) => hasRoleFor(person, role, departmentId, directory));
  return isInScope(scope, { ...person, roles }, directory);
}

/** For someone in a browse scope, every department whose forms they read, or nothing if they read everyone's. */
export function browsedDepartments(scope: Scope, person: User, directory: Directory): string[] | undefined {
  if (!person.roleScopes) return undefined;
  const roles = heldRoles(person).filter((role) => !scopeOfRole(person, role));
  if (isInScope(scope, { ...person, roles }, directory)) return undefined;
  const departmentIds = scope.roles.flatMap((role) => scopeOfRole(person, role) ?? []);
  return departmentIds.includes(directory.rootDepartment.id) ? undefined : directory.withDescendants(departmentIds);
}

export function isEmptyScope(scope: Scope): boolean {
  return scope.departmentIds.length + scope.userIds.length + scope.roles.length === 0;
}
