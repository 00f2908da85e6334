import { pendingApprovalOf, type Approval, type Decision } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useState } from 'react';

import { api } from '@/lib/api';
import { applyAction } from '@/lib/record-actions';

export interface Task {
  /** The user's task, as far as they have taken it in. The buttons act on this one and no other. */
  offered: Approval | undefined;
  /** A task that took the place of the one on screen. It waits until the user has looked again. */
  replacement: { task: Approval; isNewRound: boolean } | undefined;
  acceptReplacement: () => void;
  /** What the user decided on this visit. */
  decided: Decision | undefined;
  decide: (task: Approval, decision: Decision, comment?: string) => Promise<void>;
}

/** The user's task on a live form. Values change only with a new round, and a new round always brings a new task. */
export function useTask(record: FormRecord, userId: string): Task {
  const task = record.actions.includes('approve') ? pendingApprovalOf(record, userId) : undefined;
  const [seen, setSeen] = useState(task);
  const [decided, setDecided] = useState<Decision>();
  if (task && !seen) setSeen(task);
  const isReplaced = task !== undefined && seen !== undefined && task.id !== seen.id;

  return {
    offered: isReplaced ? undefined : task,
    replacement: isReplaced ? { task, isNewRound: task.round !== seen.round } : undefined,
    acceptReplacement() {
      setSeen(task);
      setDecided(undefined);
    },
    decided,
    async decide({ id: approvalId, recordId: id }, decision, comment) {
      await applyAction(
        id,
        api('POST /records/:id/decision', { params: { id }, body: { approvalId, decision, comment } }),
      );
      setDecided(decision);
    },
  };
}
