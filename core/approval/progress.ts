import { lastEvent } from './flow';
import type { Approval, Flow, Step } from './schema';
import type { EventOfType, RecordEvent } from './schema-events';
import { liveApprovalsOn, stepsOfRound } from './steps';
import type { Decision } from './vocabulary';

export type StepEvent = Extract<RecordEvent, { stepId: string }>;
export type EndingEvent = EventOfType<Decision | 'withdrawn'>;

export interface StepProgress extends Step {
  /** Waiting and decided ones. Cancelled ones are left out. */
  approvals: Approval[];
  /** What happened on this step, in order. */
  events: StepEvent[];
}

/** Every step of one round, with the approvals and events that name it. */
export function describeRound(flow: Flow, round = flow.round): StepProgress[] {
  const stepEvents = flow.timeline.filter((event) => 'stepId' in event);
  return stepsOfRound(flow, round).map((step) => ({
    ...step,
    approvals: liveApprovalsOn(flow, step.id),
    events: stepEvents.filter(({ stepId }) => stepId === step.id),
  }));
}

/** How many people a step asks, how many of them it waits for and how many have approved, listed or not. */
export function countApprovals({ approvals, omitted }: StepProgress): Record<'total' | 'pending' | 'approved', number> {
  const { pending = 0, approved = 0, queued = 0 } = omitted ?? {};
  const listed = (wanted: Approval['decision']): number =>
    approvals.filter(({ decision }) => decision === wanted).length;
  return {
    total: approvals.length + pending + approved + queued,
    pending: listed('pending') + pending,
    approved: listed('approved') + approved,
  };
}

/** From 0 to 1. An open step is partly done for having been reached, and nears 1 with each approval that it needs. */
export function shareDoneOf(step: StepProgress): number {
  if (step.state !== 'current') return 1;
  const { total, approved } = countApprovals(step);
  const needed = step.rule === 'all' ? total : 1 + step.approvals.filter(({ added }) => added).length;
  return (approved + 0.5) / Math.max(needed, approved + 1);
}

/** The decision or withdrawal that ended a round, if it has ended. Only a return lets another round follow. */
export function endingOf(flow: Flow, round = flow.round): EndingEvent | undefined {
  const status = round < flow.round ? 'returned' : flow.status;
  const isUnderWay = status === 'draft' || status === 'submitted' || status === 'in_review';
  return isUnderWay ? undefined : lastEvent(flow, status, round);
}
