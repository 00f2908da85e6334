import { z } from 'zod';
import { id, instant } from '../schema-parts';
import { ADDED_WHEN, DECISIONS, LAPSE_REASONS, MOVE_REASONS, RECORD_STATUSES } from './vocabulary';

const event = z.object({
  /** Counts from 1, without gaps. */
  seq: z.int(),
  round: z.int(),
  at: instant,
  /** Where the record stood once the action behind this event had finished. */
  status: z.enum(RECORD_STATUSES),
  currentStep: z.int(),
});

/** `step` is the number of the step that `stepId` names. */
const stepEvent = event.extend({ stepId: id, step: z.int() });

// An event keeps the names that people had at the time.
const actor = z.object({ actorId: id, actorName: z.string().optional() });
const onBehalfOf = z.object({ onBehalfOfId: id, onBehalfOfName: z.string() }).partial();

export const eventSchema = z.discriminatedUnion('type', [
  event.extend({
    type: z.literal('submitted'),
    ...actor.shape,
    /** The numbers of the steps whose conditions were false. */
    leftOutSteps: z.array(z.int()),
  }),
  event.extend({ type: z.literal('commented'), ...actor.shape, commentId: id, comment: z.string() }),
  stepEvent.extend({ type: z.enum(['step_opened', 'step_skipped']) }),
  stepEvent.extend({ type: z.enum(['withdrawn', 'reminded']), ...actor.shape }),
  stepEvent.extend({ type: z.literal('viewed'), ...actor.shape, approvalId: id }),
  stepEvent.extend({
    type: z.enum(DECISIONS),
    ...actor.shape,
    ...onBehalfOf.shape,
    approvalId: id,
    comment: z.string().optional(),
  }),
  stepEvent.extend({
    type: z.literal('reassigned'),
    reason: z.enum(MOVE_REASONS),
    ...actor.partial().shape,
    ...onBehalfOf.shape,
    /** The task that moved, and its holder. Both are absent when the step had nobody. */
    approvalId: id.optional(),
    fromId: id.optional(),
    fromName: z.string().optional(),
    toId: id,
    toName: z.string().optional(),
    comment: z.string().optional(),
  }),
  stepEvent.extend({
    type: z.literal('task_cancelled'),
    reason: z.enum(LAPSE_REASONS),
    ...onBehalfOf.shape,
    approvalId: id,
    fromId: id,
    fromName: z.string(),
  }),
  stepEvent.extend({
    type: z.literal('approver_added'),
    ...actor.shape,
    /** The task of whoever added them. */
    approvalId: id,
    when: z.enum(ADDED_WHEN),
    toId: id,
    toName: z.string(),
    comment: z.string().optional(),
  }),
  stepEvent.extend({
    type: z.literal('approver_removed'),
    ...actor.shape,
    approvalId: id,
    fromId: id,
    fromName: z.string(),
  }),
  event.extend({ type: z.literal('set_aside'), ...actor.shape }),
  /** The rules found people for a step that lacked an approver. */
  stepEvent.extend({ type: z.literal('assigned'), toIds: z.array(id), toNames: z.array(z.string()) }),
]);

export type RecordEvent = z.infer<typeof eventSchema>;
export type EventOfType<Type extends RecordEvent['type']> = RecordEvent & { type: Type };

type WithoutStamp<Event> = Event extends RecordEvent ? Omit<Event, keyof typeof event.shape> : never;

/** An event as an action logs it, before it is numbered and timed. */
export type EventDetails = WithoutStamp<RecordEvent>;
