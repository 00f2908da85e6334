import type { Routing } from '../approval/approvers';
import { eligibilityFor } from '../approval/eligibility';
import type { Flow } from '../approval/schema';

/** The applicant, and anyone who has or had a task. That is enough to read a form that is not confidential. */
export function hasTakenPart(flow: Flow, userId: string): boolean {
  return flow.applicantId === userId || flow.approvals.some(({ approverId }) => approverId === userId);
}

/** Those who may read a form because they have taken part. On a confidential one, they must still be eligible. */
export function participantsOf(flow: Flow, routing: Routing): Set<string> {
  const ids = new Set([flow.applicantId]);
  for (const step of flow.steps) {
    const isEligible = eligibilityFor(flow, step, routing);
    for (const { stepId, approverId } of flow.approvals) {
      if (stepId === step.id && isEligible(approverId)) ids.add(approverId);
    }
  }
  return ids;
}

/** Being an admin gives no right to read. `isAdmitted` says that the template's browse scope or its copy-to does. */
export function canViewRecord(flow: Flow, userId: string, routing: Routing, isAdmitted: boolean): boolean {
  if (routing.template.confidential) return participantsOf(flow, routing).has(userId);
  return hasTakenPart(flow, userId) || (flow.status !== 'draft' && isAdmitted);
}
