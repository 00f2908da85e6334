// Finds what a form asks for a second time. A form that the caller may not read is treated as if it did not exist.
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  claimsIn,
  claimsOverlap,
  fieldIdentity,
  RECORD_STATUS_LABELS,
  referencesIn,
  type Claim,
  type RecordStatus,
  type Template,
  type Values,
} from '@form-approval/core';
import type { FormWarning, Parsed } from '@form-approval/core/api';
import { sql } from 'kysely';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { getTemplate } from '../../templates/find-templates';
import { loadAttachments } from '../record-attachments';
import { findRecord, isVisible, loadVisibleRecord, type StoredRecord } from '../stored-record';
import { latestFormIds } from './own-forms';

/** What was rejected or withdrawn may be asked for again. */
const STANDING: readonly RecordStatus[] = ['submitted', 'in_review', 'approved', 'returned'];
const FORMS_COMPARED = 50;
const CLAIMS_COMPARED = 500;
const FILES_COMPARED = 500;

interface Subject {
  template: Template;
  applicantId: string;
  values: Values;
  /** Its record, once it has one. */
  record?: StoredRecord;
  digests?: Record<string, string>;
}

export async function warnOfValues(
  services: Services,
  caller: Caller,
  templateId: string,
  { values, recordId, digests }: Parsed<'POST /templates/:id/warnings', 'body'>,
): Promise<FormWarning[]> {
  const applicantId = caller.user.id;
  const named = recordId === undefined ? undefined : await findRecord(services, caller.db, recordId);
  const record = named?.flow.applicantId === applicantId && named.template.id === templateId ? named : undefined;
  // A returned form keeps its version.
  const template = record?.flow.round ? record.template : await getTemplate(services, caller, templateId);
  return findWarnings(services, caller, { template, applicantId, values, record, digests });
}

export async function warnOfRecord(services: Services, caller: Caller, id: string): Promise<FormWarning[]> {
  const record = await loadVisibleRecord(services, caller.db, caller, id);
  const { template, flow, submitted, edits } = record;
  const values = submitted ?? edits ?? {};
  return findWarnings(services, caller, { template, applicantId: flow.applicantId, values, record });
}

async function findWarnings(services: Services, caller: Caller, subject: Subject): Promise<FormWarning[]> {
  return [...(await repeatedClaims(services, caller, subject)), ...(await repeatedFiles(services, caller, subject))];
}

/** Reads one form a turn, since each may be large. */
async function* otherForms(
  services: Services,
  caller: Caller,
  { record }: Subject,
  ids: readonly string[],
): AsyncGenerator<StoredRecord> {
  for (const id of ids.filter((one) => one !== record?.flow.id).slice(0, FORMS_COMPARED)) {
    const other = await findRecord(services, caller.db, id);
    if (other && STANDING.includes(other.flow.status) && (await isVisible(services, caller.db, caller, other))) {
      yield other;
    }
    await nextTurn();
  }
}

function warning(field: string, opening: string, { flow, serialNo = '' }: StoredRecord): FormWarning {
  const status = RECORD_STATUS_LABELS[flow.status].toLowerCase();
  return { field, message: `${opening} ${serialNo} (${status}).`, recordId: flow.id };
}

function identifiedClaims(template: Template, values: Values = {}): (Claim & { identity: string })[] {
  return claimsIn(template.fields, values)
    .slice(0, CLAIMS_COMPARED)
    .map((claim) => ({ ...claim, identity: fieldIdentity(template, claim.fieldKey) }));
}

async function repeatedClaims(services: Services, caller: Caller, subject: Subject): Promise<FormWarning[]> {
  const { template, applicantId, values } = subject;
  const unmatched = new Set(identifiedClaims(template, values));
  if (unmatched.size === 0) return [];

  const ownForms = { applicantId, templateId: template.id, statuses: STANDING, count: FORMS_COMPARED + 1 };
  const warnings = [];
  for await (const other of otherForms(services, caller, subject, await latestFormIds(caller.db, ownForms))) {
    const earlier = identifiedClaims(other.template, other.submitted);
    for (const claim of unmatched) {
      if (!earlier.some((one) => one.identity === claim.identity && claimsOverlap(one, claim))) continue;
      const opening = claim.amount ? 'The same day and amount are in' : 'These dates overlap';
      warnings.push(warning(claim.path, opening, other));
      unmatched.delete(claim);
    }
    if (unmatched.size === 0) break;
  }
  return warnings;
}

async function repeatedFiles(services: Services, caller: Caller, subject: Subject): Promise<FormWarning[]> {
  const { template, values, record, digests = {} } = subject;
  const uploaded = record ? await loadAttachments(caller.db, record) : [];
  const digestById = new Map([...Object.entries(digests), ...uploaded.map(({ id, sha256 }) => [id, sha256] as const)]);
  const files = referencesIn(template.fields, values, 'attachment').slice(0, FILES_COMPARED);
  const wanted = files.flatMap(({ id }) => digestById.get(id) ?? []);
  if (wanted.length === 0) return [];

  const copies = await caller.db
    .selectFrom('attachments')
    .select(['id', 'recordId', 'sha256'])
    .where('sha256', 'in', wanted)
    .where('heldBy', '=', sql.lit('round'))
    .orderBy('createdAt', 'desc')
    .limit(2 * FILES_COMPARED)
    .execute();

  const warnings = new Map<string, FormWarning>();
  const recordIds = [...new Set(copies.map(({ recordId }) => recordId))];
  for await (const other of otherForms(services, caller, subject, recordIds)) {
    // A file that a later round left out is no longer claimed.
    const held = new Set(referencesIn(other.template.fields, other.submitted ?? {}, 'attachment').map(({ id }) => id));
    const claimed = new Set(copies.filter(({ id }) => held.has(id)).map(({ sha256 }) => sha256));
    for (const { id, path } of files) {
      if (warnings.has(path) || !claimed.has(digestById.get(id) ?? null)) continue;
      warnings.set(path, warning(path, 'The same file was sent with', other));
    }
  }
  return [...warnings.values()];
}
