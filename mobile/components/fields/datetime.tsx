import { splitDateTime } from '@form-approval/core';
import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from '@/components/ui/field-frame';
import { MomentInput } from '@/components/ui/moment-input';

import { PickerHalf, PickerPair } from './moment';
import type { FieldParts } from './parts';

interface DateTimeInputProps {
  value: unknown;
  frame: FieldProps;
  onChange: (value: string | undefined) => void;
  onDone?: () => void;
}

/** Either half alone is kept in the draft, where it is an error until the other is chosen. */
function DateTimeInput({ value, frame, onChange, onDone }: DateTimeInputProps): ReactElement {
  const { day, time } = splitDateTime(value);
  const { label, required, error } = frame;
  const change = (newDay = '', newTime = ''): void => onChange(newDay || newTime ? `${newDay}T${newTime}` : undefined);
  const half = { labelHidden: true, errorHidden: true, required };

  return (
    <FieldFrame {...frame}>
      <PickerPair>
        <PickerHalf>
          <MomentInput
            {...half}
            mode="date"
            label={`${label}, date`}
            error={day && !time ? undefined : error}
            value={day}
            onChange={(chosen) => change(chosen, time)}
            onBlur={time ? onDone : undefined}
          />
        </PickerHalf>
        <PickerHalf>
          <MomentInput
            {...half}
            mode="time"
            label={`${label}, time`}
            error={time && !day ? undefined : error}
            value={time}
            onChange={(chosen) => change(day, chosen)}
            onBlur={day ? onDone : undefined}
          />
        </PickerHalf>
      </PickerPair>
    </FieldFrame>
  );
}

export const datetime: FieldParts = { Editor: DateTimeInput, Comparand: DateTimeInput };
