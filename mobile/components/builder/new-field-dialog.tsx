import { isBlankText, LIMITS, type FieldType } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TextField } from '@/components/ui/text-field';

import { TypeSelect } from './type-select';

interface NewFieldDialogProps {
  title: string;
  inTable: boolean;
  onAdd: (label: string, type: FieldType) => void;
  onClose: () => void;
}

export function NewFieldDialog({ title, inTable, onAdd, onClose }: NewFieldDialogProps): ReactElement {
  const [label, setLabel] = useState('');
  const [type, setType] = useState<FieldType>('text');
  const [tried, setTried] = useState(false);
  const confirm = (): void => (isBlankText(label) ? setTried(true) : onAdd(label.trim(), type));
  return (
    <ConfirmDialog visible holdsInput title={title} confirmLabel="Add" onConfirm={confirm} onClose={onClose}>
      <TextField
        label="Label"
        autoFocus
        maxLength={LIMITS.nameLength}
        value={label}
        onChangeText={setLabel}
        error={tried && isBlankText(label) ? 'Enter a label.' : undefined}
      />
      <TypeSelect value={type} inTable={inTable} onChange={setType} />
    </ConfirmDialog>
  );
}
