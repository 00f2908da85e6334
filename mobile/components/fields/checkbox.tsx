import type { ReactElement } from 'react';

import { Checkbox } from '@/components/ui/checkbox';
import { Select } from '@/components/ui/select';

import type { ComparandProps, EditorProps, FieldParts } from './parts';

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

const TICKS = [
  { value: 'true', label: 'ticked' },
  { value: 'false', label: 'not ticked' },
];

function TickComparand({ value, frame, onChange }: ComparandProps): ReactElement {
  return <Select {...frame} options={TICKS} value={String(value)} onChange={(tick) => onChange(tick === 'true')} />;
}

export const checkbox: FieldParts = {
  Editor: CheckboxEditor,
  width: 'narrow',
  Comparand: TickComparand,
  requiredHelp: 'It must be ticked, as a declaration is.',
};
