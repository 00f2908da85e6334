import { z } from 'zod';
import { id, listUpTo } from '../schema-parts';

const MAX_ENTRIES = 10_000;
const departmentIds = listUpTo(id, MAX_ENTRIES, 'departments');

export const scopeSchema = z.object({
  departmentIds,
  userIds: listUpTo(id, MAX_ENTRIES, 'people'),
  roles: listUpTo(z.string().trim().toLowerCase().min(1).max(100), MAX_ENTRIES, 'roles'),
  excludeDepartmentIds: departmentIds.optional(),
});

export type Scope = z.infer<typeof scopeSchema>;
