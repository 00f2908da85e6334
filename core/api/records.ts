import { z } from 'zod';
import { ADDED_WHEN, DECISIONS, RECORD_STATUSES, SEGMENTS } from '../approval/vocabulary';
import { EXPORT_FORMATS } from '../export-formats';
import { valuesSchema } from '../forms/schema';
import { LIMITS } from '../limits';
import { clientId, day, id, textUpTo } from '../schema-parts';
import { pageOf, pageQuery, queryFlag, searchText, type Endpoint } from './endpoint';
import { commentSchema, recordSchema, recordSummarySchema, waitingFormSchema } from './record-schemas';

export const byRecordId = z.object({ id: id.toLowerCase() });

const comment = textUpTo(LIMITS.commentLength);

const recordFilterSchema = z.object({
  templateId: id.optional(),
  status: z.enum(RECORD_STATUSES).optional(),
  /** Days of the first submit in the company's time zone. Both count. */
  from: day.optional(),
  to: day.optional(),
  /** The same for the day of the approval, the rejection or the withdrawal. */
  closedFrom: day.optional(),
  closedTo: day.optional(),
  /** The start of a serial number, part of the applicant's name, or words of the submitted values. */
  q: searchText.optional(),
});

export type RecordFilter = z.infer<typeof recordFilterSchema>;

const exportFilterSchema = recordFilterSchema.extend({ templateId: id });

const count = z.coerce.number<number>().int().min(1).max(1_000_000);

/** How much a brief record lists. It has no effect on a whole one. */
const recordExtentSchema = z.object({
  /** How many of the latest comments. */
  comments: count.optional(),
  /** How many waiting tasks, and how many of the latest events, on each step. */
  perStep: count.optional(),
  /** An earlier round whose values are wanted too. */
  round: count.optional(),
});

export type RecordExtent = z.infer<typeof recordExtentSchema>;

const onRecord = { access: 'user', params: byRecordId, reply: recordSchema } as const;

export const recordEndpoints = {
  'GET /records': {
    summary: 'To Do (urgent first, then longest waiting), or My Forms, Browse, Handled or Copied (newest first)',
    access: 'user',
    query: pageQuery.extend({
      ...recordFilterSchema.shape,
      view: z.enum(['todo', 'mine', 'browse', 'handled', 'copied']).default('mine'),
      segment: z.enum(SEGMENTS).optional(),
    }),
    reply: pageOf(recordSummarySchema),
  },
  'GET /records/counts': {
    summary: 'How many forms wait for the caller, and how many of their own stand returned',
    access: 'user',
    reply: z.object({ todo: z.int(), returned: z.int() }),
  },
  'GET /records/export': {
    summary: "One template's browsable records, as CSV or as an Excel workbook",
    access: 'user',
    query: exportFilterSchema.extend({
      /** A table's key. The file then has a row for each of that table's lines. */
      table: z.string().max(100).optional(),
      format: z.enum(EXPORT_FORMATS).default('csv'),
    }),
    produces: 'text/csv',
  },
  'GET /records/export/count': {
    summary: 'How many records that export would hold. Counting stops at 10,000, and `more` is then true',
    access: 'user',
    query: exportFilterSchema,
    reply: z.object({ count: z.int(), more: z.boolean() }),
  },
  'GET /records/waiting': {
    summary: 'Forms in review: those with nobody to act first, then the longest waiting. `stuck` keeps the former',
    access: 'admin',
    query: pageQuery.extend({
      stuck: queryFlag.optional(),
      /** Lists only the first few of each form's tasks. */
      brief: queryFlag.optional(),
      /** Lists only this form. */
      id: id.optional(),
    }),
    reply: pageOf(waitingFormSchema),
  },
  'POST /records': {
    summary: "Create the caller's draft, or replace the values of their draft or returned form",
    access: 'user',
    body: z.object({
      id: clientId,
      templateId: id,
      values: valuesSchema,
      templateVersion: z.int().optional(),
      /** The revision that this save builds on: 0 for a draft that was never saved. A stale one is a 409. */
      revision: z.int().optional(),
      /** The round that these values are for: 1 for a draft. One that has been submitted already is a 409. */
      round: z.int().min(1).optional(),
      urgent: z.boolean().optional(),
      /** What a draft's amounts were typed in. By default it is the company's currency. */
      currency: z
        .string()
        .regex(/^[A-Z]{3}$/, 'Use a currency code, such as EUR.')
        .optional(),
    }),
    reply: recordSchema,
  },
  'GET /records/:id': {
    ...onRecord,
    summary: 'One record. `Prefer: brief-records`, here or on an action, cuts a long history short',
    query: recordExtentSchema,
  },
  'DELETE /records/:id': { summary: 'Delete a draft', access: 'user', params: byRecordId },
  'GET /records/:id/estimate': {
    summary: "The time within which 4 in 5 of this template's recent rounds were approved",
    access: 'user',
    params: byRecordId,
    reply: z.object({ withinMs: z.int().nullable(), samples: z.int() }),
  },
  'POST /records/:id/submit': {
    ...onRecord,
    summary: 'Submit or resubmit. `round` is the round that this starts, and `revision` the save that it means',
    body: z.object({ round: z.int().min(1).optional(), revision: z.int().optional() }).optional(),
  },
  'POST /records/:id/decision': {
    ...onRecord,
    summary: 'Approve, reject or return',
    body: z.object({
      approvalId: id,
      decision: z.enum(DECISIONS),
      comment: comment.optional(),
      /** The step's own fields. For someone else's table, a list in row order of only the step's columns. */
      values: valuesSchema.optional(),
    }),
  },
  'POST /records/:id/withdraw': { ...onRecord, summary: 'Withdraw a form on which nobody has decided' },
  'POST /records/:id/view': { ...onRecord, summary: 'Note that the approver has opened the form' },
  'POST /records/:id/remind': { ...onRecord, summary: 'Remind the current approvers, at most once an hour' },
  'POST /records/:id/pass': {
    ...onRecord,
    summary: "Pass the caller's task to a colleague",
    body: z.object({ approvalId: id, toId: id, comment: comment.optional() }),
  },
  'POST /records/:id/add-approver': {
    ...onRecord,
    summary: "Add a colleague to the caller's step, before or after the caller's own decision",
    body: z.object({ approvalId: id, userId: id, when: z.enum(ADDED_WHEN), comment: comment.optional() }),
  },
  'POST /records/:id/remove-approver': {
    ...onRecord,
    summary: "Take back an approver whom the caller added. `approvalId` is that person's task",
    body: z.object({ approvalId: id }),
  },
  'POST /records/:id/set-aside': { ...onRecord, summary: 'Set a returned form aside, so that it is no longer counted' },
  'POST /records/:id/reassign': {
    summary: 'Move a task to someone else. Without `approvalId`, give a step that has nobody an approver',
    access: 'admin',
    params: byRecordId,
    body: z.object({ approvalId: id.optional(), toId: id }),
  },
  'POST /records/:id/comments': {
    ...onRecord,
    summary: 'Add a comment',
    body: z.object({ body: comment, id: clientId.optional() }),
    reply: commentSchema,
  },
} as const satisfies Record<string, Endpoint>;
