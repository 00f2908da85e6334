import {
  checkFileCount,
  findField,
  kindOf,
  invalidField,
  LIMITS,
  pendingApprovalOf,
  Refusal,
  requireAction,
  requireActor,
  rowsOf,
  stepOfFieldKey,
  stepTurnOf,
} from '@form-approval/core';
import type { Tx } from '../db';
import type { AttachmentRow } from '../db/tables/attachments';
import { fileReferences, isShownTo, loadShownAttachments } from '../records/record-attachments';
import type { StoredRecord } from '../records/stored-record';

/** An approver saves no draft that would release a file. So a step's field has room for this many tries at filling it. */
const STEP_TRIES = 3;

interface Arrival {
  id: string;
  fieldKey: string;
  userId: string;
  now: string;
}

export type Placement = Pick<AttachmentRow, 'heldBy' | 'approverId'>;

/** Either this upload has been stored already, or there is a place for it. */
export type Admission = { earlier: AttachmentRow } | Placement;

export function idInUse(): Refusal {
  return new Refusal('conflict', 'Another file has this id. Upload it under a new one.');
}

/** Whether a field is this person's: as the applicant, or as someone who may fill in its step now. */
function isFieldOf(userId: string, { flow, template: { fields } }: StoredRecord, fieldKey: string): boolean {
  const step = stepOfFieldKey(fields, fieldKey);
  if (step === undefined) return userId === flow.applicantId;
  return stepTurnOf(flow, pendingApprovalOf(flow, userId), fields)?.step === step;
}

export async function admitUpload(tx: Tx, record: StoredRecord, arrival: Arrival): Promise<Admission> {
  const { id, fieldKey, userId, now } = arrival;
  const isStepField = stepOfFieldKey(record.template.fields, fieldKey) !== undefined;
  if (!isStepField) requireActor('edit', record.flow, userId);
  if (!isFieldOf(userId, record, fieldKey)) throw new Refusal('forbidden', 'This field is not yours to fill in.');
  const earlier = await tx.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();
  const isInField = earlier?.recordId === record.flow.id && earlier.fieldKey === fieldKey;
  if (isInField && isShownTo(userId, record, earlier)) return { earlier };
  if (earlier) throw idInUse();

  if (!isStepField) requireAction('edit', record.flow, userId, now);
  const field = findField(record.template.fields, fieldKey);
  if (!field || kindOf(field.type).refersTo !== 'attachment') {
    throw invalidField('fieldKey', 'This form has no attachment field with that key.');
  }
  const stored = (await loadShownAttachments(tx, record, userId)).filter((row) => row.fieldKey === fieldKey);
  const heldBy = findPlace(record, stored, arrival, isStepField ? STEP_TRIES : 1);
  return { heldBy, approverId: isStepField ? userId : null };
}

/**
 * A file that the saved values name is counted with the others in its field or cell. One that they do not name yet
 * needs room somewhere in the field, or in the saved rows of the column. Files that only past rounds name take none.
 */
function findPlace(
  { template, edits, submitted }: StoredRecord,
  stored: readonly AttachmentRow[],
  { id, fieldKey }: Arrival,
  tries: number,
): AttachmentRow['heldBy'] {
  const values = edits ?? submitted ?? {};
  const inField = fileReferences(template.fields, values).filter((reference) => reference.fieldKey === fieldKey);
  const path = inField.find((reference) => reference.id === id)?.path;

  if (path !== undefined) {
    const neighbours = new Set(inField.filter((reference) => reference.path === path).map(({ id }) => id));
    refuseCount(path, stored.filter((row) => neighbours.has(row.id)).length + 1);
    return 'draft';
  }
  const named = new Set(inField.map((reference) => reference.id));
  const count = stored.filter((row) => row.heldBy === 'nothing' || named.has(row.id)).length + 1;
  const table = template.fields.find((field) => findField([field], fieldKey));
  const savedRows = table ? rowsOf(table, values[table.key]).length : 0;
  const rowCount = table?.step !== undefined && table.key !== fieldKey ? LIMITS.tableRows : savedRows;
  refuseCount(fieldKey, Math.ceil(count / Math.max(rowCount, 1) / tries));
  return 'nothing';
}

function refuseCount(path: string, count: number): void {
  const problem = checkFileCount(count);
  if (problem) throw invalidField(path, problem);
}
