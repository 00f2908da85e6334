import { isDeepStrictEqual } from 'node:util';
import {
  applicantsValues,
  invalidField,
  isEditable,
  keyValuesOf,
  newFlow,
  notFound,
  Refusal,
  requireAction,
  resolveForm,
  type Directory,
  type Flow,
  type Template,
  type Values,
} from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import type { Insertable } from 'kysely';
import { prepared, type Placeholders, type Tx } from '../db';
import type { RecordRow } from '../db/tables/forms';
import { publishDraftChange } from '../notifications/changes';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { companyDay } from '../support/company-day';
import { findCurrent, mayUse } from '../templates/find-templates';
import { requireUsable } from '../templates/require-usable';
import { findDeletedDraft, resumeRevisions } from './delete-draft';
import { flowColumns } from './flow-summary';
import { formulaContextFor } from './formula-context';
import { listPosition } from './positions';
import { settleSavedFiles } from './record-attachments';
import { findRecord, isVisible, type StoredRecord } from './stored-record';

type Input = Parsed<'POST /records', 'body'>;

interface Save {
  services: Services;
  caller: Caller;
  tx: Tx;
  directory: Directory;
  input: Input;
  now: Date;
}

/** Creates a draft, or replaces the values of a draft or returned form. The value rules wait for the submit. */
export function saveRecord(services: Services, caller: Caller, input: Input): Promise<StoredRecord> {
  return services.store.write(caller.company.id, async (tx) => {
    const [directory, current] = await Promise.all([
      services.directories.of(tx),
      findCurrent(services, tx, input.templateId),
    ]);
    const save = { services, caller, tx, input, directory, now: services.clock() };
    const isUsable = current !== undefined && mayUse(current, caller.user, save.directory);
    // Inserting first settles a race between two tries of one save: the loser finds the winner's row.
    const created = isUsable && (await createDraft(save, await chooseVersion(save, current)));
    if (created) return created;

    const record = await findRecord(services, tx, input.id);
    if (!record) requireUsable(current, caller.user, save.directory, 'not_found');
    if (!record || !(await isVisible(services, tx, { ...save, user: caller.user }, record))) throw notFound('form');
    if (record.template.id !== input.templateId) throw invalidField('templateId', 'A form never changes its template.');
    const mayUpgrade = isUsable && record.flow.status === 'draft';
    return replaceValues(save, record, mayUpgrade ? await chooseVersion(save, current) : record.template);
  });
}

/** A draft may rest on an older version, until it is submitted. */
async function chooseVersion({ services, tx, input }: Save, current: Template): Promise<Template> {
  const { templateVersion: version = current.version } = input;
  if (version < 1 || version > current.version) throw invalidField('templateVersion', 'There is no such version.');
  return services.templates.version(tx, current.id, version);
}

/** What a submit of the saved values would store today. */
async function resolvedValues(save: Save, template: Template): Promise<Values> {
  const { services, tx, caller, directory, input, now } = save;
  const { company, user } = caller;
  const lists = await services.lists.usedBy(tx, template.fields);
  const context = formulaContextFor(company, { today: companyDay(company, now), applicant: user, directory }, lists);
  return resolveForm(template.fields, input.values, context).values;
}

async function draftColumns(save: Save, template: Template): Promise<Pick<RecordRow, 'position' | 'keyValues'>> {
  const { caller, input, now } = save;
  return {
    position: listPosition(input.id, { now: now.toISOString(), today: companyDay(caller.company, now) }),
    keyValues: JSON.stringify(keyValuesOf(template.fields, await resolvedValues(save, template))),
  };
}

/** A returned form keeps the currency that it was submitted with. */
function withCurrency({ input, caller }: Save, flow: Flow): Flow {
  return flow.status === 'draft' ? { ...flow, draftCurrency: input.currency ?? caller.company.currency } : flow;
}

const insertUnlessTaken = prepared((db, row: Placeholders<Insertable<RecordRow>>) =>
  db
    .insertInto('records')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id'),
);

async function createDraft(save: Save, template: Template): Promise<StoredRecord | undefined> {
  const { id, values, urgent = false } = save.input;
  const flow = withCurrency(save, newFlow(id, save.caller.user.id));
  const createdAt = save.now.toISOString();
  const { position, keyValues } = await draftColumns(save, template);
  const inserting = insertUnlessTaken(save.tx, {
    position,
    keyValues,
    id,
    templateId: template.id,
    templateVersion: template.version,
    applicantId: flow.applicantId,
    urgent: urgent ? 1 : 0,
    revision: 1,
    createdAt,
    updatedAt: createdAt,
    browsable: 0,
    status: 'draft',
    segment: 'draft',
    version: flow.version,
    commentCount: 0,
    ...flowColumns(flow),
    edits: JSON.stringify(values),
  }).execute();
  const [[inserted], deleted] = await Promise.all([inserting, findDeletedDraft(save.tx, id)]);
  if (!inserted) return undefined;
  const revision = deleted ? await resumeRevisions(save.tx, deleted) : 1;
  publishDraftChange(save.tx, 'saved', flow);
  return { flow, template, urgent, revision, createdAt, position, edits: values, commentCount: 0 };
}

/** Whether the record holds this save already, as when its reply, or that of the submit after it, was lost. */
async function isRepeat(save: Save, record: StoredRecord, template: Template): Promise<boolean> {
  const { values, urgent } = save.input;
  if (template.version !== record.template.version || (urgent ?? record.urgent) !== record.urgent) return false;
  if (withCurrency(save, record.flow).draftCurrency !== record.flow.draftCurrency) return false;
  if (isEditable(record.flow)) return isDeepStrictEqual(values, record.edits);
  const saved = applicantsValues(template.fields, await resolvedValues(save, template));
  return isDeepStrictEqual(saved, applicantsValues(template.fields, record.submitted ?? {}));
}

async function replaceValues(save: Save, record: StoredRecord, template: Template): Promise<StoredRecord> {
  const { tx, caller, input, now } = save;
  if (record.flow.applicantId === caller.user.id && (await isRepeat(save, record, template))) return record;
  requireAction('edit', record.flow, caller.user.id, now.toISOString());
  requireRevision(record, input.revision);
  // A submit and a return leave the revision as it was.
  if (input.round !== undefined && input.round !== record.flow.round + 1) throw changedElsewhere();

  const { values, urgent = record.urgent } = input;
  const revision = record.revision + 1;
  const flow = withCurrency(save, record.flow);
  await tx
    .updateTable('records')
    .set({
      // Others see a returned form in their lists, so it keeps its submitted place and key values.
      ...(flow.status === 'draft' && {
        ...(await draftColumns(save, template)),
        ...flowColumns(flow),
        updatedAt: now.toISOString(),
      }),
      templateVersion: template.version,
      urgent: urgent ? 1 : 0,
      revision,
      edits: JSON.stringify(values),
    })
    .where('id', '=', input.id)
    .execute();
  const saved = { ...record, flow, template, urgent, revision, edits: values };
  await settleSavedFiles(save.services, tx, record, saved);
  publishDraftChange(tx, 'saved', record.flow);
  return saved;
}

export function requireRevision(record: StoredRecord, revision: number | undefined): void {
  if (revision !== undefined && revision !== record.revision) throw changedElsewhere();
}

function changedElsewhere(): Refusal {
  return new Refusal('stale_revision', 'This form was changed on another device.');
}
