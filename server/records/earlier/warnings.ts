// Finds what a form asks for a second time. A form that the caller may not read is treated as if it did not exist.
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
import { largeRowsAt } from '../lists/page';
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

/** A field that asks for what another form did, and the words that come before that form's number. */
interface Repeat {
  field: string;
  opening: string;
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

/**
 * Warns once for each field, of the first of these forms that it repeats. Most repeat nothing, so a form's flow and the
 * caller's right to it are read only after its values have matched.
 */
async function warnOfRepeats(
  services: Services,
  caller: Caller,
  { record }: Subject,
  ids: readonly string[],
  findRepeats: (template: Template, values: Values) => Repeat[],
): Promise<FormWarning[]> {
  const { db } = caller;
  const otherIds = ids.filter((id) => id !== record?.flow.id).slice(0, FORMS_COMPARED);
  const warnings = new Map<string, FormWarning>();
  for await (const row of largeRowsAt(db, otherIds, ['id', 'templateId', 'templateVersion', 'submitted'])) {
    const template = await services.templates.version(db, row.templateId, row.templateVersion);
    const values = JSON.parse(row.submitted ?? '{}') as Values;
    const repeats = findRepeats(template, values).filter(({ field }) => !warnings.has(field));
    const other = repeats.length > 0 && (await findRecord(services, db, row.id));
    if (!other || !STANDING.includes(other.flow.status) || !(await isVisible(services, db, caller, other))) continue;

    const named = `${other.serialNo ?? ''} (${RECORD_STATUS_LABELS[other.flow.status].toLowerCase()})`;
    for (const { field, opening } of repeats) {
      warnings.set(field, { field, message: `${opening} ${named}.`, recordId: row.id });
    }
  }
  return [...warnings.values()];
}

function identifiedClaims(template: Template, values: Values): (Claim & { identity: string })[] {
  return claimsIn(template.fields, values)
    .slice(0, CLAIMS_COMPARED)
    .map((claim) => ({ ...claim, identity: fieldIdentity(template, claim.fieldKey) }));
}

async function repeatedClaims(services: Services, caller: Caller, subject: Subject): Promise<FormWarning[]> {
  const { template, applicantId, values } = subject;
  const claims = identifiedClaims(template, values);
  if (claims.length === 0) return [];

  const ownForms = { applicantId, templateId: template.id, statuses: STANDING, count: FORMS_COMPARED + 1 };
  const recordIds = await latestFormIds(caller.db, ownForms);
  return warnOfRepeats(services, caller, subject, recordIds, (version, submitted) => {
    const earlier = identifiedClaims(version, submitted);
    return claims
      .filter((claim) => earlier.some((one) => one.identity === claim.identity && claimsOverlap(one, claim)))
      .map(({ path, amount }) => ({
        field: path,
        opening: amount ? 'The same day and amount are in' : 'These dates overlap',
      }));
  });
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

  const recordIds = [...new Set(copies.map(({ recordId }) => recordId))];
  return warnOfRepeats(services, caller, subject, recordIds, ({ fields }, submitted) => {
    // A file that a later round left out is no longer claimed.
    const held = new Set(referencesIn(fields, submitted, 'attachment').map(({ id }) => id));
    const claimed = new Set(copies.filter(({ id }) => held.has(id)).map(({ sha256 }) => sha256));
    return files
      .filter(({ id }) => claimed.has(digestById.get(id) ?? null))
      .map(({ path }) => ({ field: path, opening: 'The same file was sent with' }));
  });
}
