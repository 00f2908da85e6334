import { RECORD_STATUS_LABELS, type RecordEvent } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { describeDecision, describeManner } from '@/components/timeline/progress-words';

interface HistoryEntry {
  stepName: string | undefined;
  who: string;
  action: string;
  comment: string | undefined;
}

/** Gives nothing for an event that is no part of the sign-off. */
function describeAction(event: RecordEvent, record: FormRecord): string | undefined {
  const { people } = record;
  switch (event.type) {
    case 'submitted':
      return event.round > 1 ? 'Resubmitted' : 'Submitted';
    case 'step_skipped':
      return 'Skipped: the applicant is the approver';
    case 'approved':
    case 'rejected':
    case 'returned':
      return describeDecision(record, event);
    case 'withdrawn':
      return RECORD_STATUS_LABELS[event.type];
    case 'reassigned':
      return `Handed on to ${people[event.toId] ?? ''}`;
    case 'task_cancelled':
      return `Taken from ${people[event.fromId] ?? ''}`;
    case 'assigned':
      return `Given to ${event.toIds.map((id) => people[id]).join(', ')}`;
    case 'approver_added':
      return `Added ${event.toName} to approve ${event.when === 'before' ? 'first' : 'afterwards'}`;
    case 'approver_removed':
      return `Took ${event.fromName} off the step`;
    case 'set_aside':
    case 'step_opened':
    case 'viewed':
    case 'reminded':
    case 'commented':
      return undefined;
    default:
      // Only a newer server can send another type.
      event satisfies never;
      return 'Updated';
  }
}

/** An event's line in the printed sign-off history, if it has one. */
export function historyEntryOf(record: FormRecord, event: RecordEvent): HistoryEntry | undefined {
  const { steps, people } = record;
  const action = describeAction(event, record);
  if (!action) return undefined;
  const actor = 'actorId' in event && event.actorId && (event.actorName ?? people[event.actorId]);
  const owner = 'onBehalfOfId' in event && event.onBehalfOfId && (event.onBehalfOfName ?? people[event.onBehalfOfId]);
  const step = 'stepId' in event ? steps.find(({ id }) => id === event.stepId) : undefined;
  return {
    stepName: step && [step.name, ...describeManner(record, step)].join(' · '),
    who: [actor, owner].filter(Boolean).join(' for '),
    action,
    comment: 'comment' in event ? event.comment : undefined,
  };
}
