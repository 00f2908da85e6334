import { z } from 'zod';
import { flowSchema } from '../approval/schema';
import { RECORD_ACTIONS, STEP_STATES } from '../approval/vocabulary';
import { valuesSchema } from '../forms/schema';
import { FIELD_TYPES } from '../forms/vocabulary';
import { personRefSchema } from '../people/schema';
import { id, instant } from '../schema-parts';
import { templateSchema } from '../templates/schema';
import { attachmentSchema } from './attachments';
import { previewStepSchema } from './templates';

export const commentSchema = z.object({
  id,
  recordId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  createdAt: instant,
});

export const recordSchema = flowSchema.extend({
  templateId: id,
  templateVersion: z.int(),
  /** The record's own version. */
  template: templateSchema,
  /** Given at the first submit. */
  serialNo: z.string().optional(),
  urgent: z.boolean(),
  /** Goes up by 1 with each save. With `version`, it tells a newer copy from an older. */
  revision: z.int(),
  createdAt: instant,
  /** The latest round's values. The applicant of a draft or returned form gets their own edits. */
  values: valuesSchema,
  /** The values of the rounds before the latest, and of the latest too while it stands returned. */
  earlierRounds: z.array(z.object({ round: z.int(), values: valuesSchema })),
  attachments: z.array(attachmentSchema),
  comments: z.array(commentSchema),
  commentCount: z.int(),
  /** Who would be asked at the steps to come, as things stand. */
  upcoming: z.array(previewStepSchema.extend({ approverCount: z.int() })),
  /** By id, the name of each person and related form that it mentions. Those who acted on it keep the name they had. */
  people: z.record(z.string(), z.string()),
  actions: z.array(z.enum(RECORD_ACTIONS)),
  /** True when this is a brief record, and some of its history is left out. */
  partial: z.boolean(),
});

const progressSchema = z.object({
  /** The latest round's steps, without those left out. */
  steps: z.array(z.enum(STEP_STATES)),
  /** The first few of those who have the form now, how many they are in all, and since when. */
  holders: z.array(personRefSchema),
  holderCount: z.int(),
  waitingSince: instant.optional(),
  /** Its applicant has set this returned form aside. */
  setAside: z.boolean().optional(),
});

export const recordSummarySchema = recordSchema
  .pick({
    id: true,
    templateId: true,
    status: true,
    serialNo: true,
    urgent: true,
    round: true,
    revision: true,
    currentStep: true,
    submittedAt: true,
    closedAt: true,
  })
  .extend({
    ...progressSchema.shape,
    title: z.string(),
    category: templateSchema.shape.category,
    icon: templateSchema.shape.icon,
    confidential: z.boolean(),
    applicant: personRefSchema,
    keyValues: z.array(
      z.object({ label: z.string(), type: z.enum(FIELD_TYPES), value: z.unknown(), currency: z.string().optional() }),
    ),
    /** The currency that it was submitted with, or that a draft was saved in. */
    currency: z.string().optional(),
    /** The record's `version`. */
    seq: z.int(),
    /** Sorts the row into this list: To Do runs from low to high, and the other views from high to low. */
    position: z.string(),
    updatedAt: instant,
  });

/** What an admin may know of a waiting form: no values, no applicant, and of a confidential one not its template. */
export const waitingFormSchema = recordSummarySchema
  .pick({ id: true, serialNo: true, title: true, category: true, icon: true, currentStep: true })
  .extend({
    stepName: z.string(),
    waitingSince: instant,
    /** Empty when the step has nobody. */
    tasks: z.array(z.object({ approvalId: id, holder: personRefSchema, deactivated: z.boolean() })),
    taskCount: z.int(),
    /** The step needs an approver whom it does not have. */
    vacant: z.boolean(),
    /** A new holder of this role would fill the vacancy. */
    neededRole: z.string().optional(),
    confidential: z.boolean(),
    /** False on the admin's own forms. */
    canReassign: z.boolean(),
  });

export type Comment = z.infer<typeof commentSchema>;
export type FormRecord = z.infer<typeof recordSchema>;
export type RecordSummary = z.infer<typeof recordSummarySchema>;
export type WaitingForm = z.infer<typeof waitingFormSchema>;
