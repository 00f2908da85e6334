import { formatDay } from '@form-approval/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { usePalette, useScheme } from '@/hooks/use-theme';
import { toDay } from '@/lib/format/dates';

import { Button } from './button';
import { ButtonRow } from './button-row';
import type { FieldProps } from './field-frame';
import { SelectTrigger } from './select-trigger';
import { Sheet } from './sheet';

/** A day is `yyyy-MM-dd` and a time is `HH:mm`. Neither has a time zone. */
export interface MomentInputProps extends FieldProps {
  mode: 'date' | 'time';
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  onBlur?: () => void;
  min?: string;
}

const MODES = {
  date: {
    placeholder: 'Choose a date',
    icon: 'event',
    display: 'inline',
    read: parseISO,
    write: toDay,
    show: formatDay,
  },
  time: {
    placeholder: 'Choose a time',
    icon: 'schedule',
    display: 'spinner',
    // The picker needs a day. It is not today, when the clocks may skip an hour.
    read: (time: string) => parseISO(`2001-01-15T${time}`),
    write: (date: Date) => format(date, 'HH:mm'),
    show: (time: string) => time,
  },
} as const;

/** The platform's own picker for a day or a time. */
export function MomentInput({ mode, value: given, onChange, onBlur, min, ...field }: MomentInputProps): ReactElement {
  const { placeholder, icon, display, read, write, show } = MODES[mode];
  // A draft may hold any text, and the system's pickers take only a real date.
  const [value, earliest] = [given, min].map((text) => (text && isValid(read(text)) ? text : undefined));
  const colors = usePalette();
  const scheme = useScheme();
  // What is marked on the iOS picker while its sheet is open.
  const [marked, setMarked] = useState<Date>();
  const minimumDate = earliest ? read(earliest) : undefined;

  function finish(date: Date | undefined): void {
    setMarked(undefined);
    onChange(date && write(date));
    onBlur?.();
  }

  function open(): void {
    const wanted = read(value ?? earliest ?? write(new Date()));
    // iOS marks the earliest day in place of one before it without saying so, and Done must take the day that shows.
    const start = minimumDate && wanted < minimumDate ? minimumDate : wanted;
    if (Platform.OS === 'ios') {
      setMarked(start);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: start,
      minimumDate,
      neutralButton: value ? { label: 'Clear' } : undefined,
      onValueChange: (_event, date) => finish(date),
      onNeutralButtonPress: () => finish(undefined),
    });
  }

  return (
    <>
      <SelectTrigger {...field} text={value && show(value)} placeholder={placeholder} icon={icon} onPress={open} />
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
            mode={mode}
            display={display}
            value={marked}
            minimumDate={minimumDate}
            themeVariant={scheme}
            accentColor={colors.accentFill}
            onValueChange={(_event, date) => setMarked(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
