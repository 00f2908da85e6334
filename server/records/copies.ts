import {
  lastEvent,
  namedInScope,
  NOBODY,
  readsCopy,
  type Directory,
  type FlowContext,
  type Template,
} from '@form-approval/core';
import { prepared, type Placeholders, type Tx } from '../db';
import { orderedId } from '../db/ordered-id';
import { rowForEach } from '../db/row-for-each';
import type { ParticipantRow } from '../db/tables/forms';
import { enqueue, type Job } from '../jobs';
import { publishChange } from '../notifications/changes';
import { notificationFrom } from '../notifications/notifications';
import { findCurrent, isCurrent } from '../templates/find-templates';
import { insertNotifications } from './announce';
import { laterPosition } from './positions';
import { findRecord, type StoredRecord } from './stored-record';

const BATCH_PEOPLE = 200;

/** The copies of one form that are still to be sent. People get theirs in the order of their ids. */
interface UnsentCopies {
  recordId: string;
  partPosition: string;
  afterId: string;
}

interface Batch {
  namedIds: string[];
  partPosition: string;
  current: Template;
  directory: Directory;
  now: string;
}

const insertCopies = prepared(
  (db, { userIds, ...shared }: Placeholders<Omit<ParticipantRow, 'userId'> & { userIds: string[] }>) =>
    db
      .insertInto('participants')
      .columns(['userId', ...(Object.keys(shared) as (keyof typeof shared)[])])
      .expression(rowForEach(db, userIds, shared)),
);

/** Copies a form that has just been approved. A few people get it at once, and more by a job, so no approver waits. */
export async function sendCopies(tx: Tx, record: StoredRecord, context: FlowContext): Promise<void> {
  const { template, flow, position } = record;
  const { directory, now } = context;
  const partPosition = laterPosition(position, context);
  const namedIds = namedInScope(template.copyTo ?? NOBODY, directory);
  if (namedIds.length <= BATCH_PEOPLE && (await isCurrent(tx, template))) {
    return sendBatch(tx, record, { namedIds, partPosition, current: template, directory, now });
  }
  return enqueue(tx, copying, { recordId: flow.id, partPosition, afterId: '' }, { now: new Date(now) });
}

export const copying: Job<UnsentCopies> = {
  name: 'send-copies',
  run: ({ services, payload, commit }) =>
    commit(async (tx) => {
      const { recordId, partPosition, afterId } = payload;
      const [directory, record] = await Promise.all([services.directories.of(tx), findRecord(services, tx, recordId)]);
      const current = record && (await findCurrent(services, tx, record.template.id));
      if (!record || !current?.copyTo) return;
      const now = services.clock();
      const unsentIds = namedInScope(current.copyTo, directory).filter((id) => id > afterId);
      const namedIds = unsentIds.sort().slice(0, BATCH_PEOPLE);
      await sendBatch(tx, record, { namedIds, partPosition, current, directory, now: now.toISOString() });
      const lastId = namedIds[BATCH_PEOPLE - 1];
      if (lastId) await enqueue(tx, copying, { ...payload, afterId: lastId }, { now });
    }),
};

/** The applicant has the form already, and its last approver is not told of their own doing. */
async function sendBatch(tx: Tx, record: StoredRecord, batch: Batch): Promise<void> {
  const { flow, template, position, serialNo = '' } = record;
  const { id: recordId, applicantId, version: seq, status, currentStep } = flow;
  const { namedIds, partPosition, current, directory, now } = batch;
  const userIds = namedIds.filter((id) => {
    const person = directory.present(id);
    return person && id !== applicantId && readsCopy(flow, current, person, directory);
  });
  if (userIds.length === 0) return;

  const approverId = lastEvent(flow, 'approved')?.actorId;
  const row = {
    id: orderedId(new Date(now)),
    recordId,
    type: 'copied',
    title: template.name,
    serialNo,
    actorId: applicantId,
    createdAt: now,
    read: 0,
  } as const;
  await tx.applyAll([
    insertCopies(tx, { userIds, part: 'copied', position, partPosition, applicantId }),
    insertNotifications(tx, { ...row, userIds: userIds.filter((id) => id !== approverId) }),
  ]);
  publishChange(tx, {
    companyId: tx.companyId,
    message: { recordId, seq, type: 'approved', status, currentStep },
    notification: notificationFrom(row, directory),
    audience: userIds.map((id) => [id, id !== approverId]),
  });
}
