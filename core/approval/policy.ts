import { participantsOf } from '../access/records';
import { isAdmin } from '../people';
import { Refusal } from '../refusal';
import type { Routing } from './approvers';
import { findLapsedTasks } from './eligibility';
import { isClosed, isEditable, isOutstanding, isSetAside, lastEvent, pendingApprovalOf, tasksAddedBy } from './flow';
import type { Approval, Flow } from './schema';
import { stepOf } from './steps';
import { RECORD_ACTIONS, RECORD_STATUS_LABELS, type RecordAction } from './vocabulary';

const REMINDER_GAP_MS = 3_600_000;
const TASK_IS_GONE = 'This form has moved on since you opened it. Look at it again.';

/** All that a person can do to a record: the actions that its screen offers, and two that have no button there. */
export type Command = RecordAction | 'view' | 'reassign';

interface Attempt {
  flow: Flow;
  actorId: string;
  /** Only the applicant's own commands can pass without these two. */
  task?: Approval;
  routing?: Routing;
}

interface Policy {
  who: (attempt: Attempt) => boolean;
  when: (attempt: Attempt, now: string) => boolean;
  /** Why someone else may not, where that needs saying. */
  whyNotThem?: string;
  /** Why not now, where the status alone does not say. */
  whyNotNow?: string;
  /** The task that its button would act on, if that is not the one that waits for the person. */
  taskOf?: (flow: Flow, actorId: string) => Approval | undefined;
  /** False where the command would be refused whatever it named, so that it gets no button. */
  isOffered?: (attempt: Attempt) => boolean;
}

const isApplicant = ({ flow, actorId }: Attempt): boolean => flow.applicantId === actorId;
const isInReview = ({ status }: Flow): boolean => status === 'in_review';
const isDecidedThisRound = ({ approvals, round }: Flow): boolean =>
  approvals.some((approval) => approval.round === round && approval.decidedAt !== undefined);

function isParticipant({ flow, actorId, routing }: Attempt): boolean {
  return routing !== undefined && participantsOf(flow, routing).has(actorId);
}

function isAnotherAdmin(attempt: Attempt): boolean {
  const actor = attempt.routing?.directory.present(attempt.actorId);
  return actor !== undefined && isAdmin(actor) && !isApplicant(attempt);
}

/** A large hand-over takes a while, so a task may have lapsed although it has not moved yet. */
function isTaskValid({ flow, task, routing }: Attempt): boolean {
  if (task?.decision !== 'pending' || !routing) return false;
  return findLapsedTasks(flow, stepOf(flow, task), routing, [task]).size === 0;
}

/** From when on the applicant may send a reminder, in milliseconds since 1970. */
export function nextReminderAt(flow: Flow): number {
  const reminder = lastEvent(flow, 'reminded');
  return reminder ? Date.parse(reminder.at) + REMINDER_GAP_MS : 0;
}

const OWN_OPEN_TASK: Policy = {
  who: ({ task, actorId }) => task?.approverId === actorId,
  when: isTaskValid,
  whyNotThem: 'That task is not yours.',
  whyNotNow: TASK_IS_GONE,
};

const SHARE_TASK: Policy = {
  ...OWN_OPEN_TASK,
  isOffered: ({ task, routing }) => !!task && routing?.template.route[task.step - 1]?.passTo !== 'nobody',
};

const POLICIES: Record<Command, Policy> = {
  edit: { who: isApplicant, when: ({ flow }) => isEditable(flow) },
  delete: { who: isApplicant, when: ({ flow }) => flow.status === 'draft' },
  submit: { who: isApplicant, when: ({ flow }) => flow.status === 'draft' },
  resubmit: { who: isApplicant, when: ({ flow }) => flow.status === 'returned' },
  withdraw: {
    who: isApplicant,
    when: ({ flow }) => isInReview(flow) && !isDecidedThisRound(flow),
    whyNotNow: 'Someone has already decided on this form, so it cannot be withdrawn.',
  },
  remind: {
    who: isApplicant,
    when: ({ flow }, now) => isInReview(flow) && Date.parse(now) >= nextReminderAt(flow),
    whyNotNow: 'A reminder went out less than an hour ago.',
  },
  set_aside: { who: isApplicant, when: ({ flow }) => flow.status === 'returned' && !isSetAside(flow) },
  copy: { who: isApplicant, when: () => true },
  approve: OWN_OPEN_TASK,
  reject: OWN_OPEN_TASK,
  return: OWN_OPEN_TASK,
  pass: SHARE_TASK,
  add_approver: SHARE_TASK,
  remove_approver: {
    who: (attempt) => attempt.task?.added?.byId === attempt.actorId && isParticipant(attempt),
    when: ({ task }) => !!task && isOutstanding(task),
    taskOf: (flow, actorId) => tasksAddedBy(flow, actorId)[0],
    whyNotThem: 'Only whoever added an approver can take that back.',
    whyNotNow: TASK_IS_GONE,
  },
  view: { ...OWN_OPEN_TASK, when: ({ task }) => task?.decision === 'pending' },
  reassign: {
    who: isAnotherAdmin,
    when: ({ flow, task }) => isInReview(flow) && (!task || task.decision === 'pending'),
    whyNotThem: 'Only an admin can reassign a form, and you cannot reassign your own form.',
    whyNotNow: TASK_IS_GONE,
  },
  comment: {
    who: isParticipant,
    when: ({ flow }) => flow.status !== 'draft' && !isClosed(flow),
  },
};

/** What someone who can see the record may do with it now. The app draws its buttons from this. */
export function allowedActions(flow: Flow, actorId: string, now: string, routing: Routing): RecordAction[] {
  const ownTask = pendingApprovalOf(flow, actorId);
  return RECORD_ACTIONS.filter((action) => {
    const { who, when, taskOf, isOffered } = POLICIES[action];
    const attempt = { flow, actorId, routing, task: taskOf ? taskOf(flow, actorId) : ownTask };
    return who(attempt) && when(attempt, now) && isOffered?.(attempt) !== false;
  });
}

function requirePerson({ who, whyNotThem = 'You may not do that on this form.' }: Policy, attempt: Attempt): void {
  if (!who(attempt)) throw new Refusal('forbidden', whyNotThem);
}

export function requireAllowed(command: Command, attempt: Attempt, now: string): void {
  const policy = POLICIES[command];
  requirePerson(policy, attempt);
  if (policy.when(attempt, now)) return;
  throw isInReview(attempt.flow) && policy.whyNotNow
    ? new Refusal('conflict', policy.whyNotNow)
    : movedOn(attempt.flow);
}

/** Checks who asks but not when, so that a retry can be answered after the form has moved on. */
export function requireActor(action: RecordAction, flow: Flow, actorId: string): void {
  requirePerson(POLICIES[action], { flow, actorId });
}

/** Guards an action that leaves the flow as it is, such as saving values. `Transition.ofCommand` guards the others. */
export function requireAction(action: RecordAction, flow: Flow, actorId: string, now: string): void {
  requireAllowed(action, { flow, actorId }, now);
}

export function movedOn({ status }: Flow): Refusal {
  const state = status === 'draft' ? 'still a draft' : `now ${RECORD_STATUS_LABELS[status].toLowerCase()}`;
  return new Refusal('conflict', `That cannot be done: this form is ${state}.`);
}
