import { isOpenTask, pendingApprovals, requireApproval } from './flow';
import type { Approval, Flow } from './schema';

/** A task, those that were added to it, and those that were added to them in turn. */
export function withAddedTasks(task: Approval, among: readonly Approval[]): Approval[] {
  const direct = among.filter(({ added }) => added?.approvalId === task.id);
  return [task, ...direct.flatMap((added) => withAddedTasks(added, among))];
}

/**
 * The queued tasks whose turn has come. A task waits for the one that it was added after, for everyone who was added
 * before it, and for its holder to finish their task on a step alongside.
 */
export function findDueTasks(flow: Flow): Approval[] {
  const queued = flow.approvals.filter(({ decision }) => decision === 'queued');
  if (queued.length === 0) return [];
  const additions = flow.approvals.filter(({ added }) => added);
  const aheadOf = ({ id, added }: Approval): Approval[] => [
    ...(added?.when === 'after' ? [requireApproval(flow, added.approvalId)] : []),
    ...additions
      .filter((other) => other.added?.approvalId === id && other.added.when === 'before')
      .flatMap((other) => withAddedTasks(other, additions)),
  ];

  const busyIds = new Set(pendingApprovals(flow).map(({ approverId }) => approverId));
  const due: Approval[] = [];
  for (const task of queued) {
    if (busyIds.has(task.approverId) || aheadOf(task).some(isOpenTask)) continue;
    busyIds.add(task.approverId);
    due.push(task);
  }
  return due;
}
