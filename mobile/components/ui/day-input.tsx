import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { usePalette, useScheme } from '@/hooks/use-theme';
import { formatDay, toDay } from '@/lib/format/dates';

import { Button } from './button';
import { ButtonRow } from './button-row';
import type { FieldProps } from './field-frame';
import { SelectTrigger } from './select-trigger';
import { Sheet } from './sheet';

/** Days are `yyyy-MM-dd` strings, which have no time zone. */
export interface DayInputProps extends FieldProps {
  value: string | undefined;
  onChange: (day: string | undefined) => void;
  onBlur?: () => void;
  min?: string;
}

export function DayInput({ value, onChange, onBlur, min, ...field }: DayInputProps): ReactElement {
  const colors = usePalette();
  const scheme = useScheme();
  // The day marked on the iOS calendar while its sheet is open.
  const [marked, setMarked] = useState<Date>();
  const minimumDate = min ? parseISO(min) : undefined;

  function finish(date: Date | undefined): void {
    setMarked(undefined);
    onChange(date && toDay(date));
    onBlur?.();
  }

  function open(): void {
    const start = parseISO(value ?? min ?? toDay(new Date()));
    if (Platform.OS === 'ios') {
      setMarked(start);
      return;
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      minimumDate,
      neutralButton: value ? { label: 'Clear' } : undefined,
      onValueChange: (_event, date) => finish(date),
      onNeutralButtonPress: () => finish(undefined),
    });
  }

  return (
    <>
      <SelectTrigger
        {...field}
        text={value && formatDay(value)}
        placeholder="Choose a date"
        icon="event"
        onPress={open}
      />
      {marked && (
        <Sheet
          visible
          draggable={false}
          title={field.label}
          onClose={() => setMarked(undefined)}
          footer={
            <ButtonRow>
              {!!value && <Button label="Clear" variant="grey" onPress={() => finish(undefined)} />}
              <Button label="Done" onPress={() => finish(marked)} />
            </ButtonRow>
          }
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={marked}
            minimumDate={minimumDate}
            themeVariant={scheme}
            accentColor={colors.accentFill}
            onValueChange={(_event, date) => setMarked(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
