import { countDays, countOf, valueAs, type DateRange } from '@form-approval/core';
import type { ReactElement } from 'react';

import { DayInput } from '@/components/ui/day-input';
import { FieldFrame } from '@/components/ui/field-frame';

import { PickerHalf, PickerPair, typedMoment } from './moment';
import type { EditorProps, FieldParts } from './parts';
import { RangeCalendar } from './range-calendar';
import { useOpenForm } from './use-open-form';

function RangeEditor({ field, address, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const typed = value as Partial<DateRange> | undefined;
  const [start, end] = [typedMoment(typed?.start), typedMoment(typed?.end)];
  const range = valueAs('daterange', value);
  const days = range ? countDays(range) : 0;
  // The span that a form is about is worth the room. Any other has the two pickers alone.
  const hasCalendar = useOpenForm(
    ({ fields }) => !address.row && field.key === fields.find((one) => one.type === field.type && one.required)?.key,
  );
  const change = (next: Partial<DateRange>): void => onChange((next.start ?? next.end) ? next : undefined);

  return (
    <>
      <FieldFrame {...frame}>
        <PickerPair>
          <PickerHalf caption="From">
            <DayInput
              labelHidden
              errorHidden
              error={start && !end ? undefined : frame.error}
              label={`${field.label}, from`}
              required={frame.required}
              value={start}
              onChange={(day) => change({ start: day, end })}
              onBlur={end ? onDone : undefined}
            />
          </PickerHalf>
          <PickerHalf caption={days > 0 ? `To · ${countOf(days, 'day')}` : 'To'}>
            <DayInput
              labelHidden
              errorHidden
              error={end && !start ? undefined : frame.error}
              label={`${field.label}, to`}
              required={frame.required}
              value={end}
              min={start}
              onChange={(day) => change({ start, end: day })}
              onBlur={onDone}
            />
          </PickerHalf>
        </PickerPair>
      </FieldFrame>
      {hasCalendar && <RangeCalendar label={field.label} start={start} end={end} onChange={change} />}
    </>
  );
}

export const daterange: FieldParts = { Editor: RangeEditor };
