import { z } from 'zod';
import { LIMITS } from '../limits';
import { listDefinitionSchema, listSummarySchema, sharedListSchema } from '../lists/schema';
import { clientId } from '../schema-parts';
import { byId, pageOf, type Endpoint } from './endpoint';

const sheetSchema = z.object({ name: z.string(), rows: z.array(z.array(z.union([z.string(), z.number()]))) });
const sheetsSchema = z.object({ sheets: z.array(sheetSchema) });

export type ListSheet = z.infer<typeof sheetSchema>;

export const listEndpoints = {
  'GET /lists': {
    summary: "The company's shared lists, without their items",
    access: 'user',
    reply: pageOf(listSummarySchema),
    hasEtag: true,
  },
  'GET /lists/:id': { summary: 'A shared list with its items', access: 'user', params: byId, reply: sharedListSchema },
  'PUT /lists/:id': {
    summary: 'Create a shared list or replace it. A stale `revision` is a 409',
    access: 'admin',
    params: z.object({ id: clientId }),
    body: listDefinitionSchema.extend({ revision: z.int().optional() }),
    bodyBytes: LIMITS.listBytes,
    reply: sharedListSchema,
  },
  'DELETE /lists/:id': { summary: 'Delete a shared list that no template has used', access: 'admin', params: byId },
  'POST /lists/read-file': {
    summary: 'The rows of a .csv or .xlsx file, to make a list from. Nothing is stored',
    access: 'admin',
    upload: z.object({}),
    reply: sheetsSchema,
  },
  'POST /lists/read-text': {
    summary: 'The rows of text that was copied from a spreadsheet. Nothing is stored',
    access: 'admin',
    body: z.object({ text: z.string() }),
    bodyBytes: LIMITS.listBytes,
    reply: sheetsSchema,
  },
} as const satisfies Record<string, Endpoint>;
