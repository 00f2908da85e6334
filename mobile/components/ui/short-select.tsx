import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { fontFamily, radius, size, space, textSize } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';

import { Button } from './button';
import { FieldFrame, useControlStyles, type FieldProps } from './field-frame';
import { Icon } from './icon';
import type { Option } from './option-row';
import { SelectTrigger } from './select-trigger';
import { Sheet } from './sheet';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  placeholder?: string;
  /** Lets the user go back to no choice. */
  clearable?: boolean;
}

/** Picker is a drop-down on Android and the web. On iOS it is a wheel, which opens in a sheet. */
export function ShortSelect<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange, clearable, placeholder = 'Choose', ...field } = props;
  const colors = usePalette();
  const control = useControlStyles();
  const styles = useStyles();
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  const picker = (
    <Picker<Value | ''>
      // The phones' pickers do not read `aria-label`.
      accessibilityLabel={field.label}
      mode="dropdown"
      selectedValue={chosen?.value ?? ''}
      onValueChange={(choice) => onChange(choice === '' ? undefined : choice)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={Platform.OS !== 'ios' && [styles.dropDown, !chosen && styles.empty]}
    >
      {(clearable || !chosen) && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    const close = (): void => setWheelOpen(false);
    return (
      <>
        <SelectTrigger {...field} text={chosen?.label} placeholder={placeholder} onPress={() => setWheelOpen(true)} />
        <Sheet visible={wheelOpen} title={field.label} onClose={close} footer={<Button label="Done" onPress={close} />}>
          {picker}
        </Sheet>
      </>
    );
  }
  return (
    <FieldFrame {...field}>
      <View style={[control.box, !!field.error && control.invalid]}>
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <Icon name="expand-more" size={22} color="muted" />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  dropDown: {
    flex: 1,
    color: colors.text,
    ...Platform.select({
      web: {
        appearance: 'none',
        textOverflow: 'ellipsis',
        minWidth: 0,
        minHeight: size.control - 2,
        paddingLeft: space.md,
        paddingRight: size.touch,
        borderWidth: 0,
        borderRadius: radius.sm,
        backgroundColor: colors.surface,
        fontFamily,
        fontSize: textSize(16),
      },
    }),
  },
  empty: { color: colors.muted },
  wheelItem: { color: colors.text, fontFamily },
  chevron: { position: 'absolute', right: space.md, pointerEvents: 'none' },
}));
