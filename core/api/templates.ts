import { z } from 'zod';
import { valuesSchema } from '../forms/schema';
import { personRefSchema } from '../people/schema';
import { clientId, id } from '../schema-parts';
import {
  routeStepSchema,
  templateDefinitionSchema,
  templateSchema,
  templateSummarySchema,
  workingCopySchema,
} from '../templates/schema';
import { byId, pageOf, queryFlag, type Endpoint } from './endpoint';

export const previewStepSchema = z.object({
  order: z.int(),
  name: z.string(),
  ...routeStepSchema.pick({ rule: true, alongside: true, distinct: true }).shape,
  /** `skipped`: the applicant is the only approver. `no_approver`: this step blocks the submit. */
  outcome: z.enum(['asked', 'skipped', 'no_approver']),
  approvers: z.array(personRefSchema),
});

const routePreviewSchema = z.object({
  /** Steps whose conditions are false are not listed. */
  steps: z.array(previewStepSchema),
  /** Why a submit would be refused, if it would. */
  problem: z.string().optional(),
});

const routeTrialSchema = routePreviewSchema.extend({
  steps: z.array(
    previewStepSchema.extend({
      outcome: z.enum([...previewStepSchema.shape.outcome.options, 'left_out']),
      /** Why these people are asked, or why nobody is. */
      why: z.string(),
    }),
  ),
});

export type RouteTrial = z.infer<typeof routeTrialSchema>;
export type PreviewStep = z.infer<typeof previewStepSchema>;
export type RoutePreview = z.infer<typeof routePreviewSchema>;

const manageQuery = z.object({ manage: queryFlag.optional() });

export const templateEndpoints = {
  'GET /templates': {
    summary: 'The published templates that the caller may use. With `manage`, admins get every working copy',
    access: 'user',
    query: manageQuery.extend({
      /** Only the templates with these ids, separated by commas. */
      ids: z.string().optional(),
    }),
    reply: pageOf(z.union([workingCopySchema, templateSchema])),
    hasEtag: true,
  },
  'GET /templates/summaries': {
    summary: 'The list of `GET /templates` in brief, without fields, routes or scopes',
    access: 'user',
    query: manageQuery,
    reply: pageOf(templateSummarySchema),
    hasEtag: true,
  },
  'GET /templates/browsable': {
    summary: 'The templates whose records the caller may browse',
    access: 'user',
    reply: pageOf(templateSchema.pick({ id: true, name: true, category: true, icon: true })),
    hasEtag: true,
  },
  'GET /templates/:id': {
    summary: "A template's published version",
    access: 'user',
    params: byId,
    reply: templateSchema,
    hasEtag: true,
  },
  'GET /templates/:id/working-copy': {
    summary: "A template's working copy",
    access: 'admin',
    params: byId,
    reply: workingCopySchema,
    hasEtag: true,
  },
  'PUT /templates/:id': {
    summary: 'Create a template or save its working copy. A stale `revision` is a 409',
    access: 'admin',
    params: z.object({ id: clientId }),
    body: templateDefinitionSchema.extend({ revision: z.int().optional() }),
    reply: workingCopySchema,
  },
  'DELETE /templates/:id': { summary: 'Delete a template that was never published', access: 'admin', params: byId },
  'POST /templates/:id/publish': {
    summary: 'Publish the working copy. A stale `revision` is a 409',
    access: 'admin',
    params: byId,
    body: z
      .object({
        revision: z.int().optional(),
        /** Brings a retired template's last version back, and leaves the working copy's changes unpublished. */
        withoutChanges: z.boolean().optional(),
        /** Refuses to bring into use a name that another published template has. */
        uniqueName: z.boolean().optional(),
      })
      .optional(),
    reply: workingCopySchema,
  },
  'POST /templates/:id/retire': {
    summary: 'Take a template out of use',
    access: 'admin',
    params: byId,
    reply: workingCopySchema,
  },
  'POST /templates/:id/route-preview': {
    summary: 'Who would be asked. For a returned form, `recordId` selects its own version',
    access: 'user',
    params: byId,
    body: z.object({ values: valuesSchema, recordId: id.optional() }),
    reply: routePreviewSchema,
  },
  'POST /templates/try-route': {
    summary: 'Who would be asked, and why, if this person sent these answers. The template need not be saved',
    access: 'admin',
    body: z.object({
      template: templateDefinitionSchema.pick({ fields: true, route: true, confidential: true }),
      applicantId: id,
      values: valuesSchema,
    }),
    reply: routeTrialSchema,
  },
} as const satisfies Record<string, Endpoint>;
