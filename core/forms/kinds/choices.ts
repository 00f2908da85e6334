import { isBlankText } from '../../text';
import type { Field } from '../schema';
import { isString, MATCHING_OPS, type FieldKind } from './kind';

function checkOptions(options: string[]): string | undefined {
  if (options.length === 0) return 'Add at least one option.';
  if (options.some(isBlankText)) return 'An option is empty.';
  return new Set(options).size < options.length ? 'Two options are the same.' : undefined;
}

/** A shared list's items are not part of the template, so they are checked where the list is at hand. */
export function mayOffer({ listId, options = [] }: Field, choice: string): boolean {
  return listId ? !isBlankText(choice) : options.includes(choice);
}

/** What one choice and several choices have in common. */
export const choiceTraits = {
  settings: ['options', 'rewordings', 'listId'],
  checkSettings: ({ options = [], listId }) => ({
    options: listId ? options.length > 0 && 'Give options or a shared list, but not both.' : checkOptions(options),
  }),
  comparison: {
    ops: MATCHING_OPS,
    canEqual: (comparand, field) => isString(comparand) && mayOffer(field, comparand),
    describe: String,
  },
  oftenShared: true,
} satisfies Partial<FieldKind<unknown>>;

export function moveChoices(field: Field, choices: string[]): { kept: string[]; changes: string[] } {
  const { label, rewordings = [] } = field;
  const kept = new Set<string>();
  const changes = [];
  for (const choice of choices) {
    const wordings = [choice, rewordings.find(({ from }) => from === choice)?.to];
    const option = wordings.find((wording) => wording !== undefined && mayOffer(field, wording));
    if (option === undefined) changes.push(`“${choice}” is no longer an option for “${label}”.`);
    else if (option !== choice) changes.push(`“${choice}” is now called “${option}” in “${label}”.`);
    if (option !== undefined) kept.add(option);
  }
  return { kept: [...kept], changes };
}
