export const EMPLOYEE_ROLE = 'employee';
export const ADMIN_ROLE = 'admin';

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

export function isAdmin(person: { roles: readonly string[] }): boolean {
  return person.roles.includes(ADMIN_ROLE);
}

/** A profile that a device stored with 0.1.0 has no `standsIn`. */
interface PersonRoles {
  roles: readonly string[];
  standsIn?: readonly string[];
}

/** The roles that someone really holds, without those that they only stand in for. */
export function heldRoles({ roles, standsIn = [] }: PersonRoles): string[] {
  return roles.filter((role) => !standsIn.includes(role));
}

/** True of a company's first admin, until they pass the roles on. */
export function holdsEveryJobRole(person: { roles: readonly string[] }): boolean {
  return isAdmin(person) && JOB_ROLES.every((role) => person.roles.includes(role));
}

/** Everyone holds `employee`. No role is listed twice. */
export function withEmployeeRole(roles: readonly string[]): string[] {
  return [...new Set([EMPLOYEE_ROLE, ...roles])];
}
