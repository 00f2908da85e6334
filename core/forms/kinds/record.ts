import { isString, type FieldKind } from './kind';

/** How a related form is named wherever it is only text. */
export function nameOfRelatedForm({ title, serialNo }: { title: string; serialNo?: string }): string {
  return serialNo ? `${title} ${serialNo}` : title;
}

/** Another form, such as the trip that a claim belongs to. The server checks that the applicant can see it. */
export const record: FieldKind<string> = {
  name: 'Related form',
  settings: ['templateIds'],
  accepts: (value): value is string => isString(value) && /^[\da-f-]{36}$/i.test(value),
  expected: 'Choose a form.',
  normalize: (value) => value.toLowerCase(),
  refersTo: 'record',
  oftenShared: true,
  display: (value, { nameOf }) => nameOf(value) ?? 'Another form',
  searchText: (value, { nameOf }) => nameOf(value) ?? '',
  sample: (_, id) => id,
};
