import { roleLabel } from '../people';
import type { RouteStep } from '../templates';
import { isOpenTask } from './flow';
import type { Approval, Flow, Step } from './schema';

export function managerLabel(level = 1): string {
  return ['Manager', 'Manager’s manager'][level - 1] ?? `Manager ${level} levels up`;
}

/** The name and rule that a route gives a step. One past its end is the step added when nobody else would sign. */
export function stepAt(route: readonly RouteStep[], order: number): Pick<Step, 'name' | 'rule'> {
  const step = route[order - 1];
  if (!step) return { name: 'Review', rule: 'any' };
  const byType = {
    manager: managerLabel(step.level),
    role: roleLabel(step.approverRef ?? ''),
    user: 'Approver',
    head: 'Department head',
    field: 'Chosen approver',
  };
  return { name: step.name || byType[step.approverType], rule: step.rule };
}

export function stepIdOf(round: number, order: number): string {
  return `${round}.${order}`;
}

export function newStep(route: readonly RouteStep[], round: number, order: number): Step {
  const { alongside, distinct, verb } = route[order - 1] ?? {};
  return {
    id: stepIdOf(round, order),
    round,
    order,
    ...stepAt(route, order),
    ...(alongside && { alongside }),
    ...(distinct && { distinct }),
    ...(verb && { verb }),
    state: 'upcoming',
  };
}

export function stepsOfRound(flow: Flow, round = flow.round): Step[] {
  return flow.steps.filter((step) => step.round === round);
}

/** A round's steps, without those whose conditions were false. */
export function neededSteps(flow: Flow, round: number): Step[] {
  return stepsOfRound(flow, round).filter(({ state }) => state !== 'left_out');
}

/** The steps that wait for a decision, lowest first. */
export function openSteps({ steps }: Flow): Step[] {
  return steps.filter(({ state }) => state === 'current');
}

export function upcomingSteps({ steps }: Flow): Step[] {
  return steps.filter(({ state }) => state === 'upcoming');
}

/** The lowest open step of a form that is in review. */
export function currentStepOf(flow: Flow): Step {
  const [step] = openSteps(flow);
  if (!step) throw new Error(`Record ${flow.id} has no open step`);
  return step;
}

export function stepOf(flow: Flow, { stepId }: Approval): Step {
  const step = flow.steps.find(({ id }) => id === stepId);
  if (!step) throw new Error(`Record ${flow.id} has no step ${stepId}`);
  return step;
}

/** The keys by which an approval or an event names its step. */
export function onStep({ id, order }: Step): Pick<Approval, 'stepId' | 'step'> {
  return { stepId: id, step: order };
}

/** The approvals of one step that count: waiting and decided ones, but not cancelled ones. */
export function liveApprovalsOn({ approvals }: Flow, stepId: string): Approval[] {
  return approvals.filter((approval) => approval.stepId === stepId && approval.decision !== 'cancelled');
}

export function pendingApprovalsOn({ approvals }: Flow, stepId: string): Approval[] {
  return approvals.filter((approval) => approval.stepId === stepId && approval.decision === 'pending');
}

export function openTasksOn({ approvals }: Flow, stepId: string): Approval[] {
  return approvals.filter((approval) => approval.stepId === stepId && isOpenTask(approval));
}

export function owedTasksOn({ approvals }: Flow, stepId: string): Approval[] {
  return approvals.filter((approval) => approval.stepId === stepId && approval.owed);
}

/** Whether one of the step's own approvers has approved. Those who were added do not count. */
export function hasOwnApproval(flow: Flow, step: Step): boolean {
  return liveApprovalsOn(flow, step.id).some(({ decision, added }) => decision === 'approved' && !added);
}

/** The words on the button that approves a task. Someone who was added only approves. */
export function verbOf(flow: Flow, task: Approval): string | undefined {
  return task.added ? undefined : stepOf(flow, task).verb;
}

/** Who is on a step, in person or through a delegate. One person counts once on it. */
export function peopleOn(flow: Flow, step: Step, apartFrom?: Approval): Set<string> {
  const approvals = liveApprovalsOn(flow, step.id).filter((approval) => approval !== apartFrom);
  return new Set(approvals.flatMap(({ approverId, onBehalfOfId = approverId }) => [approverId, onBehalfOfId]));
}

/** How many more approvers an open step needs before it can close. */
export function vacanciesOn(flow: Flow, step: Step): number {
  const tasks = liveApprovalsOn(flow, step.id);
  const hasSomeone = tasks.some(isOpenTask) && tasks.some(({ added }) => !added);
  return Math.max(step.vacancies ?? 0, hasSomeone ? 0 : 1);
}

export function findVacantStep(flow: Flow): Step | undefined {
  return openSteps(flow).find((step) => vacanciesOn(flow, step) > 0);
}

/** When the current step opened, while the form is in review. */
export function waitingSince(flow: Flow): string | undefined {
  return openSteps(flow)[0]?.openedAt;
}
