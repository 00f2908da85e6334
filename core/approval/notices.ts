import { actorIdOf, pendingApprovals } from './flow';
import type { Flow } from './schema';
import type { Outcome } from './transition';
import type { NotificationType } from './vocabulary';

export interface Notice {
  userId: string;
  type: NotificationType;
  /** The applicant for new work, and otherwise whoever acted. */
  actorId: string;
}

/** Who is told of an action: approvers of new work, the applicant of results, and nobody of their own doing. */
export function noticesFor(before: Flow, { flow, events }: Outcome): Notice[] {
  const [event] = events;
  if (!event) return [];
  const { applicantId, status } = flow;
  const actorId = actorIdOf(event) ?? applicantId;
  const tell = (userIds: string[], type: NotificationType): Notice[] =>
    [...new Set(userIds)].filter((userId) => userId !== actorId).map((userId) => ({ userId, type, actorId }));
  const holderIds = pendingApprovals(flow).map(({ approverId }) => approverId);

  if (event.type === 'reminded') return tell(holderIds, 'reminder');
  if (event.type === 'commented') {
    const speakerIds = flow.timeline.flatMap((earlier) =>
      'comment' in earlier && earlier.comment && earlier.actorId ? [earlier.actorId] : [],
    );
    return tell([applicantId, ...holderIds, ...speakerIds], 'commented');
  }
  if (status === 'approved' || status === 'rejected' || status === 'returned') return tell([applicantId], status);

  // Someone on two steps in a row hears of the second: it is new work, whoever caused it.
  return flow.approvals
    .slice(before.approvals.length)
    .filter(({ decision }) => decision === 'pending')
    .map(({ approverId }) => ({ userId: approverId, type: 'approval_requested', actorId: applicantId }));
}
