import {
  actorIdOf,
  allowedActions,
  keptNames,
  narrowBasis,
  pendingApprovalOf,
  planUpcomingSteps,
  referencesIn,
  routingOf,
  stepTurnOf,
  type Directory,
  type Flow,
  type RecordEvent,
} from '@form-approval/core';
import type { Comment, FormRecord, RecordExtent } from '@form-approval/core/api';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { briefFlow } from './brief-flow';
import { presentSteps } from './preview-route';
import { listAttachments } from './record-attachments';
import { loadEarlierRounds } from './rounds';
import { loadSideEvents, withSideEvents } from './side-events';
import type { StoredRecord } from './stored-record';

const BRIEF_EXTENT = { comments: 20, perStep: 10 };

interface History {
  flow: Flow;
  earlierRounds: FormRecord['earlierRounds'];
}

async function loadHistory({ db, user }: Caller, record: StoredRecord, brief?: RecordExtent): Promise<History> {
  // The screen shows what has changed since the round before, so that one always comes along.
  const previous = record.flow.round - 1;
  const { comments = BRIEF_EXTENT.comments, perStep = BRIEF_EXTENT.perStep, round = previous } = brief ?? {};
  const flow = brief ? briefFlow(record.flow, user.id, perStep) : record.flow;
  const [sideEvents, earlierRounds] = await Promise.all([
    loadSideEvents(db, record, brief && { latestComments: comments, approvalIds: flow.approvals.map(({ id }) => id) }),
    loadEarlierRounds(db, flow, brief && [previous, round]),
  ]);
  return { flow: withSideEvents(flow, sideEvents), earlierRounds };
}

/** The record as this caller may see it: whole, or with only as much of its history as `brief` asks for. */
export async function presentRecord(
  services: Services,
  caller: Caller,
  record: StoredRecord,
  brief?: RecordExtent,
): Promise<FormRecord> {
  const { flow: stored, template, serialNo, urgent, revision, createdAt, commentCount, edits, submitted = {} } = record;
  const { db, user, directory } = caller;
  const [{ flow, earlierRounds }, attachments] = await Promise.all([
    loadHistory(caller, record, brief),
    listAttachments(db, record, user.id),
  ]);
  const values = (user.id === flow.applicantId ? edits : undefined) ?? submitted;
  const shownValues = new Set([values, submitted, ...earlierRounds.map((earlier) => earlier.values)]);
  const chosenIds = [...shownValues].flatMap((some) => referencesIn(template.fields, some, 'user').map(({ id }) => id));
  const routing = routingOf(stored, template, directory);
  const turn = stepTurnOf(stored, pendingApprovalOf(stored, user.id), template.fields);

  return {
    ...flow,
    basis: turn && narrowBasis(turn.basis, template),
    templateId: template.id,
    templateVersion: template.version,
    template,
    serialNo,
    urgent,
    revision,
    createdAt,
    values,
    earlierRounds:
      flow.status === 'returned' ? [...earlierRounds, { round: flow.round, values: submitted }] : earlierRounds,
    attachments,
    comments: commentsOf(flow),
    commentCount,
    upcoming: presentSteps(planUpcomingSteps(stored, routing), template.route).map(({ approvers, ...step }) => ({
      ...step,
      approvers: brief ? approvers.slice(0, BRIEF_EXTENT.perStep) : approvers,
      approverCount: approvers.length,
    })),
    people: namesIn(flow, chosenIds, directory),
    actions: allowedActions(stored, user.id, services.clock().toISOString(), routing),
    partial:
      flow.timeline.length < flow.version ||
      flow.approvals.length < stored.approvals.length ||
      earlierRounds.length < flow.round - 1,
  };
}

export function commentsOf({ id: recordId, timeline }: Flow): Comment[] {
  return timeline
    .filter((event) => event.type === 'commented')
    .map(({ commentId, actorId, actorName = '', comment, at }) => ({
      id: commentId,
      recordId,
      authorId: actorId,
      authorName: actorName,
      body: comment,
      createdAt: at,
    }));
}

function peopleIn(event: RecordEvent): (string | undefined)[] {
  if (event.type === 'reassigned') return [event.actorId, event.fromId, event.toId];
  if (event.type === 'task_cancelled') return [event.fromId];
  return event.type === 'assigned' ? event.toIds.slice(0, BRIEF_EXTENT.perStep) : [actorIdOf(event)];
}

function namesIn(flow: Flow, chosenIds: string[], directory: Directory): FormRecord['people'] {
  const ids = [
    flow.applicantId,
    ...flow.approvals.flatMap(({ approverId, onBehalfOfId }) => [approverId, onBehalfOfId]),
    ...flow.timeline.flatMap(peopleIn),
    ...chosenIds,
  ];
  const names: FormRecord['people'] = {};
  for (const id of ids) {
    const person = id === undefined ? undefined : directory.people.get(id);
    if (person) names[person.id] = person.name;
  }
  return { ...names, ...keptNames(flow) };
}
