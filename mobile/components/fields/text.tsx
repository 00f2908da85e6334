import { valueAs } from '@form-approval/core';
import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/text-field';

import type { EditorProps, FieldParts } from './parts';
import { useOpenForm } from './use-open-form';

function TextEditor({ field, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const locked = useOpenForm((state) => state.locked);
  return (
    <TextField
      {...frame}
      readOnly={locked}
      multiline={field.multiline}
      value={valueAs('text', value) ?? ''}
      onChangeText={onChange}
      onBlur={onDone}
    />
  );
}

export const text: FieldParts = { Editor: TextEditor };
