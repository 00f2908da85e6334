import { z } from 'zod';
import { id, instant } from '../schema-parts';
import { DECISIONS, EVENT_TYPES, RECORD_STATUSES } from './vocabulary';

export const approvalSchema = z.object({
  id,
  recordId: id,
  round: z.int(),
  step: z.int(),
  approverId: id,
  /** Set when the approver stands in for someone who is away. */
  onBehalfOfId: id.optional(),
  decision: z.enum(['pending', ...DECISIONS, 'cancelled']),
  comment: z.string().optional(),
  assignedAt: instant,
  viewedAt: instant.optional(),
  decidedAt: instant.optional(),
});

export const eventSchema = z.object({
  /** Counts from 1, without gaps. */
  seq: z.int(),
  type: z.enum(EVENT_TYPES),
  round: z.int(),
  at: instant,
  /** Where the record stood once the action behind this event had finished. */
  status: z.enum(RECORD_STATUSES),
  currentStep: z.int(),
  step: z.int().optional(),
  actorId: id.optional(),
  onBehalfOfId: id.optional(),
  /** The names that those two had at the time. */
  actorName: z.string().optional(),
  onBehalfOfName: z.string().optional(),
  approvalId: id.optional(),
  comment: z.string().optional(),
  commentId: id.optional(),
  /** On `submitted`: the steps whose conditions were false. */
  leftOutSteps: z.array(z.int()).optional(),
  /** On `reassigned`. There is no `fromId` when the step had nobody. */
  fromId: id.optional(),
  toId: id.optional(),
  /** `back`: a delegated task went back to its owner. */
  reason: z.enum(['passed', 'delegated', 'back', 'deactivated', 'admin']).optional(),
});

/** What was true when a record was submitted, whatever becomes of the company and its people afterwards. */
const snapshotSchema = z.object({
  currency: z.string(),
  departmentId: id,
  departmentName: z.string(),
  applicantEmail: z.string(),
  /** The names of the applicant and of the people chosen in the fields, by id. */
  names: z.record(z.string(), z.string()),
});

/** A record's way through its route: all that the state machine reads and writes. */
export const flowSchema = z.object({
  id,
  applicantId: id,
  status: z.enum(RECORD_STATUSES),
  /** 0 as a draft, 1 at the first submit, and 1 more at each resubmit. */
  round: z.int(),
  currentStep: z.int(),
  /** The time of the first submit. */
  submittedAt: instant.optional(),
  closedAt: instant.optional(),
  /** A draft has none. */
  snapshot: snapshotSchema.optional(),
  approvals: z.array(approvalSchema),
  timeline: z.array(eventSchema),
});

export type Approval = z.infer<typeof approvalSchema>;
export type RecordEvent = z.infer<typeof eventSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Flow = z.infer<typeof flowSchema>;
