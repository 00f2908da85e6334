import { valueAs } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { MultiSelect } from '@/components/ui/multi-select';
import { SHORT_LIST } from '@/components/ui/option-sheet';

import type { EditorProps, FieldParts } from './parts';
import { ChoiceComparand, optionsOf } from './select';
import { withListOptions } from './with-list-options';

/** A short list shows every choice, as paper does. A long one opens a searchable sheet. */
function MultiselectEditor({ field, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const { options = [] } = field;
  const chosen = valueAs('multiselect', value) ?? [];

  function choose(choices: string[]): void {
    onChange(options.filter((option) => choices.includes(option)));
    onDone();
  }

  if (options.length > SHORT_LIST) {
    return <MultiSelect {...frame} options={optionsOf(field)} values={chosen} onChange={choose} />;
  }
  return (
    <FieldFrame {...frame}>
      <ChipGroup label={field.label}>
        {options.map((option) => {
          const selected = chosen.includes(option);
          return (
            <Chip
              key={option}
              label={option}
              selected={selected}
              icon={selected ? 'check' : 'add'}
              onPress={() => choose(selected ? chosen.filter((other) => other !== option) : [...chosen, option])}
            />
          );
        })}
      </ChipGroup>
    </FieldFrame>
  );
}

export const multiselect: FieldParts = {
  Editor: withListOptions(MultiselectEditor),
  Comparand: withListOptions(ChoiceComparand),
};
