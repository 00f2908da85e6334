import { notFound } from '../refusal';
import type { Approval, Flow } from './schema';
import type { EventOfType, RecordEvent } from './schema-events';
import { SEGMENT_OF } from './vocabulary';

export function newFlow(id: string, applicantId: string): Flow {
  return {
    id,
    applicantId,
    version: 0,
    status: 'draft',
    round: 0,
    currentStep: 0,
    steps: [],
    approvals: [],
    timeline: [],
  };
}

export function isClosed({ status }: Pick<Flow, 'status'>): boolean {
  return SEGMENT_OF[status] === 'done';
}

export function isEditable({ status }: Pick<Flow, 'status'>): boolean {
  return status === 'draft' || status === 'returned';
}

export function requireApproval({ approvals }: Flow, id: string): Approval {
  const approval = approvals.find((candidate) => candidate.id === id);
  if (!approval) throw notFound('approval');
  return approval;
}

export function pendingApprovals({ approvals }: Flow): Approval[] {
  return approvals.filter(({ decision }) => decision === 'pending');
}

/** Nobody holds two tasks on one form at once. */
export function pendingApprovalOf(flow: Flow, userId: string): Approval | undefined {
  return pendingApprovals(flow).find(({ approverId }) => approverId === userId);
}

/** A returned form that its applicant has set aside. A resubmit starts a new round, and so ends that. */
export function isSetAside(flow: Flow): boolean {
  return flow.status === 'returned' && lastEvent(flow, 'set_aside') !== undefined;
}

/** Whether a task is still to be decided, now or when its turn comes. */
export function isOpenTask({ decision }: Approval): boolean {
  return decision === 'pending' || decision === 'queued';
}

/** Whether a task keeps its step from closing. */
export function isOutstanding(task: Approval): boolean {
  return isOpenTask(task) || !!task.owed;
}

/** The outstanding tasks that this person has added, and so may take back. */
export function tasksAddedBy({ approvals }: Flow, userId: string): Approval[] {
  return approvals.filter((task) => task.added?.byId === userId && isOutstanding(task));
}

export function lastEvent<Type extends RecordEvent['type']>(
  flow: Flow,
  type: Type,
  round = flow.round,
): EventOfType<Type> | undefined {
  return flow.timeline.findLast((event): event is EventOfType<Type> => event.type === type && event.round === round);
}

/** Who caused an event. Nobody did when the rules moved the form by themselves. */
export function actorIdOf(event: RecordEvent): string | undefined {
  return 'actorId' in event ? event.actorId : undefined;
}
