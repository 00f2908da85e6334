import { takesPart } from '../access/records';
import { Refusal } from '../refusal';
import { isClosed, isEditable, lastEvent, pendingApprovalOf } from './flow';
import type { Flow } from './schema';
import { RECORD_ACTIONS, STATUS_LABELS, type RecordAction } from './vocabulary';

const REMINDER_GAP_MS = 3_600_000;

interface Policy {
  who: (flow: Flow, userId: string) => boolean;
  when: (flow: Flow, now: string) => boolean;
  /** Why not now, where the status alone does not say. */
  otherwise?: string;
}

const applicant = (flow: Flow, userId: string): boolean => flow.applicantId === userId;
const holder = (flow: Flow, userId: string): boolean => pendingApprovalOf(flow, userId) !== undefined;
const inReview = ({ status }: Flow): boolean => status === 'in_review';
const decidedThisRound = ({ approvals, round }: Flow): boolean =>
  approvals.some((approval) => approval.round === round && approval.decidedAt !== undefined);

/** From when on the applicant may send a reminder, in milliseconds since 1970. */
export function nextReminderAt(flow: Flow): number {
  const reminder = lastEvent(flow, 'reminded');
  return reminder ? Date.parse(reminder.at) + REMINDER_GAP_MS : 0;
}

const POLICIES: Record<RecordAction, Policy> = {
  edit: { who: applicant, when: isEditable },
  delete: { who: applicant, when: ({ status }) => status === 'draft' },
  submit: { who: applicant, when: ({ status }) => status === 'draft' },
  resubmit: { who: applicant, when: ({ status }) => status === 'returned' },
  withdraw: {
    who: applicant,
    when: (flow) => inReview(flow) && !decidedThisRound(flow),
    otherwise: 'Someone has already decided on this form, so it cannot be withdrawn.',
  },
  remind: {
    who: applicant,
    when: (flow, now) => inReview(flow) && Date.parse(now) >= nextReminderAt(flow),
    otherwise: 'A reminder went out less than an hour ago.',
  },
  copy: { who: applicant, when: () => true },
  approve: { who: holder, when: inReview },
  reject: { who: holder, when: inReview },
  return: { who: holder, when: inReview },
  pass: { who: holder, when: inReview },
  comment: { who: takesPart, when: (flow) => flow.status !== 'draft' && !isClosed(flow) },
};

/** What someone who can see the record may do with it now. The app draws its buttons from this. */
export function allowedActions(flow: Flow, userId: string, now: string): RecordAction[] {
  return RECORD_ACTIONS.filter((action) => POLICIES[action].who(flow, userId) && POLICIES[action].when(flow, now));
}

export function requireActor(action: RecordAction, flow: Flow, userId: string): void {
  if (!POLICIES[action].who(flow, userId)) throw new Refusal('forbidden', 'You may not do that on this form.');
}

export function requireAction(action: RecordAction, flow: Flow, userId: string, now: string): void {
  requireActor(action, flow, userId);
  const { when, otherwise } = POLICIES[action];
  if (!when(flow, now)) throw inReview(flow) && otherwise ? new Refusal('conflict', otherwise) : movedOn(flow);
}

export function movedOn({ status }: Flow): Refusal {
  const state = status === 'draft' ? 'still a draft' : `now ${STATUS_LABELS[status].toLowerCase()}`;
  return new Refusal('conflict', `That cannot be done: this form is ${state}.`);
}
