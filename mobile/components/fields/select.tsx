import { valueAs, type Field } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Select, type Option } from '@/components/ui/select';

import type { EditorProps, FieldParts } from './parts';

export function optionsOf({ options = [] }: Field): Option[] {
  return options.map((option) => ({ value: option, label: option }));
}

function SelectEditor({ field, value, frame, onChange, onDone }: EditorProps): ReactElement {
  return (
    <Select
      {...frame}
      clearable={!field.required}
      options={optionsOf(field)}
      value={valueAs('select', value)}
      onChange={(choice) => {
        onChange(choice);
        onDone();
      }}
    />
  );
}

export const select: FieldParts = { Editor: SelectEditor };
