import type { RouteStep } from '../templates';
import type { Flow, Step } from './schema';
import { newStep, stepIdOf } from './steps';

/**
 * Version 0.1.0 stored no steps, and its approvals and events named a step by number alone. This replays such a flow's
 * events to give it its steps. It is for the copies that a device holds.
 */
export function withSteps<Stored extends Omit<Flow, 'steps'>>(
  flow: Stored,
  route: readonly RouteStep[],
): Stored & Flow {
  const steps = new Map<string, Step>();
  const update = (round: number, order: number, changes: Partial<Step>): void => {
    const id = stepIdOf(round, order);
    steps.set(id, { ...(steps.get(id) ?? newStep(route, round, order)), ...changes });
  };

  for (const event of flow.timeline) {
    const { type, round, at } = event;
    const isRunning = round === flow.round && flow.status === 'in_review';
    if (type === 'submitted') {
      const ahead = isRunning ? 'upcoming' : 'not_reached';
      for (const { order } of route) {
        update(round, order, { state: event.leftOutSteps.includes(order) ? 'left_out' : ahead });
      }
    } else if (type === 'step_opened') {
      update(round, event.step, { state: 'current', openedAt: at });
    } else if (type === 'step_skipped') {
      update(round, event.step, { state: 'skipped', closedAt: at });
    } else if (type === 'approved' || type === 'rejected' || type === 'returned' || type === 'withdrawn') {
      // An approval on an "all" step leaves it open until the last one.
      const staysOpen = event.status === 'in_review' && event.currentStep === event.step;
      if (!staysOpen) update(round, event.step, { state: type, closedAt: at });
    }
  }

  return {
    ...flow,
    steps: [...steps.values()],
    approvals: flow.approvals.map((approval) => ({ ...approval, stepId: stepIdOf(approval.round, approval.step) })),
    timeline: flow.timeline.map((event) =>
      'step' in event ? { ...event, stepId: stepIdOf(event.round, event.step) } : event,
    ),
  };
}
