import type { Routing } from './approvers';
import { pendingApprovals } from './flow';
import type { Approval, Flow, RecordEvent } from './schema';

export interface FlowContext extends Routing {
  now: string;
  /** The day in the company's time zone. */
  today: string;
}

/** What an action did. No events means that it had been done already, and nothing needs storing. */
export interface Outcome {
  flow: Flow;
  events: RecordEvent[];
}

type EventDetails = Omit<RecordEvent, 'seq' | 'round' | 'at' | 'status' | 'currentStep'>;

/** One action at work on a copy of a flow. */
export class Transition {
  readonly flow: Flow;
  readonly context: FlowContext;
  private readonly logged: EventDetails[] = [];

  constructor(before: Flow, context: FlowContext) {
    this.flow = { ...before, approvals: before.approvals.map((approval) => ({ ...approval })) };
    this.context = context;
  }

  log(event: EventDetails): void {
    const { actorId, onBehalfOfId } = event;
    const { directory } = this.context;
    this.logged.push({
      ...event,
      ...(actorId && { actorName: directory.refTo(actorId).name }),
      ...(onBehalfOfId && { onBehalfOfName: directory.refTo(onBehalfOfId).name }),
    });
  }

  /** Gives someone a task on the current step. */
  ask(approverId: string, onBehalfOfId?: string): void {
    const { id, round, currentStep, approvals } = this.flow;
    approvals.push({
      id: `${id}_${approvals.length + 1}`,
      recordId: id,
      round,
      step: currentStep,
      approverId,
      ...(onBehalfOfId && { onBehalfOfId }),
      decision: 'pending',
      assignedAt: this.context.now,
    });
  }

  approval(id: string | undefined): Approval | undefined {
    return this.flow.approvals.find((approval) => approval.id === id);
  }

  cancelPending(): void {
    for (const approval of pendingApprovals(this.flow)) approval.decision = 'cancelled';
  }

  endRound(status: 'approved' | 'rejected' | 'returned' | 'withdrawn'): void {
    this.cancelPending();
    this.flow.status = status;
    if (status !== 'returned') this.flow.closedAt = this.context.now;
  }

  finish(): Outcome {
    const { timeline, round, status, currentStep } = this.flow;
    const stamp = { round, at: this.context.now, status, currentStep };
    const events = this.logged.map((event, index) => ({ seq: timeline.length + index + 1, ...event, ...stamp }));
    return { flow: { ...this.flow, timeline: [...timeline, ...events] }, events };
  }
}

export function unchanged(flow: Flow): Outcome {
  return { flow, events: [] };
}
