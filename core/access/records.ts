import type { Flow } from '../approval/schema';

/** The applicant, and anyone who has or had an approval on the record. */
export function takesPart(flow: Flow, userId: string): boolean {
  return flow.applicantId === userId || flow.approvals.some(({ approverId }) => approverId === userId);
}

interface BrowseRight {
  /** The viewer is in the template's current browse scope. */
  inBrowseScope: boolean;
  /** The record's own version of the template is confidential. */
  confidential: boolean;
}

/** Being an admin gives no right to read. */
export function canViewRecord(flow: Flow, userId: string, { inBrowseScope, confidential }: BrowseRight): boolean {
  return takesPart(flow, userId) || (flow.status !== 'draft' && inBrowseScope && !confidential);
}
