import type { Directory } from './directory';
import { scopeOfRole } from './role-scopes';
import { heldRoles } from './roles';
import type { User } from './schema';

export interface PersonChange {
  part: 'name' | 'address' | 'phone' | 'staff number' | 'job title' | 'department' | 'manager' | 'roles' | 'status';
  /** The new value, in words. */
  to: string;
}

/** How two versions of a person differ. `directory` holds the departments and managers that the second names. */
export function changesBetween(directory: Directory, before: User, after: User): PersonChange[] {
  const changes: PersonChange[] = [];
  const note = (part: PersonChange['part'], differs: boolean, to = 'none'): void => {
    if (differs) changes.push({ part, to });
  };
  const roles = describeHeldRoles(directory, after);
  const sameRoles =
    haveSameItems(before.roles, after.roles) &&
    haveSameScopes(before, after) &&
    haveSameItems(before.standsIn, after.standsIn);
  const standingIn = after.standsIn.length > 0 ? ` (standing in for ${after.standsIn.join(', ')})` : '';

  note('name', before.name !== after.name, after.name);
  note('address', before.email !== after.email, after.email);
  note('phone', before.phone !== after.phone, after.phone);
  note('staff number', before.staffNo !== after.staffNo, after.staffNo);
  note('job title', before.jobTitle !== after.jobTitle, after.jobTitle);
  note('department', before.departmentId !== after.departmentId, directory.departments.get(after.departmentId)?.name);
  note('manager', before.managerId !== after.managerId, after.managerId && directory.refTo(after.managerId).name);
  note('roles', !sameRoles, roles.join(', ') + standingIn);
  note('status', before.status !== after.status, after.status);
  return changes;
}

export function describeChanges(changes: PersonChange[]): string {
  return changes.map(({ part, to }) => `${part} to ${to}`).join('; ');
}

function describeHeldRoles({ departments }: Directory, person: User): string[] {
  return heldRoles(person).map((role) => {
    const names = scopeOfRole(person, role)?.map((id) => departments.get(id)?.name);
    return names ? `${role} (for ${names.join(', ')})` : role;
  });
}

function haveSameScopes(before: User, after: User): boolean {
  return after.roles.every((role) => haveSameItems(scopeOfRole(before, role) ?? [], scopeOfRole(after, role) ?? []));
}

function haveSameItems(a: readonly string[], b: readonly string[]): boolean {
  return a.length === b.length && a.every((item) => b.includes(item));
}
