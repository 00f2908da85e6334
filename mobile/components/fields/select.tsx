import { valueAs, type Field } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ChoiceChips, fitsChips } from '@/components/ui/choice-chips';
import { MultiSelect } from '@/components/ui/multi-select';
import { Select, type Option } from '@/components/ui/select';

import type { ComparandProps, EditorProps, FieldParts } from './parts';
import { withListOptions } from './with-list-options';

const optionsByNames = new WeakMap<string[], Option[]>();

/** The same names give the same list, so a search among thousands of them is prepared only once. */
export function optionsOf({ options: names = [] }: Field): Option[] {
  const options = optionsByNames.get(names) ?? names.map((name) => ({ value: name, label: name }));
  optionsByNames.set(names, options);
  return options;
}

function SelectEditor({ field, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const options = optionsOf(field);
  const Choice = fitsChips(options) ? ChoiceChips : Select;
  return (
    <Choice
      {...frame}
      clearable={!field.required}
      options={options}
      value={valueAs('select', value)}
      onChange={(choice) => {
        onChange(choice);
        onDone();
      }}
    />
  );
}

export function ChoiceComparand({ field, multiple, value, frame, onChange }: ComparandProps): ReactElement {
  const options = optionsOf(field);
  const named = field.options?.filter((option) => [value].flat().includes(option)) ?? [];
  if (multiple) return <MultiSelect {...frame} options={options} values={named} onChange={onChange} />;
  return <Select {...frame} options={options} value={named[0]} onChange={onChange} />;
}

export const select: FieldParts = {
  Editor: withListOptions(SelectEditor),
  width: 'narrow',
  Comparand: withListOptions(ChoiceComparand),
};
