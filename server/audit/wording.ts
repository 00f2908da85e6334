import {
  countOf,
  describeChanges,
  describeRoles,
  type PersonChange,
  type PersonRef,
  type User,
} from '@form-approval/core';

/** A person as they were at the time, so that the trail still reads true after they are renamed. */
export type AuditedPerson = Pick<User, 'id' | 'name' | 'email'>;

interface AboutPerson {
  person: AuditedPerson;
  /** A staff import did it. */
  imported?: boolean;
}

/** What was typed at a sign-in. It has no `email` unless that looked like an address. */
export interface TriedAccount {
  email?: string;
  isKnown: boolean;
}

interface Named {
  id: string;
  name: string;
}

interface DepartmentState {
  id: string;
  name: string;
  parentName?: string;
  head?: PersonRef;
}

type Invited = (AboutPerson & { purpose: 'join' | 'password' | 'admin' }) | { purpose: 'all'; count: number };

/** Every type of entry, with the data that it stores and its sentence. Stored data must stay readable by these. */
const WORDINGS = {
  company_created: ({ name, adminEmail }: { name: string; adminEmail: string }) =>
    `The service provider registered ${name} and invited ${adminEmail}.`,
  company_suspended: () => 'The service provider suspended the company.',
  company_reactivated: () => 'The service provider reactivated the company.',
  company_changed: ({ timeZone, currency, rescaled }: { timeZone: string; currency: string; rescaled: number }) =>
    `Set the time zone to ${timeZone} and the currency to ${currency}` +
    (rescaled > 0 ? `, which changed the limits in ${countOf(rescaled, 'ready-made template')}.` : '.'),
  calendar_changed: ({ workdays, hours, holidays }: { workdays: number; hours: string; holidays: number }) =>
    `Set the working week to ${countOf(workdays, 'day')}, ${hours}, with ${countOf(holidays, 'holiday')}.`,

  signed_in: ({ email }: { email: string }) => `Signed in as ${email}.`,
  signed_out_elsewhere: ({ email }: { email: string }) => `Signed ${email} out of other devices.`,
  sign_in_failed: (account: TriedAccount & { isDeactivated?: boolean }) =>
    account.isDeactivated
      ? `The deactivated account ${accountName(account)} tried to sign in.`
      : `A wrong password was given for ${accountName(account)}.`,
  account_locked: ({ minutes, failures, ...account }: TriedAccount & { minutes: number; failures: number }) =>
    `Locked ${accountName(account)} for ${minutes} minutes after ${failures} wrong passwords.`,
  password_changed: ({ email }: { email: string }) => `Changed the password of ${email}.`,
  password_reset: ({ person }: AboutPerson) => `${who(person)} set a new password with an invitation.`,

  invitation_issued: describeInvitation,
  invitation_revoked: ({ person }: AboutPerson) => `Revoked the invitation of ${who(person)}.`,
  user_joined: ({ person }: AboutPerson) => `${who(person)} joined.`,
  user_added: ({ person, imported, roles }: AboutPerson & { roles: string[] }) =>
    `${imported ? 'An import added' : 'Added and invited'} ${who(person)}, with the roles ${roles.join(', ')}.`,
  user_changed: describePersonChange,
  user_deactivated: describePersonChange,
  user_made_stand_in: ({ person }: AboutPerson) =>
    `${who(person)} held every job role. Since the upgrade, they only stand in for those that nobody else holds.`,
  stand_in_lapsed: ({ person, roles }: AboutPerson & { roles: string[] }) =>
    `${who(person)} no longer stands in for ${describeRoles(roles)}, which someone else now holds.`,
  people_imported: ({ created, updated, newDepartments }: Record<'created' | 'updated' | 'newDepartments', number>) =>
    `Imported a staff list: ${created} invited, ${updated} changed, ${countOf(newDepartments, 'new department')}.`,
  away_changed: ({ person, away }: AboutPerson & { away?: { from: string; to: string; delegate: PersonRef } }) =>
    away
      ? `${person.name} is away from ${away.from} to ${away.to}, and ${away.delegate.name} stands in.`
      : `${person.name} is no longer away.`,

  department_added: (department: DepartmentState) => `Added the department ${describeDepartment(department)}.`,
  department_changed: (department: DepartmentState & { formerName: string }) =>
    `Changed the department ${department.formerName} to ${describeDepartment(department)}.`,

  template_published: ({ name, version }: Named & { version: number }) => `Published version ${version} of “${name}”.`,
  template_retired: ({ name }: Named) => `Retired “${name}”.`,
  list_saved: ({ name, itemCount }: Named & { itemCount: number }) =>
    `Saved the shared list “${name}” with ${countOf(itemCount, 'item')}.`,
  list_deleted: ({ name }: Named) => `Deleted the shared list “${name}”.`,
  form_reassigned: ({ serialNo, to }: { serialNo?: string; to: PersonRef }) =>
    `Reassigned ${serialNo ?? 'a confidential form'} to ${to.name}.`,
};

type AuditType = keyof typeof WORDINGS;

/** What happened. Its data holds no secrets or form values. */
export type AuditFact = {
  [Type in AuditType]: Parameters<(typeof WORDINGS)[Type]> extends [infer Data]
    ? { type: Type; data: Data }
    : { type: Type; data?: undefined };
}[AuditType];

export function describeFact({ type, data }: AuditFact): string {
  return WORDINGS[type](data as never);
}

function who({ name, email }: AuditedPerson): string {
  return `${name} (${email})`;
}

function accountName({ email, isKnown }: TriedAccount): string {
  if (!email) return 'an unknown address';
  return isKnown ? email : `the unknown address ${email}`;
}

function describeInvitation(invited: Invited): string {
  switch (invited.purpose) {
    case 'all':
      return `Issued ${countOf(invited.count, 'fresh invitation')} to those who have not joined.`;
    case 'admin':
      return `The service provider invited ${who(invited.person)} as an administrator.`;
    case 'password':
      return `Invited ${who(invited.person)} to set a new password.`;
    case 'join':
      return `Invited ${who(invited.person)} again.`;
  }
}

function describePersonChange({ person, imported, changes }: AboutPerson & { changes: PersonChange[] }): string {
  return `${imported ? 'An import changed' : 'Changed'} ${who(person)}: ${describeChanges(changes)}.`;
}

function describeDepartment({ name, parentName, head }: DepartmentState): string {
  return `${name}, ${parentName ? `under ${parentName}, ` : ''}${head ? `headed by ${head.name}` : 'with no head'}`;
}
