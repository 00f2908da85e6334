import { z } from 'zod';
import { LIMITS } from '../limits';
import { checkEmail, checkStaffNo, normalizeEmail } from '../people/credentials';
import { MAX_ROLES } from '../people/roles';
import { departmentSchema, personRefSchema, userSchema } from '../people/schema';
import { id, instant, listUpTo, name, rule, textUpTo } from '../schema-parts';
import { byId, pageOf, pageQuery, queryFlag, searchText, type Endpoint } from './endpoint';

const MAX_ROLE_DEPARTMENTS = 200;

const roleName = textUpTo(40).toLowerCase().min(1, 'Enter a role.');
const roleList = z.array(roleName).max(MAX_ROLES);

const userInput = z.object({
  email: z.string().overwrite(normalizeEmail).check(rule(checkEmail)),
  name,
  phone: textUpTo(40).nullish(),
  staffNo: textUpTo(40).check(rule(checkStaffNo)).nullish(),
  jobTitle: textUpTo(LIMITS.nameLength).nullish(),
  departmentId: id.optional(),
  managerId: id.nullish(),
  roles: roleList.optional(),
  roleScopes: z.record(roleName, listUpTo(id, MAX_ROLE_DEPARTMENTS, 'departments')).optional(),
});

const departmentInput = z.object({ name, parentId: id.nullish(), headId: id.nullish() });

const listedUserSchema = userSchema.extend({
  departmentName: z.string(),
  managerName: z.string().optional(),
  /** For admins: when this person's unused invitation runs out. */
  invitationExpiresAt: instant.optional(),
});

const listedDepartmentSchema = departmentSchema.extend({ headName: z.string().optional() });

/** A code is stored hashed, so it is shown only when it is issued. */
const invitationSchema = z.object({
  userId: id,
  name: z.string(),
  email: z.string(),
  invitationCode: z.string(),
  expiresAt: instant,
});

const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  newDepartments: z.array(z.string()),
  newRoles: z.array(z.string()),
  /** The names of the people whom the file makes admins. */
  newAdmins: z.array(z.string()),
  /** Headings in the file that name nothing that is imported. */
  ignoredColumns: z.array(z.string()),
  /** The first of the people who are added or changed. */
  changes: z.array(
    z.object({ row: z.int(), name: z.string(), email: z.string(), isNew: z.boolean(), changed: z.array(z.string()) }),
  ),
  /** Empty in a preview. */
  invitations: z.array(invitationSchema),
});

const setupSchema = z.object({
  /** People whose manager step would find nobody: how many, and the first of them. */
  withoutManager: z.object({ count: z.int(), people: z.array(personRefSchema) }),
  rolesWithoutHolder: z.array(z.string()),
  /** The roles that are held only for some departments, each with the names of the staffed ones that are left out. */
  rolesWithGaps: z.array(z.object({ role: z.string(), departments: z.array(z.string()) })),
  /** The roles that the first admin still stands in for. */
  rolesOnlyWithFirstAdmin: z.array(z.string()),
  notJoined: z.int(),
});

const auditEntrySchema = z.object({
  id,
  at: instant,
  type: z.string(),
  /** One sentence that says what happened. */
  summary: z.string(),
  /** The facts that the sentence is made from. An entry written by 0.1.0 has only its sentence. */
  data: z.record(z.string(), z.unknown()).optional(),
  actor: personRefSchema.optional(),
});

export type ListedUser = z.infer<typeof listedUserSchema>;
export type ListedDepartment = z.infer<typeof listedDepartmentSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type Setup = z.infer<typeof setupSchema>;

export const peopleEndpoints = {
  'GET /departments': { summary: 'All departments', access: 'user', reply: pageOf(listedDepartmentSchema) },
  'POST /departments': { summary: 'Add a department', access: 'admin', body: departmentInput, reply: departmentSchema },
  'PATCH /departments/:id': {
    summary: 'Change a department',
    access: 'admin',
    params: byId,
    body: departmentInput.partial(),
    reply: departmentSchema,
  },
  'GET /users': {
    summary: 'People by name, invited ones included. Only admins see deactivated people, by asking for that status',
    access: 'user',
    query: pageQuery.extend({
      q: searchText.optional(),
      status: userSchema.shape.status.optional(),
      /** Only those who have this role. */
      role: roleName.optional(),
    }),
    reply: pageOf(listedUserSchema),
  },
  'GET /users/:id': { summary: 'One person', access: 'user', params: byId, reply: listedUserSchema },
  'POST /users': {
    summary: 'Add and invite a person',
    access: 'admin',
    body: userInput,
    reply: z.object({ user: userSchema, invitationCode: z.string(), expiresAt: instant }),
  },
  'PATCH /users/:id': {
    summary: 'Change, deactivate or reactivate a person',
    access: 'admin',
    params: byId,
    body: userInput.partial().extend({
      status: z.enum(['active', 'deactivated']).optional(),
      /** These two leave the person's other roles as they are. An added role is really held. */
      addRoles: roleList.optional(),
      removeRoles: roleList.optional(),
    }),
    reply: userSchema,
  },
  'POST /users/:id/invitation': {
    summary: 'Issue a fresh invitation, which lets an active user set a new password',
    access: 'admin',
    params: byId,
    reply: invitationSchema,
  },
  'DELETE /users/:id/invitation': { summary: 'Revoke an invitation', access: 'admin', params: byId },
  'POST /invitations': {
    summary: 'Issue fresh invitations to everyone who has not joined, unless theirs was revoked',
    access: 'admin',
    reply: z.object({ invitations: z.array(invitationSchema) }),
  },
  'POST /users/import': {
    summary: 'Add and update people from a .csv or .xlsx file, all or nothing',
    access: 'admin',
    query: z.object({ dryRun: queryFlag.optional() }),
    upload: z.object({}),
    reply: importResultSchema,
  },
  'GET /users/import/sample': { summary: 'A sample staff list', access: 'admin', produces: 'text/csv' },
  'GET /roles': {
    summary: 'The built-in roles and those in use',
    access: 'admin',
    reply: pageOf(z.object({ name: z.string(), holders: z.int() })),
  },
  'GET /setup': { summary: 'What would block or misroute a form', access: 'admin', reply: setupSchema },
  'GET /audit': {
    summary: 'The audit trail, newest first',
    access: 'admin',
    query: pageQuery,
    reply: pageOf(auditEntrySchema),
  },
} as const satisfies Record<string, Endpoint>;
