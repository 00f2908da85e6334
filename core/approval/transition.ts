import type { Routing } from './approvers';
import { pendingApprovals } from './flow';
import { requireAllowed, type Command } from './policy';
import type { Approval, Flow, Step } from './schema';
import type { EventDetails, RecordEvent } from './schema-events';
import { currentStepOf, hasOwnApproval, onStep, openSteps, openTasksOn, owedTasksOn, upcomingSteps } from './steps';
import type { Decision } from './vocabulary';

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

type Ending = Decision | 'withdrawn';
type TaskDetails = Pick<Approval, 'onBehalfOfId' | 'role' | 'added'> & { isQueued?: boolean };

/** One action at work on a copy of a flow. */
export class Transition {
  readonly flow: Flow;
  readonly context: FlowContext;
  private readonly logged: EventDetails[] = [];

  private constructor(before: Flow, context: FlowContext) {
    this.flow = {
      ...before,
      steps: before.steps.map((step) => ({ ...step })),
      approvals: before.approvals.map((approval) => ({ ...approval })),
    };
    this.context = context;
  }

  /** Starts someone's command if the policy allows it. A command has no other way to change a flow. */
  static ofCommand(
    command: Command,
    before: Flow,
    { actorId, task }: { actorId: string; task?: Approval },
    context: FlowContext,
  ): Transition {
    requireAllowed(command, { flow: before, actorId, task, routing: context }, context.now);
    return new Transition(before, context);
  }

  /** Starts a change that nobody commands, because it follows from the rules. */
  static automatic(before: Flow, context: FlowContext): Transition {
    return new Transition(before, context);
  }

  log(event: EventDetails): void {
    const nameOf = (id: string): string => this.context.directory.refTo(id).name;
    this.logged.push({
      ...event,
      ...('actorId' in event && event.actorId && { actorName: nameOf(event.actorId) }),
      ...('onBehalfOfId' in event && event.onBehalfOfId && { onBehalfOfName: nameOf(event.onBehalfOfId) }),
    });
  }

  /** Gives these people tasks on an open step. Someone who has one on a step alongside is asked after that one. */
  ask(step: Step, approverIds: readonly string[], { onBehalfOfId, role, added, isQueued }: TaskDetails): Approval[] {
    const { id, round, approvals } = this.flow;
    const busyIds = new Set(pendingApprovals(this.flow).map(({ approverId }) => approverId));
    const start = approvals.length;
    for (const approverId of approverIds) {
      approvals.push({
        id: `${id}_${approvals.length + 1}`,
        recordId: id,
        round,
        ...onStep(step),
        approverId,
        ...(onBehalfOfId && { onBehalfOfId }),
        ...(role && { role }),
        ...(added && { added }),
        decision: isQueued || busyIds.has(approverId) ? 'queued' : 'pending',
        assignedAt: this.context.now,
      });
    }
    return approvals.slice(start);
  }

  /** Whoever fills an empty step that has its own approval already signs in the place of an added person. */
  replaceOwedTask(step: Step): void {
    const [task] = owedTasksOn(this.flow, step.id);
    if (task && hasOwnApproval(this.flow, step)) delete task.owed;
  }

  openStep(step: Step): void {
    step.state = 'current';
    step.openedAt = this.context.now;
    this.flow.currentStep = currentStepOf(this.flow).order;
    this.log({ type: 'step_opened', ...onStep(step) });
  }

  closeStep(step: Step, state: Ending | 'skipped' | 'stopped'): void {
    for (const approval of openTasksOn(this.flow, step.id)) approval.decision = 'cancelled';
    for (const approval of owedTasksOn(this.flow, step.id)) delete approval.owed;
    step.state = state;
    step.closedAt = this.context.now;
  }

  /** `decided` is the step whose decision ends the round. Those alongside it are only stopped. */
  endRound(status: Ending, decided?: Step): void {
    for (const step of openSteps(this.flow)) this.closeStep(step, !decided || step === decided ? status : 'stopped');
    if (decided) this.flow.currentStep = decided.order;
    for (const step of upcomingSteps(this.flow)) step.state = 'not_reached';
    this.flow.status = status;
    if (status !== 'returned') this.flow.closedAt = this.context.now;
  }

  finish(): Outcome {
    const { timeline, version, round, status, currentStep } = this.flow;
    const stamp = { round, at: this.context.now, status, currentStep };
    const events = this.logged.map((event, index) => ({ seq: version + index + 1, ...event, ...stamp }));
    return { flow: { ...this.flow, version: version + events.length, timeline: [...timeline, ...events] }, events };
  }
}

export function unchanged(flow: Flow): Outcome {
  return { flow, events: [] };
}
