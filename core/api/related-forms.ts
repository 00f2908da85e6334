import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { recordSummarySchema } from './record-schemas';
import { byRecordId } from './records';

/** All that a reader learns of a related form, unless they have a right to it already. */
const relatedFormSchema = recordSummarySchema
  .pick({ id: true, title: true, serialNo: true, status: true })
  .extend({ canOpen: z.boolean() });

export type RelatedForm = z.infer<typeof relatedFormSchema>;

export const relatedFormEndpoints = {
  'GET /records/:id/related': {
    summary: 'The forms that this one names, and those that name it which the caller may see, newest first',
    access: 'user',
    params: byRecordId,
    reply: z.object({ earlier: z.array(relatedFormSchema), later: z.array(relatedFormSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
