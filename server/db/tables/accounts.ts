import type { Device } from '@form-approval/core/api';

export interface CompanyRow {
  code: string;
  /** The code without case, spaces or dashes. */
  codeKey: string;
  name: string;
  status: 'active' | 'suspended';
  timeZone: string;
  currency: string;
  /** When an admin last saved the time zone and the currency. */
  settingsConfirmedAt: string | null;
  /** A `WorkCalendar` as JSON. Without one, the company has the default. */
  calendar: string | null;
  /** Grows with each change to people or departments, whose rows are stamped with it. */
  directoryVersion: number;
  createdAt: string;
}

export interface DepartmentRow {
  id: string;
  name: string;
  parentId: string | null;
  headId: string | null;
  directoryVersion: number;
}

export interface UserRow {
  id: string;
  email: string;
  name: string;
  phone: string | null;
  staffNo: string | null;
  jobTitle: string | null;
  departmentId: string;
  managerId: string | null;
  /** JSON. */
  roles: string;
  /** JSON, or null for none. */
  standsIn: string | null;
  /** JSON, or null when every role is held for everyone. */
  roleScopes: string | null;
  /** Set while someone has yet to read that an upgrade made them a stand-in. */
  standInNotice: 1 | null;
  status: 'invited' | 'active' | 'deactivated';
  /** JSON. */
  away: string | null;
  /** JSON. Null until the user changes a default. */
  notificationSettings: string | null;
  passwordHash: string | null;
  createdAt: string;
  directoryVersion: number;
}

export interface InvitationRow {
  userId: string;
  codeHash: string;
  expiresAt: string;
}

export interface SessionRow {
  userId: string;
  tokenHash: string;
  createdAt: string;
  lastUsedAt: string;
  /** The device that this session has registered for notifications. */
  pushId: string | null;
  platform: Device['platform'] | null;
}

/** Recent wrong passwords, for an address that may or may not have an account. */
export interface SignInFailureRow {
  email: string;
  count: number;
  lastAt: string;
}

export interface AuditEntryRow {
  /** Sorts by time. */
  id: string;
  at: string;
  type: string;
  actorId: string | null;
  /** JSON, which is worded when it is read. Null in an entry written by 0.1.0. */
  data: string | null;
  /** The sentence of an entry without `data`, and otherwise empty. */
  summary: string;
}

export interface AccountTables {
  companies: CompanyRow;
  departments: DepartmentRow;
  users: UserRow;
  invitations: InvitationRow;
  sessions: SessionRow;
  signInFailures: SignInFailureRow;
  auditEntries: AuditEntryRow;
}
