import {
  LIMITS,
  nameOfRelatedForm,
  findField,
  referencesIn,
  refuseIfInvalid,
  type FieldErrors,
  type Outcome,
  type Values,
} from '@form-approval/core';
import type { Compilable } from 'kysely';
import type { Tx } from '../../db';
import type { Services } from '../../services';
import type { StoredRecord, Viewer } from '../stored-record';
import { presentRelated, readRelated, relatedIdsIn, type RelatedRecord } from './read-related';

function problemWith(
  related: RelatedRecord | undefined,
  ownId: string,
  templateIds: string[] = [],
): string | undefined {
  // A form that may not be seen is answered like one that does not exist.
  if (!related?.canOpen) return 'Choose a form that you can see.';
  if (related.id === ownId) return 'A form cannot be related to itself.';
  if (related.status === 'draft') return 'Choose a form that has been submitted.';
  const fits = templateIds.length === 0 || templateIds.includes(related.template.id);
  return fits ? undefined : 'This kind of form cannot be chosen here.';
}

/** Refuses a submit whose related forms may not be named. Otherwise it gives the outcome with their names in its snapshot. */
export async function withRelatedForms(
  services: Services,
  tx: Tx,
  applicant: Viewer,
  record: StoredRecord,
  { values, outcome }: { values: Values; outcome: Outcome },
): Promise<Outcome> {
  const { fields } = record.template;
  const { snapshot } = outcome.flow;
  const ids = relatedIdsIn(record, values).slice(0, LIMITS.relatedForms);
  if (ids.length === 0 || !snapshot) return outcome;

  const related = new Map((await readRelated(services, tx, applicant, ids)).map((one) => [one.id, one]));
  const errors: FieldErrors = {};
  for (const { id, path, fieldKey } of referencesIn(fields, values, 'record')) {
    const problem = ids.includes(id)
      ? problemWith(related.get(id), record.flow.id, findField(fields, fieldKey)?.templateIds)
      : `A form can name at most ${LIMITS.relatedForms} others.`;
    if (problem) errors[path] = problem;
  }
  refuseIfInvalid(errors);

  // Every reader gets these names, so they say only what someone with no right to the form may know.
  const names = { ...snapshot.names };
  for (const [id, one] of related) names[id] = nameOfRelatedForm(presentRelated({ ...one, canOpen: false }));
  return { ...outcome, flow: { ...outcome.flow, snapshot: { ...snapshot, names } } };
}

/** Makes the earlier forms list this one as its new round names them. */
export function linkWrites(tx: Tx, before: StoredRecord, after: StoredRecord): Compilable[] {
  const { position, flow } = after;
  const [oldIds, newIds] = [relatedIdsIn(before, before.submitted), relatedIdsIn(after, after.submitted)];
  const dropped = oldIds.filter((id) => !newIds.includes(id));
  const added = newIds.filter((id) => !oldIds.includes(id));
  const links = added.map((earlierId) => ({ earlierId, position, applicantId: flow.applicantId }));
  return [
    ...(dropped.length > 0
      ? [tx.deleteFrom('recordLinks').where('earlierId', 'in', dropped).where('position', '=', position)]
      : []),
    ...(links.length > 0 ? [tx.insertInto('recordLinks').values(links)] : []),
  ];
}
