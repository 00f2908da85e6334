import {
  canReferTo,
  referencesIn,
  refuseIfInvalid,
  stepOfFieldKey,
  type Field,
  type Reference,
  type Values,
} from '@form-approval/core';
import type { Attachment } from '@form-approval/core/api';
import type { CompanyDb, Tx } from '../db';
import type { AttachmentRow } from '../db/tables/attachments';
import { releaseAttachments } from '../file-store/stray-files';
import { API_PREFIX } from '../http/route';
import type { Services } from '../services';
import type { StoredRecord } from './stored-record';

// Keeps a record's attachments in step with its values. The writes need the record's lock.

export function presentAttachment({ id, recordId, fieldKey, fileName, mime, sizeBytes }: AttachmentRow): Attachment {
  return { id, recordId, fieldKey, fileName, mime, sizeBytes, url: `${API_PREFIX}/attachments/${id}` };
}

/** Until a file is submitted or goes with an approval, it is only for whoever uploaded it. */
export function isShownTo(userId: string, { flow }: StoredRecord, { heldBy, approverId }: AttachmentRow): boolean {
  return heldBy === 'round' || userId === (approverId ?? flow.applicantId);
}

export async function listAttachments(db: CompanyDb, record: StoredRecord, userId: string): Promise<Attachment[]> {
  return (await loadShownAttachments(db, record, userId)).map(presentAttachment);
}

export async function loadShownAttachments(
  db: CompanyDb,
  record: StoredRecord,
  userId: string,
): Promise<AttachmentRow[]> {
  return (await loadAttachments(db, record)).filter((row) => isShownTo(userId, record, row));
}

/** Oldest first. Most templates take no files, and their records cost no query. */
export async function loadAttachments(db: CompanyDb, { flow, template }: StoredRecord): Promise<AttachmentRow[]> {
  if (!canReferTo(template.fields, 'attachment')) return [];
  return db.selectFrom('attachments').selectAll().where('recordId', '=', flow.id).orderBy('createdAt').execute();
}

/** Releases the files that an earlier save named and this one does not. A file that no save has named yet is kept. */
export async function settleSavedFiles(
  services: Services,
  tx: Tx,
  before: StoredRecord,
  { template, edits = {} }: StoredRecord,
): Promise<void> {
  const rows = await loadAttachments(tx, before);
  const named = namedAmong(rows, fileReferences(template.fields, edits));
  const dropped = rows.filter((row) => row.heldBy === 'draft' && !named.has(row));
  const adopted = rows.filter((row) => row.heldBy === 'nothing' && named.has(row));
  await releaseAttachments(services, tx, dropped);
  await setHolder(tx, adopted, 'draft');
}

/**
 * Refuses a form with a file missing. The round keeps the files that it names, and other new files are released. With
 * `step`, all of this concerns only that step's fields.
 */
export async function settleSubmittedFiles(
  services: Services,
  tx: Tx,
  record: StoredRecord,
  { values, authorId, step }: { values: Values; authorId: string; step?: number },
): Promise<void> {
  const rows = await loadAttachments(tx, record);
  const references = fileReferences(record.template.fields, values);
  const uploaded = new Set(rows.filter((row) => isShownTo(authorId, record, row)).map(slotOf));
  const missing = references.filter((reference) => !uploaded.has(slotOf(reference)));
  refuseIfInvalid(
    Object.fromEntries(missing.map(({ path }) => [path, 'A file has not been uploaded. Attach it again.'])),
    'Some files are missing.',
  );

  const named = namedAmong(rows, references);
  const fresh = rows
    .filter(({ heldBy }) => heldBy !== 'round')
    .filter(({ fieldKey }) => step === undefined || stepOfFieldKey(record.template.fields, fieldKey) === step);
  const [kept, dropped] = [fresh.filter((row) => named.has(row)), fresh.filter((row) => !named.has(row))];
  await releaseAttachments(services, tx, dropped);
  await setHolder(tx, kept, 'round');
}

export async function releaseDraftFiles(services: Services, tx: Tx, draft: StoredRecord): Promise<void> {
  await releaseAttachments(services, tx, await loadAttachments(tx, draft));
}

export function fileReferences(fields: readonly Field[], values: Values): Reference[] {
  return canReferTo(fields, 'attachment') ? referencesIn(fields, values, 'attachment') : [];
}

/** A file counts only in the field that it was uploaded to. */
function slotOf({ fieldKey, id }: Pick<Reference, 'fieldKey' | 'id'>): string {
  return `${fieldKey} ${id}`;
}

function namedAmong(rows: readonly AttachmentRow[], references: readonly Reference[]): Set<AttachmentRow> {
  const slots = new Set(references.map(slotOf));
  return new Set(rows.filter((row) => slots.has(slotOf(row))));
}

async function setHolder(tx: Tx, rows: readonly AttachmentRow[], heldBy: AttachmentRow['heldBy']): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await tx.updateTable('attachments').set({ heldBy }).where(tx.isAmong('id', ids)).execute();
}
