import { z } from 'zod';
import { clientId, id } from '../schema-parts';
import { byId, type Endpoint } from './endpoint';

export const attachmentSchema = z.object({
  id,
  recordId: id,
  /** The field's key, or `table.column` for a cell. */
  fieldKey: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  /** A path from the server's root. It needs the token. */
  url: z.string(),
});

export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentEndpoints = {
  'POST /attachments': {
    summary: "Upload a file to the caller's draft or returned form",
    access: 'user',
    upload: z.object({
      recordId: id,
      fieldKey: z.string().max(200),
      id: clientId.optional(),
      /** Overrides the file part's name, which phones and browsers escape in different ways. */
      fileName: z.string().max(1000).optional(),
    }),
    reply: attachmentSchema,
  },
  'GET /attachments/:id': {
    summary: "Download a file, or a picture's thumbnail",
    access: 'user',
    params: byId,
    query: z.object({ size: z.enum(['full', 'thumbnail']).optional() }),
    produces: '*/*',
  },
} as const satisfies Record<string, Endpoint>;
