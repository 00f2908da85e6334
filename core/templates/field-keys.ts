import { columnKey, fieldsByKey, type Field, type FormVersion } from '../forms';
import type { FieldErrors } from '../refusal';
import { isSameText } from '../text';

const KEY_STEM_LENGTH = 40;

/** Enough to tell apart the labels of one form. */
const SPELLED_CHARACTERS = 8;

/** The label's Latin words and numbers. A label with no Latin letter is spelled by its characters' codes. */
function stemOf(label: string): string {
  const plain = label
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const words = plain.replace(/^[^a-z]+/, '').match(/[a-z\d]+/g);
  const codes = label
    .slice(0, SPELLED_CHARACTERS)
    .split('')
    .map((character) => character.charCodeAt(0).toString(36));
  return (words ?? ['field', codes.join('')]).join('_').slice(0, KEY_STEM_LENGTH);
}

/** A key made from the label, numbered if it is taken. */
export function keyFromLabel(label: string, taken: readonly string[]): string {
  const stem = stemOf(label);
  let key = stem;
  for (let count = 2; taken.includes(key) || key in {}; count++) key = `${stem}_${count}`;
  return key;
}

/** The keys, and `table.column` keys, that some published version had and `fields` has not. */
export function findRetiredKeys(published: FormVersion, fields: readonly Field[]): string[] {
  const removed = published.fieldHistory?.removed.map(({ fieldKey }) => fieldKey) ?? [];
  const present = fieldsByKey(fields);
  return [...new Set([...removed, ...fieldsByKey(published.fields).keys()])].filter((key) => !present.has(key));
}

/** A removed field may come back under its label, but no other field may take its key. Errors are by path. */
export function checkKeyReuse(published: FormVersion, fields: readonly Field[]): FieldErrors {
  const live = fieldsByKey(published.fields);
  const errors: FieldErrors = {};

  function check(path: string, fieldKey: string, { label }: Field): void {
    const owners = live.has(fieldKey) ? [] : published.fieldHistory?.removed.filter((one) => one.fieldKey === fieldKey);
    const [owner] = owners ?? [];
    if (owner && !owners?.some((one) => isSameText(one.label, label))) {
      errors[`${path}.key`] =
        `Its key belongs to the removed field “${owner.label}”. Remove it, and add it as a new field.`;
    }
  }

  fields.forEach((field, index) => {
    check(`fields.${index}`, field.key, field);
    field.columns?.forEach((column, at) =>
      check(`fields.${index}.columns.${at}`, columnKey(field.key, column.key), column),
    );
  });
  return errors;
}
