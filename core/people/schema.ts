import { z } from 'zod';
import { day, id, instant } from '../schema-parts';

export const companySchema = z.object({
  id,
  code: z.string(),
  name: z.string(),
  status: z.enum(['active', 'suspended']),
  timeZone: z.string(),
  currency: z.string(),
  /** An admin has confirmed the time zone and the currency. */
  settingsConfirmed: z.boolean(),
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
  departmentId: id,
  managerId: id.optional(),
  /** Includes the roles of `standsIn`. */
  roles: z.array(z.string()),
  /** The roles that this person only covers until someone else holds them. */
  standsIn: z.array(z.string()),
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
