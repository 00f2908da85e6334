import type { ReactElement } from 'react';

import { Chip, ChipGroup } from './chip';
import { FieldFrame } from './field-frame';
import type { Option } from './option-row';
import type { SelectProps } from './short-select';

const MOST_CHIPS = 12;
/** About five lines of chips on a phone. */
const MOST_LETTERS = 180;

export function fitsChips(options: readonly Option[]): boolean {
  return options.length <= MOST_CHIPS && options.reduce((sum, { label }) => sum + label.length, 0) <= MOST_LETTERS;
}

/** One choice among a few, made in one tap. Where it may be cleared, a second tap does that. */
export function ChoiceChips<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange, clearable, ...field } = props;
  return (
    <FieldFrame {...field}>
      <ChipGroup role="radiogroup" label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(clearable && option.value === value ? undefined : option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
