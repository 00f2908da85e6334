import type { Directory } from './directory';
import { ADMIN_ROLE, EMPLOYEE_ROLE, heldRoles, roleLabel } from './roles';
import type { User } from './schema';

type RoleScopes = User['roleScopes'];

export function canBeScoped(role: string): boolean {
  return role !== EMPLOYEE_ROLE && role !== ADMIN_ROLE;
}

/** The departments that someone holds a role for, or nothing if they hold it for everyone. */
export function scopeOfRole({ roleScopes }: Pick<User, 'roleScopes'>, role: string): string[] | undefined {
  return roleScopes && Object.hasOwn(roleScopes, role) ? roleScopes[role] : undefined;
}

/** Whether someone has a role for the forms of one department. */
export function hasRoleFor(person: User, role: string, departmentId: string, directory: Directory): boolean {
  const scope = scopeOfRole(person, role);
  return person.roles.includes(role) && (!scope || directory.lineageOf(departmentId).some((id) => scope.includes(id)));
}

export function keepRoleScopes(scopes: RoleScopes, isKept: (role: string) => boolean): RoleScopes {
  const kept = Object.entries(scopes ?? {}).filter(([role]) => isKept(role));
  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}

export function checkRoleScopes(person: User, { departments }: Directory): string | undefined {
  for (const [role, departmentIds] of Object.entries(person.roleScopes ?? {})) {
    const label = roleLabel(role);
    if (!canBeScoped(role)) return `${label} is always held for the whole company.`;
    if (!heldRoles(person).includes(role)) return `${person.name} does not hold the role ${label}.`;
    if (departmentIds.length === 0) return `Choose at least one department for ${label}.`;
    if (!departmentIds.every((id) => departments.has(id))) return `Choose from your own departments for ${label}.`;
  }
  return undefined;
}
