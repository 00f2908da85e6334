import { participantsOf } from '../access/records';
import { ADMIN_ROLE } from '../people';
import type { Routing } from './approvers';
import { actorIdOf, pendingApprovals } from './flow';
import { findNeededRole } from './plan-route';
import type { Flow } from './schema';
import { findVacantStep } from './steps';
import type { Outcome } from './transition';
import type { NotificationType } from './vocabulary';

/** On a larger step, each remark would ring the phones of a whole workforce. */
const MOST_HOLDERS_TOLD_OF_COMMENT = 100;

interface ParticipantsNotice {
  type: Exclude<NotificationType, 'approver_needed'>;
  userIds: string[];
  /** The applicant for new work, and otherwise whoever acted. */
  actorId: string;
}

/** Admins have no right to the form, so this says nothing of it but the role that it waits for. */
interface AdminsNotice {
  type: 'approver_needed';
  userIds: string[];
  role: string | undefined;
}

export type Notice = ParticipantsNotice | AdminsNotice;

/** Approvers hear of new work and the applicant of results, but nobody of their own doing. */
function noticeForParticipants(before: Flow, { flow, events }: Outcome): ParticipantsNotice {
  const [event] = events;
  const { applicantId, status } = flow;
  const actorId = (event && actorIdOf(event)) ?? applicantId;
  const tell = (userIds: string[], type: ParticipantsNotice['type']): ParticipantsNotice => ({
    type,
    userIds: [...new Set(userIds)].filter((userId) => userId !== actorId),
    actorId,
  });
  const holderIds = pendingApprovals(flow).map(({ approverId }) => approverId);

  if (event?.type === 'reminded') return tell(holderIds, 'reminder');
  if (event?.type === 'commented') {
    const speakerIds = flow.timeline.flatMap((earlier) =>
      'comment' in earlier && earlier.comment && earlier.actorId ? [earlier.actorId] : [],
    );
    const toldHolderIds = holderIds.length > MOST_HOLDERS_TOLD_OF_COMMENT ? [] : holderIds;
    return tell([applicantId, ...toldHolderIds, ...speakerIds], 'commented');
  }
  if (status === 'approved' || status === 'rejected' || status === 'returned') return tell([applicantId], status);

  // Someone on two steps in a row hears of the second: it is new work, whoever caused it.
  const newTasks = flow.approvals.filter(
    ({ decision }, index) => decision === 'pending' && before.approvals[index]?.decision !== 'pending',
  );
  return { type: 'approval_requested', userIds: newTasks.map(({ approverId }) => approverId), actorId: applicantId };
}

/** Who is told of an action. The admins are told once, when a step comes to lack an approver. */
export function noticesFor(before: Flow, outcome: Outcome, routing: Routing): Notice[] {
  const { flow, events } = outcome;
  if (events.length === 0) return [];
  const participants = participantsOf(flow, routing);
  const notice = noticeForParticipants(before, outcome);
  const notices: Notice[] = [{ ...notice, userIds: notice.userIds.filter((id) => participants.has(id)) }];

  const vacantStep = findVacantStep(flow);
  if (vacantStep && vacantStep.id !== findVacantStep(before)?.id) {
    const userIds = routing.directory.holdersOf(ADMIN_ROLE).map(({ id }) => id);
    notices.push({ type: 'approver_needed', userIds, role: findNeededRole(flow, routing) });
  }
  return notices.filter(({ userIds }) => userIds.length > 0);
}
