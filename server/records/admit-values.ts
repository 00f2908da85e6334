import {
  fieldsOfStep,
  keyValuesOf,
  pickValues,
  referencesIn,
  refuseIfInvalid,
  type Directory,
  type Field,
  type Outcome,
  type Values,
} from '@form-approval/core';
import type { Compilable } from 'kysely';
import type { Tx } from '../db';
import type { RecordRow } from '../db/tables/forms';
import type { Services } from '../services';
import { settleSubmittedFiles } from './record-attachments';
import { linkWrites, withRelatedForms } from './related/link-related';
import { searchEntryWrite } from './rounds';
import type { StoredRecord, Viewer } from './stored-record';

interface NewValues {
  values: Values;
  outcome: Outcome;
  /** Who entered them, and at which step unless they are the applicant. */
  author: Viewer;
  step?: number;
}

interface AdmittedValues {
  /** With the names of the people and forms that the values refer to. */
  outcome: Outcome;
  columns: Pick<RecordRow, 'keyValues' | 'submitted'>;
  writes: Compilable[];
}

/** Checks the people, forms and files that a submit or an approval has named, and gives all that stores its values. */
export async function admitValues(
  services: Services,
  tx: Tx,
  record: StoredRecord,
  { values, outcome: routed, author, step }: NewValues,
): Promise<AdmittedValues> {
  const { fields } = record.template;
  const entered = step === undefined ? values : pickValues(fieldsOfStep(fields, step), values);
  requirePresentPeople(fields, entered, author.directory);
  const outcome = await withRelatedForms(services, tx, author, record, { values: entered, outcome: routed });
  await settleSubmittedFiles(services, tx, record, { values: entered, authorId: author.user.id, step });

  const next = { ...record, submitted: values };
  const keyValues = keyValuesOf(fields, values, outcome.flow.snapshot?.names);
  return {
    outcome,
    columns: { keyValues: JSON.stringify(keyValues), submitted: JSON.stringify(values) },
    writes: [...linkWrites(tx, record, next), searchEntryWrite(tx, next, outcome.flow)],
  };
}

/** Someone who was chosen in a draft may have left since. */
function requirePresentPeople(fields: readonly Field[], values: Values, directory: Directory): void {
  const absent = referencesIn(fields, values, 'user').filter(({ id }) => !directory.present(id));
  const errors = absent.map(({ path }) => [path, 'Choose someone who works at your company.'] as const);
  refuseIfInvalid(Object.fromEntries(errors));
}
