import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, listUpTo, name, textUpTo } from '../schema-parts';

const listCellSchema = z.union([textUpTo(LIMITS.nameLength), z.number()], 'Use a number or a short text.');

const listItemSchema = z.object({
  /** What people choose, and what a form stores. */
  name,
  /** An inactive item can no longer be chosen. */
  active: z.boolean().default(true),
  /** What a formula can look up, such as `{rate: 0.45}`. */
  columns: z.record(z.string(), listCellSchema).optional(),
});

export const listDefinitionSchema = z.object({ name, items: listUpTo(listItemSchema, LIMITS.listItems, 'items') });

export const listSummarySchema = z.object({
  id,
  name: z.string(),
  revision: z.int(),
  updatedAt: instant,
  itemCount: z.int(),
  columnNames: z.array(z.string()),
  /** Changes whenever the items do, so a copy with the same digest is up to date. */
  digest: z.string(),
});

export const sharedListSchema = listSummarySchema.extend({ items: z.array(listItemSchema) });

export type ListCell = z.infer<typeof listCellSchema>;
export type ListItem = z.infer<typeof listItemSchema>;
export type ListDefinition = z.infer<typeof listDefinitionSchema>;
export type ListSummary = z.infer<typeof listSummarySchema>;
export type SharedList = z.infer<typeof sharedListSchema>;
