import { actorIdOf, type Approval, type Flow, type RecordEvent, type Step } from '@form-approval/core';

/** A step's history has no line for each of these, so they take up none of its length. */
const UNLISTED_EVENTS: RecordEvent['type'][] = ['step_opened', 'viewed', 'reminded'];

interface Surplus {
  step: Step;
  approvals: Approval[];
  events: RecordEvent[];
}

/** What a step has beyond its first `length` tasks of each kind and its latest `length` events. */
function surplusOf(flow: Flow, step: Step, readerId: string, length: number): Surplus {
  const events = flow.timeline
    .filter((event) => 'stepId' in event && event.stepId === step.id)
    .filter((event) => !UNLISTED_EVENTS.includes(event.type) && actorIdOf(event) !== readerId)
    .slice(0, -length);
  const approvedIds = new Set(events.flatMap((event) => (event.type === 'approved' ? event.approvalId : [])));
  const others = flow.approvals.filter(({ stepId, approverId }) => stepId === step.id && approverId !== readerId);
  // Those who were added are few, and whoever added them needs their tasks to take that back.
  const beyondLength = (wanted: Approval['decision']): Approval[] =>
    others.filter(({ decision, added }) => decision === wanted && !added).slice(length);
  const pending = beyondLength('pending');
  const cancelled = others.filter(({ decision }) => decision === 'cancelled').slice(length);
  const queued = beyondLength('queued');
  const omitted = {
    pending: pending.length,
    approved: approvedIds.size,
    events: events.length,
    queued: queued.length || undefined,
  };
  return {
    step: pending.length + queued.length + events.length > 0 ? { ...step, omitted } : step,
    approvals: [...pending, ...queued, ...cancelled, ...others.filter(({ id }) => approvedIds.has(id))],
    events,
  };
}

/** The flow with each large step cut short. The reader's own tasks and deeds always stay. */
export function briefFlow(flow: Flow, readerId: string, perStep: number): Flow {
  const surpluses = flow.steps.map((step) => surplusOf(flow, step, readerId, perStep));
  const cutIds = new Set(surpluses.flatMap(({ approvals }) => approvals.map(({ id }) => id)));
  const cutEvents = new Set(surpluses.flatMap(({ events }) => events));
  const isCut = (event: RecordEvent): boolean =>
    event.type === 'viewed' ? cutIds.has(event.approvalId) : cutEvents.has(event);
  return {
    ...flow,
    steps: surpluses.map(({ step }) => step),
    approvals: flow.approvals.filter(({ id }) => !cutIds.has(id)),
    timeline: flow.timeline.filter((event) => !isCut(event)),
  };
}
