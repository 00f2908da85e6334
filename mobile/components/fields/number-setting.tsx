import {
  checkValue,
  isUnreadableNumber,
  type Field,
  type TypedNumber,
  type UnreadableNumber,
} from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import type { FieldProps } from '@/components/ui/field-frame';

import { NumberInput } from './number-input';

const ANY_NUMBER: Field = { key: 'setting', label: '', type: 'number', required: false, order: 1 };

interface NumberSettingProps extends FieldProps {
  initial: TypedNumber;
  /** Text that is no number gives no value, and comes as `unreadable`. */
  onChange: (value: number | undefined, unreadable?: UnreadableNumber) => void;
}

/** A bound or a threshold, read by the device's locale as a form's numbers are. */
export function NumberSetting({ initial, onChange, error, ...frame }: NumberSettingProps): ReactElement {
  const [typed, setTyped] = useState<unknown>(initial);
  return (
    <NumberInput
      field={ANY_NUMBER}
      value={typed}
      frame={{ ...frame, error: checkValue(ANY_NUMBER, typed) ?? error }}
      onChange={(value) => {
        setTyped(value);
        onChange(typeof value === 'number' ? value : undefined, isUnreadableNumber(value) ? value : undefined);
      }}
      onDone={() => undefined}
    />
  );
}
