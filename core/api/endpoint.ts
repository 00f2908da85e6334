import { z } from 'zod';
import { LIMITS } from '../limits';
import { id } from '../schema-parts';

/** One HTTP call. Its key in the `endpoints` table gives the method and the path under `/api`. */
export interface Endpoint {
  summary: string;
  access: 'public' | 'user' | 'admin';
  params?: z.ZodType;
  query?: z.ZodType;
  /** A JSON body. */
  body?: z.ZodType;
  /** The limit on that body's size, where it is not the usual one. */
  bodyBytes?: number;
  /** The text parts that come before `file` in a multipart body. */
  upload?: z.ZodType;
  /** A JSON reply. With neither this nor `produces`, the reply is empty. */
  reply?: z.ZodType;
  /** The reply has an `ETag`, and a call that sends it back in `If-None-Match` gets a 304 while nothing has changed. */
  hasEtag?: boolean;
  /** The media type of a reply that is not JSON. */
  produces?: string;
}

export const byId = z.object({ id });

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageRows, `A page holds at most ${LIMITS.pageRows} rows.`)
    .default(30),
});

export const searchText = z.string().trim().max(LIMITS.nameLength);

export const queryFlag = z.enum(['true', 'false']);

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T>(item: z.ZodType<T>): z.ZodType<Page<T>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorSchema = z.object({
  error: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  rows: z.array(z.object({ row: z.int(), message: z.string() })).optional(),
});

export type ErrorBody = z.infer<typeof errorSchema>;
