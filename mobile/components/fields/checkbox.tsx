import type { ReactElement } from 'react';

import { Checkbox } from '@/components/ui/checkbox';

import type { EditorProps, FieldParts } from './parts';

function CheckboxEditor({ value, frame, onChange, onDone }: EditorProps): ReactElement {
  return (
    <Checkbox
      {...frame}
      checked={value === true}
      onChange={(checked) => {
        onChange(checked);
        onDone();
      }}
    />
  );
}

export const checkbox: FieldParts = { Editor: CheckboxEditor };
