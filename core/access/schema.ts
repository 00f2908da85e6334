import { z } from 'zod';
import { id } from '../schema-parts';

export const scopeSchema = z.object({
  departmentIds: z.array(id),
  userIds: z.array(id),
  roles: z.array(z.string().trim().toLowerCase().min(1).max(100)),
  excludeDepartmentIds: z.array(id).optional(),
});

export type Scope = z.infer<typeof scopeSchema>;
