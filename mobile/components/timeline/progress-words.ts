import {
  countApprovals,
  endingOf,
  isOpenTask,
  RECORD_STATUS_LABELS,
  stageAt,
  stepsOfRound,
  verbOf,
  type Approval,
  type Decision,
  type EndingEvent,
  type EventOfType,
  type LapseReason,
  type Step,
  type StepProgress,
} from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { listNames } from '@/lib/format/list-names';
import { describeMoment, describeSpan } from '@/lib/format/time-words';

/** A record, with the user who is looking at it and the present time. The wording depends on all three. */
export interface RecordView {
  record: FormRecord;
  userId: string;
  now: number;
}

export function personName({ record }: Pick<RecordView, 'record'>, id: string | undefined): string {
  return record.people[id ?? ''] ?? 'Someone';
}

/** A name within a sentence, where the reader is "you". */
export function mention(view: RecordView, id: string | undefined, name = personName(view, id)): string {
  return id === view.userId ? 'you' : name;
}

export function isWaiting({ decision }: Approval): boolean {
  return decision === 'pending';
}

/** "Returned by Marco Manager". */
export function describeEnding(view: RecordView, ending: EndingEvent): string {
  // The last approver did not approve it alone.
  return ending.status === 'approved'
    ? 'Fully approved'
    : `${RECORD_STATUS_LABELS[ending.status]} by ${mention(view, ending.actorId, ending.actorName)}`;
}

/** "Step 2 of 3". Steps keep their numbers, so with a gap among them no total would match the bar. */
function describePlace(open: readonly StepProgress[], neededSteps: readonly StepProgress[]): string {
  const total = neededSteps.length;
  const orders = open.map(({ order }) => order);
  const place =
    orders.length > 1 ? `Steps ${orders.slice(0, -1).join(', ')} and ${Math.max(...orders)}` : `Step ${orders.join()}`;
  return neededSteps.at(-1)?.order === total ? `${place} of ${total}` : place;
}

/** Where the form stands, as one sentence in two parts: who has it, and since when. Give it no step that is left out. */
export function headlineOf(view: RecordView, steps: readonly StepProgress[]): { lead: string; time: string } {
  const { record, userId, now } = view;
  const open = steps.filter(({ state }) => state === 'current');
  const [current] = open;
  if (!current?.openedAt) {
    const ending = endingOf(record);
    if (!ending) return { lead: RECORD_STATUS_LABELS[record.status], time: '' };
    return { lead: describeEnding(view, ending), time: describeMoment(ending.at, now) };
  }

  const holders = open.flatMap(({ approvals }) => approvals).filter(isWaiting);
  holders.sort((a, b) => Number(b.approverId === userId) - Number(a.approverId === userId));
  const names = listNames(
    holders.map(({ approverId }) => mention(view, approverId)),
    open.length === 1 && current.rule === 'any' && !holders.some(({ added }) => added) ? 'or' : 'and',
    open.reduce((sum, step) => sum + countApprovals(step).pending, 0),
  );
  // A task that was passed on has not been with its holder since the step opened.
  const [since = current.openedAt] = holders.map(({ assignedAt }) => assignedAt).sort();
  const ownerId = holders.length === 1 ? holders[0]?.onBehalfOfId : undefined;
  return {
    lead: `${describePlace(open, steps)}: ${names ? `with ${names}` : 'waiting for an approver to be named'}`,
    time: `${ownerId ? `on behalf of ${mention(view, ownerId)} ` : ''}since ${describeMoment(since, now)}`,
  };
}

/** How a step of several people is decided: "2 of 3 approved". */
export function describeTally(step: StepProgress): string | undefined {
  const { rule, state } = step;
  const { total, approved } = countApprovals(step);
  if (total < 2) return undefined;
  const own = total - step.approvals.filter(({ added }) => added).length;
  if (rule === 'any') return state === 'current' && own > 1 ? `Any one of ${own} may decide` : undefined;
  // Once a round is cut short, those who had not decided are no longer listed.
  if (state !== 'current' && state !== 'approved') return undefined;
  return `${approved} of ${total} approved`;
}

/** What sets a step apart from one that is simply asked in its turn: "Alongside Legal". */
export function describeManner(record: FormRecord, { round, order, distinct }: Step): string[] {
  const stage = stageAt(stepsOfRound(record, round), order).filter(
    ({ state }) => state !== 'left_out' && state !== 'skipped',
  );
  if (!stage.some((step) => step.order === order)) return [];
  const others = stage.filter((step) => step.order !== order).map(({ name }) => name);
  return [
    ...(others.length > 0 ? [`Alongside ${listNames(others)}`] : []),
    ...(distinct ? ['By a different person'] : []),
  ];
}

/** "Approved", or on a step whose button has its own words, "Approved (Mark paid)". */
export function describeDecision(record: FormRecord, { type, approvalId }: EventOfType<Decision>): string {
  const task = type === 'approved' && record.approvals.find(({ id }) => id === approvalId);
  const verb = task && verbOf(record, task);
  return verb ? `${RECORD_STATUS_LABELS[type]} (${verb})` : RECORD_STATUS_LABELS[type];
}

/** What a queued task waits for. */
export function describeTurn(view: RecordView, { approvals }: StepProgress, task: Approval): string {
  const ahead = approvals
    .filter(isOpenTask)
    .filter(
      ({ id, added }) =>
        (added?.when === 'before' && added.approvalId === task.id) ||
        (task.added?.when === 'after' && task.added.approvalId === id),
    );
  const names = listNames(ahead.map(({ approverId }) => mention(view, approverId)));
  return names ? `Asked after ${names}` : 'Asked once their other step is decided';
}

/** Who will be asked at a step, or why nobody is. */
export function describeOutlook(view: RecordView, { order, state, rule, distinct }: StepProgress): string | undefined {
  const ownForm = `${personName(view, view.record.applicantId)} is its only approver, and nobody approves their own form.`;
  if (state === 'skipped') return ownForm;
  if (state === 'left_out') return 'The answers on this form do not call for this step.';
  const planned = state === 'upcoming' && view.record.upcoming.find((step) => step.order === order);
  if (!planned) return undefined;
  if (planned.outcome === 'skipped') return `It will be skipped: ${ownForm}`;
  if (planned.outcome === 'no_approver') {
    const result =
      view.record.template.confidential || distinct
        ? 'the form will wait for someone'
        : 'a fallback reviewer will be asked';
    return `Nobody can take this step now, so ${result}.`;
  }
  if (planned.approverCount === 0) return 'An earlier step chooses who is asked.';
  return listNames(
    planned.approvers.map(({ name }) => name),
    rule === 'any' ? 'or' : 'and',
    planned.approverCount,
  );
}

/** Why someone could not keep a task. A delegate's task lapses when its owner loses the role. */
export function describeLapse(
  view: RecordView,
  reason: LapseReason,
  { fromId, onBehalfOfId }: { fromId?: string; onBehalfOfId?: string },
): string {
  if (reason === 'deactivated') return `${personName(view, fromId)} has left`;
  if (reason === 'role_lost') return `${personName(view, onBehalfOfId ?? fromId)} no longer holds the role`;
  if (reason === 'has_approved') return `${personName(view, fromId)} cannot approve both steps`;
  return `${personName(view, fromId)} may no longer handle this form`;
}

/** Why a task changed hands. */
export function describeMove(view: RecordView, move: EventOfType<'reassigned'>): string {
  const { reason, actorId, fromId, toId, onBehalfOfId } = move;
  const [from, to, actor] = [personName(view, fromId), mention(view, toId), personName(view, actorId)];
  switch (reason) {
    case 'passed':
      return `${from} passed it to ${to}`;
    case 'delegated':
      return `${personName(view, onBehalfOfId ?? fromId)} is away, so it went to ${to}`;
    case 'back':
      return `${from} no longer stands in, so it went back to ${to}`;
    case 'deactivated':
    case 'role_lost':
    case 'excluded':
    case 'has_approved':
      return `${describeLapse(view, reason, move)}, so it went to ${to}`;
    case 'admin':
      return fromId ? `${actor} moved it from ${from} to ${to}` : `${actor} gave it to ${to}`;
    default:
      // Only a newer server can give another reason.
      reason satisfies never;
      return `It went to ${to}`;
  }
}

/** The estimate rounds up, so that it stays true. */
export function describeEstimate(withinMs: number): string {
  return `4 in 5 of these finish within about ${describeSpan(Math.max(withinMs, 1), Math.ceil)}.`;
}
