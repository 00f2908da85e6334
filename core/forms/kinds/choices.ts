import { isBlankText } from '../../text';
import type { Field } from '../schema';
import { isString, MATCHING_OPS, type FieldKind } from './kind';

function checkOptions(options: string[]): string | undefined {
  if (options.length === 0) return 'Add at least one option.';
  if (options.some(isBlankText)) return 'An option is empty.';
  return new Set(options).size < options.length ? 'Two options are the same.' : undefined;
}

/** What one choice and several choices have in common. */
export const choiceTraits = {
  settings: ['options', 'rewordings'],
  checkSettings: ({ options = [] }) => ({ options: checkOptions(options) }),
  comparison: {
    ops: MATCHING_OPS,
    canEqual: (comparand, { options = [] }) => isString(comparand) && options.includes(comparand),
    describe: String,
  },
  oftenShared: true,
} satisfies Partial<FieldKind<unknown>>;

export function moveChoices(
  { label, options = [], rewordings = [] }: Field,
  choices: string[],
): { kept: string[]; changes: string[] } {
  const kept = new Set<string>();
  const changes = [];
  for (const choice of choices) {
    const wordings = [choice, rewordings.find(({ from }) => from === choice)?.to];
    const option = wordings.find((wording) => wording !== undefined && options.includes(wording));
    if (option === undefined) changes.push(`“${choice}” is no longer an option for “${label}”.`);
    else if (option !== choice) changes.push(`“${choice}” is now called “${option}” in “${label}”.`);
    if (option !== undefined) kept.add(option);
  }
  return { kept: [...kept], changes };
}
