import type { Approval, Flow, RecordEvent } from './schema';
import { SEGMENT_OF } from './vocabulary';

export function newFlow(id: string, applicantId: string): Flow {
  return { id, applicantId, status: 'draft', round: 0, currentStep: 0, approvals: [], timeline: [] };
}

export function isClosed({ status }: Pick<Flow, 'status'>): boolean {
  return SEGMENT_OF[status] === 'done';
}

export function isEditable({ status }: Pick<Flow, 'status'>): boolean {
  return status === 'draft' || status === 'returned';
}

export function pendingApprovals({ approvals }: Flow): Approval[] {
  return approvals.filter(({ decision }) => decision === 'pending');
}

/** Nobody holds two tasks on one form at once. */
export function pendingApprovalOf(flow: Flow, userId: string): Approval | undefined {
  return pendingApprovals(flow).find(({ approverId }) => approverId === userId);
}

/** The approvals of one step that count: waiting or decided, and not cancelled. */
export function liveApprovalsAt(flow: Flow, step = flow.currentStep, round = flow.round): Approval[] {
  return flow.approvals.filter((one) => one.round === round && one.step === step && one.decision !== 'cancelled');
}

export function lastEvent(flow: Flow, type: RecordEvent['type'], round = flow.round): RecordEvent | undefined {
  return flow.timeline.filter((event) => event.type === type && event.round === round).at(-1);
}

export function leftOutStepsOf(flow: Flow, round = flow.round): number[] {
  return lastEvent(flow, 'submitted', round)?.leftOutSteps ?? [];
}

/** When the current step opened, while the form is in review. */
export function waitingSince(flow: Flow): string | undefined {
  return flow.status === 'in_review' ? lastEvent(flow, 'step_opened')?.at : undefined;
}
