import { FIELD_TYPES, isTable, kindOf, type FieldType } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ShortSelect } from '@/components/ui/short-select';

interface TypeSelectProps {
  value: FieldType;
  inTable: boolean;
  onChange: (type: FieldType) => void;
}

export function TypeSelect({ value, inTable, onChange }: TypeSelectProps): ReactElement {
  const options = FIELD_TYPES.filter((type) => !inTable || !isTable({ type })).map((type) => ({
    value: type,
    label: kindOf(type).name,
  }));
  return <ShortSelect label="Type" options={options} value={value} onChange={(type) => onChange(type ?? value)} />;
}
