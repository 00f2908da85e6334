import { z } from 'zod';
import { roundBasisSchema } from '../forms/schema';
import { id, instant } from '../schema-parts';
import { routeStepSchema } from '../templates/schema';
import { eventSchema } from './schema-events';
import { ADDED_WHEN, DECISIONS, RECORD_STATUSES, STEP_STATES } from './vocabulary';

/** One step of one round. A submit makes the round's steps from the template's route, and they then live on their own. */
const stepSchema = z.object({
  /** Unique within the record. */
  id,
  round: z.int(),
  /** The step's number. One past the route's end is the step that is added when nobody else would sign. */
  order: z.int(),
  name: z.string(),
  rule: routeStepSchema.shape.rule,
  ...routeStepSchema.pick({ alongside: true, distinct: true, verb: true }).shape,
  /** On a step that asks the person in a field, who was chosen there. */
  chosenId: id.optional(),
  /** Who filled in the step's fields, once they have. */
  filledById: id.optional(),
  state: z.enum(STEP_STATES),
  openedAt: instant.optional(),
  /** When it was decided, withdrawn or skipped. */
  closedAt: instant.optional(),
  /** On an "all" step, how many approvals it still needs for tasks that were cancelled with nobody to take them. */
  vacancies: z.int().optional(),
  /** In a brief record, how many of the step's waiting tasks, given approvals and events are not listed. */
  omitted: z.object({ pending: z.int(), approved: z.int(), events: z.int(), queued: z.int().optional() }).optional(),
});

const approvalSchema = z.object({
  id,
  recordId: id,
  round: z.int(),
  stepId: id,
  /** The step's number. */
  step: z.int(),
  approverId: id,
  /** Set when the approver stands in for someone who is away. */
  onBehalfOfId: id.optional(),
  /** The role by which the task was given. The task lapses when its owner loses that role. */
  role: z.string().optional(),
  /** Set when an approver added this task to the step: who added whom, and before or after which task. */
  added: z.object({ byId: id, userId: id, when: z.enum(ADDED_WHEN), approvalId: id }).optional(),
  /** A `queued` task waits its turn behind another, and then becomes `pending`. */
  decision: z.enum(['pending', 'queued', ...DECISIONS, 'cancelled']),
  /** Set on an added person's task that was cancelled with nobody to take it, while its step still needs that approval. */
  owed: z.boolean().optional(),
  comment: z.string().optional(),
  assignedAt: instant,
  viewedAt: instant.optional(),
  decidedAt: instant.optional(),
});

/** What was true when a record was submitted, whatever becomes of the company and its people afterwards. */
const snapshotSchema = z.object({
  currency: z.string(),
  departmentId: id,
  departmentName: z.string(),
  applicantEmail: z.string(),
  applicantStaffNo: z.string().optional(),
  applicantJobTitle: z.string().optional(),
  /** The names of the applicant and of the people and forms chosen in the fields, by id. */
  names: z.record(z.string(), z.string()),
});

/** A record's way through its route: all that the state machine reads and writes. */
export const flowSchema = z.object({
  id,
  applicantId: id,
  /** The `seq` of the latest event. A copy of the flow may list only some of its comments and views. */
  version: z.int(),
  status: z.enum(RECORD_STATUSES),
  /** 0 as a draft, 1 at the first submit, and 1 more at each resubmit. */
  round: z.int(),
  currentStep: z.int(),
  /** The time of the first submit. */
  submittedAt: instant.optional(),
  closedAt: instant.optional(),
  /** A draft has none. */
  snapshot: snapshotSchema.optional(),
  /** What a draft's amounts were typed in. */
  draftCurrency: z.string().optional(),
  /** Only a form with fields that approvers fill in has one. A reply holds it only for someone who is filling them in. */
  basis: roundBasisSchema.optional(),
  /** Whom a confidential form is kept from: the people in its fields, and the applicant's superiors at each submit. */
  exclusions: z.object({ namedIds: z.array(id), superiorIds: z.array(id) }).optional(),
  /** The steps, approvals and events of every round, oldest first. */
  steps: z.array(stepSchema),
  approvals: z.array(approvalSchema),
  timeline: z.array(eventSchema),
});

export type Approval = z.infer<typeof approvalSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Flow = z.infer<typeof flowSchema>;
