import { liveApprovalsOn, rolesToPassTo, type Approval } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

/** Narrows the people offered when a task is passed on, or someone is added to it. The server has the last word. */
export function colleaguesFor(record: FormRecord, task: Approval): { excludeIds: string[]; holdersOf?: string } {
  const roles = rolesToPassTo(record.template.route[task.step - 1]);
  return {
    excludeIds: [record.applicantId, ...liveApprovalsOn(record, task.stepId).map(({ approverId }) => approverId)],
    holdersOf: roles?.length === 1 ? roles[0] : undefined,
  };
}
