import { canReferTo, type Field, type FieldErrors, type WorkingCopy } from '@form-approval/core';
import type { Tx } from '../db';

/** A field that asks for forms of a template that nobody can ever have used could not be filled in. */
export async function checkRelatedTemplates(tx: Tx, { id, fields }: WorkingCopy): Promise<FieldErrors> {
  if (!canReferTo(fields, 'record')) return {};
  const published = await tx.selectFrom('templates').select('id').where('version', '>', 0).execute();
  const known = new Set([id, ...published.map((template) => template.id)]);
  const errors: FieldErrors = {};

  function check(list: readonly Field[], path: string): void {
    list.forEach(({ templateIds = [], columns = [] }, index) => {
      if (!templateIds.every((one) => known.has(one))) {
        errors[`${path}.${index}.templateIds`] = 'Choose from your company’s published templates.';
      }
      check(columns, `${path}.${index}.columns`);
    });
  }
  check(fields, 'fields');
  return errors;
}
