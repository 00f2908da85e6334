export const EMPLOYEE_ROLE = 'employee';
export const ADMIN_ROLE = 'admin';
export const MAX_ROLES = 50;

/** The roles that the ready-made templates route to. Admins may add others. */
export const JOB_ROLES = [
  'finance',
  'hr',
  'it',
  'office',
  'procurement',
  'production',
  'quality',
  'sales',
  'legal',
  'executive',
] as const;

export type JobRole = (typeof JOB_ROLES)[number];

const ACRONYMS = new Set(['hr', 'it']);

export function roleLabel(role: string): string {
  return ACRONYMS.has(role) ? role.toUpperCase() : role.charAt(0).toUpperCase() + role.slice(1);
}

export function describeRoles(roles: readonly string[]): string {
  return roles.map(roleLabel).join(', ');
}

export function isAdmin(person: { roles: readonly string[] }): boolean {
  return person.roles.includes(ADMIN_ROLE);
}

/** A profile that a device stored with 0.1.0 has no `standsIn`. */
interface PersonRoles {
  roles: readonly string[];
  standsIn?: readonly string[];
}

export function standInRoles({ standsIn = [] }: PersonRoles): readonly string[] {
  return standsIn;
}

/** The roles that someone really holds, without those that they only stand in for. */
export function heldRoles(person: PersonRoles): string[] {
  return person.roles.filter((role) => !standInRoles(person).includes(role));
}

/** Everyone holds `employee`. No role is listed twice. */
export function withEmployeeRole(roles: readonly string[]): string[] {
  return [...new Set([EMPLOYEE_ROLE, ...roles])];
}
