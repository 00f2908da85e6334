import { FIELD_TYPES, type FieldType } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ShortSelect } from '@/components/ui/short-select';

import { FIELD_TYPE_LABELS } from './words';

interface TypeSelectProps {
  value: FieldType;
  inTable: boolean;
  onChange: (type: FieldType) => void;
}

export function TypeSelect({ value, inTable, onChange }: TypeSelectProps): ReactElement {
  const options = FIELD_TYPES.filter((type) => !inTable || type !== 'table').map((type) => ({
    value: type,
    label: FIELD_TYPE_LABELS[type],
  }));
  return <ShortSelect label="Type" options={options} value={value} onChange={(type) => onChange(type ?? value)} />;
}
