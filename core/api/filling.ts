import { z } from 'zod';
import { valuesSchema } from '../forms/schema';
import { id } from '../schema-parts';
import { byId, type Endpoint } from './endpoint';
import { byRecordId } from './records';

const warningSchema = z.object({
  /** A field's key, or `table.row.column` for a cell. */
  field: z.string(),
  message: z.string(),
  /** The other form, which the caller may read. */
  recordId: id,
});

const warningsSchema = z.object({ warnings: z.array(warningSchema) });

export type FormWarning = z.infer<typeof warningSchema>;

export const fillingEndpoints = {
  'GET /templates/:id/last-answers': {
    summary: "The caller's latest submitted answers to the fields that default to `last`",
    access: 'user',
    params: byId,
    reply: z.object({ values: valuesSchema, names: z.record(z.string(), z.string()) }),
  },
  'POST /templates/:id/warnings': {
    summary: 'The days and receipts in these values that were already claimed, in forms that the caller may read',
    access: 'user',
    params: byId,
    body: z.object({
      values: valuesSchema,
      /** The draft or returned form that the values are for. */
      recordId: id.toLowerCase().optional(),
      /** By id, the SHA-256 in hex of each file that has yet to be uploaded. */
      digests: z.record(z.string(), z.hash('sha256').toLowerCase()).optional(),
    }),
    reply: warningsSchema,
  },
  'GET /records/:id/warnings': {
    summary: "The same warnings for a record's values",
    access: 'user',
    params: byRecordId,
    reply: warningsSchema,
  },
} as const satisfies Record<string, Endpoint>;
