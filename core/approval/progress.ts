import type { RouteStep } from '../templates';
import { stepAt } from './approvers';
import { leftOutStepsOf, liveApprovalsAt } from './flow';
import type { Approval, Flow, RecordEvent } from './schema';
import type { StepState } from './vocabulary';

export interface StepProgress {
  order: number;
  name: string;
  rule: RouteStep['rule'];
  state: StepState;
  openedAt: string | undefined;
  /** Waiting and decided ones. Cancelled ones are left out. */
  approvals: Approval[];
  /** What happened on this step, in order. */
  events: RecordEvent[];
}

/** Every step of one round, with where it stands. */
export function describeRound(flow: Flow, route: readonly RouteStep[], round = flow.round): StepProgress[] {
  const roundEvents = flow.timeline.filter((event) => event.round === round);
  const leftOut = leftOutStepsOf(flow, round);
  const isRunning = round === flow.round && flow.status === 'in_review';
  const stepCount = roundEvents.reduce((most, { step = 0 }) => Math.max(most, step), route.length);

  return Array.from({ length: stepCount }, (_, index) => {
    const order = index + 1;
    const events = roundEvents.filter(({ step }) => step === order);
    const openedAt = events.find(({ type }) => type === 'step_opened')?.at;

    function state(): StepState {
      if (leftOut.includes(order)) return 'left_out';
      if (events.some(({ type }) => type === 'step_skipped')) return 'skipped';
      if (!openedAt) return isRunning ? 'upcoming' : 'not_reached';
      if (isRunning && order === flow.currentStep) return 'current';
      const ending = events.at(-1)?.type;
      return ending === 'rejected' || ending === 'returned' || ending === 'withdrawn' ? ending : 'approved';
    }

    const approvals = liveApprovalsAt(flow, order, round);
    return { order, ...stepAt(route, order), state: state(), openedAt, approvals, events };
  });
}
