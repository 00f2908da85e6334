import { valueAs } from '@form-approval/core';
import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/text-field';

import type { EditorProps, FieldParts } from './parts';

function TextEditor({ field, value, frame, onChange, onDone }: EditorProps): ReactElement {
  return (
    <TextField
      {...frame}
      multiline={field.multiline}
      value={valueAs('text', value) ?? ''}
      onChangeText={onChange}
      onBlur={onDone}
    />
  );
}

export const text: FieldParts = { Editor: TextEditor };
