import { z } from 'zod';
import { LIMITS } from '../limits';
import { day, id, instant, listUpTo } from '../schema-parts';

const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use a time from 00:00 to 24:00.');
const WEEKDAY = 'Use 1 for Monday to 7 for Sunday.';

export const workCalendarSchema = z.object({
  workdays: listUpTo(z.int().min(1, WEEKDAY).max(7, WEEKDAY), 7, 'days'),
  workHours: z.object({ from: clockTime, to: clockTime }),
  holidays: listUpTo(day, LIMITS.holidays, 'holidays'),
});

export const companySchema = z.object({
  id,
  code: z.string(),
  name: z.string(),
  status: z.enum(['active', 'suspended']),
  timeZone: z.string(),
  currency: z.string(),
  /** An admin has confirmed the time zone and the currency. */
  settingsConfirmed: z.boolean(),
  ...workCalendarSchema.shape,
});

export const departmentSchema = z.object({
  id,
  companyId: id,
  name: z.string(),
  parentId: id.optional(),
  headId: id.optional(),
});

/** Both end days count, in the company's time zone. */
export const awaySchema = z.object({ from: day, to: day, delegateId: id });

export const userSchema = z.object({
  id,
  companyId: id,
  name: z.string(),
  email: z.string(),
  phone: z.string().optional(),
  staffNo: z.string().optional(),
  jobTitle: z.string().optional(),
  departmentId: id,
  managerId: id.optional(),
  /** Includes the roles of `standsIn`. */
  roles: z.array(z.string()),
  /** The roles that this person only covers until someone else holds them. */
  standsIn: z.array(z.string()),
  /** By role, the departments that it is held for, with those below them. Any other role is held for everyone. */
  roleScopes: z.record(z.string(), z.array(id)).optional(),
  status: z.enum(['invited', 'active', 'deactivated']),
  away: awaySchema.optional(),
  createdAt: instant,
});

export const personRefSchema = z.object({ id, name: z.string() });

export type Company = z.infer<typeof companySchema>;
export type Department = z.infer<typeof departmentSchema>;
export type Away = z.infer<typeof awaySchema>;
export type User = z.infer<typeof userSchema>;
export type PersonRef = z.infer<typeof personRefSchema>;
