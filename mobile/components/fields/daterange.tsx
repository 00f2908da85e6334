import { countDays, countOf, valueAs, type DateRange } from '@form-approval/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayInput } from '@/components/ui/day-input';
import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';

import { typedDay } from './date';
import type { EditorProps, FieldParts } from './parts';

const NARROWEST_DATE = 152;

function RangeEditor({ field, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const typed = value as Partial<DateRange> | undefined;
  const [start, end] = [typedDay(typed?.start), typedDay(typed?.end)];
  const range = valueAs('daterange', value);
  const days = range ? countDays(range) : 0;
  const change = (next: Partial<DateRange>): void => onChange((next.start ?? next.end) ? next : undefined);

  return (
    <FieldFrame {...frame}>
      <View style={styles.ends}>
        <End caption="From">
          <DayInput
            labelHidden
            errorHidden
            error={start && !end ? undefined : frame.error}
            label={`${field.label}, from`}
            required={field.required}
            value={start}
            onChange={(day) => change({ start: day, end })}
            onBlur={end ? onDone : undefined}
          />
        </End>
        <End caption={days > 0 ? `To · ${countOf(days, 'day')}` : 'To'}>
          <DayInput
            labelHidden
            errorHidden
            error={end && !start ? undefined : frame.error}
            label={`${field.label}, to`}
            required={field.required}
            value={end}
            min={start}
            onChange={(day) => change({ start, end: day })}
            onBlur={onDone}
          />
        </End>
      </View>
    </FieldFrame>
  );
}

function End({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={[styles.end, { flexBasis: NARROWEST_DATE * fontScale }]}>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  end: { flexGrow: 1, gap: space.xs },
});

export const daterange: FieldParts = { Editor: RangeEditor };
