import { pendingApprovalOf, type Approval, type Decision } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useState } from 'react';

/** How a task ended. It is `gone` if its holder did not end it, as when a colleague decided first, and `queued` if it will come back. */
export type TaskEnd = Decision | 'passed' | 'queued' | 'gone';

/** "You approved this form." */
export function describeTaskEnd(end: TaskEnd, form?: string): string {
  if (end === 'gone') return `${form ?? 'This form'} no longer waits for you.`;
  if (end === 'queued') return `${form ?? 'This form'} comes back to you once your colleague has approved.`;
  return `You ${end === 'passed' ? 'passed on' : end} ${form ?? 'this form'}.`;
}

export interface Task {
  /** Whether the user has a task, or had one on this visit. */
  isApprover: boolean;
  /** The task that the user has been shown. The buttons act on this one and no other. */
  offered: Approval | undefined;
  /** A task that took the place of the one on screen. It waits until the user has looked again. */
  replacement: { task: Approval; isNewRound: boolean } | undefined;
  acceptReplacement: () => void;
  /** Set once the approver has no task left. */
  end: TaskEnd | undefined;
}

function endOf({ approvals, timeline }: FormRecord, taskId: string): TaskEnd {
  const decision = approvals.find(({ id }) => id === taskId)?.decision;
  if (decision && decision !== 'pending' && decision !== 'cancelled') return decision;
  const moves = timeline.filter((event) => event.type === 'reassigned');
  return moves.some(({ approvalId, reason }) => approvalId === taskId && reason === 'passed') ? 'passed' : 'gone';
}

/** The user's task on a live form. Values change only with a new round, and a new round always brings a new task. */
export function useTask(record: FormRecord, userId: string): Task {
  const task = record.actions.includes('approve') ? pendingApprovalOf(record, userId) : undefined;
  const [seen, setSeen] = useState(task);
  if (task && !seen) setSeen(task);
  const isReplaced = task !== undefined && seen !== undefined && task.id !== seen.id;

  return {
    isApprover: seen !== undefined,
    offered: isReplaced ? undefined : task,
    replacement: isReplaced ? { task, isNewRound: task.round !== seen.round } : undefined,
    acceptReplacement: () => setSeen(task),
    end: seen && !task ? endOf(record, seen.id) : undefined,
  };
}
