import {
  actorIdOf,
  allowedActions,
  keptNames,
  planUpcomingSteps,
  referencesIn,
  routingOf,
  type Directory,
  type Flow,
  type Values,
} from '@form-approval/core';
import type { Comment, FormRecord } from '@form-approval/core/api';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { presentSteps } from './preview-route';
import { listAttachments } from './record-attachments';
import type { StoredRecord } from './stored-record';

/** The record as this caller may see it. */
export async function presentRecord(services: Services, caller: Caller, record: StoredRecord): Promise<FormRecord> {
  const { flow, template, serialNo, urgent, revision, createdAt, edits, rounds } = record;
  const { user, directory } = caller;
  const values = (user.id === flow.applicantId ? edits : undefined) ?? rounds.at(-1) ?? {};
  const routing = routingOf(flow, template, directory);

  return {
    ...flow,
    templateId: template.id,
    templateVersion: template.version,
    template,
    serialNo,
    urgent,
    revision,
    createdAt,
    values,
    earlierRounds: (flow.status === 'returned' ? rounds : rounds.slice(0, -1)).map((earlier, index) => ({
      round: index + 1,
      values: earlier,
    })),
    attachments: await listAttachments(caller.db, record, user.id),
    comments: commentsOf(flow),
    upcoming: presentSteps(planUpcomingSteps(flow, routing)),
    people: namesIn(record, values, directory),
    actions: allowedActions(flow, user.id, services.clock().toISOString(), routing),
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

function namesIn({ flow, template, rounds }: StoredRecord, values: Values, directory: Directory): FormRecord['people'] {
  const ids = [
    flow.applicantId,
    ...flow.approvals.map(({ approverId }) => approverId),
    ...flow.timeline.map(actorIdOf),
    ...[values, ...rounds].flatMap((some) => referencesIn(template.fields, some, 'user').map(({ id }) => id)),
  ];
  const names: FormRecord['people'] = {};
  for (const id of ids) {
    const person = id === undefined ? undefined : directory.people.get(id);
    if (person) names[person.id] = person.name;
  }
  return { ...names, ...keptNames(flow) };
}
