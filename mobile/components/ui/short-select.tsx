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

const PLACEHOLDER = 'Choose';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  placeholder?: string;
  /** Lets the user go back to no choice. */
  clearable?: boolean;
}

function SystemPicker<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange, clearable, placeholder = PLACEHOLDER } = props;
  const colors = usePalette();
  const styles = useStyles();
  const chosen = options.find((option) => option.value === value);
  return (
    <Picker<Value | ''>
      // The phones' pickers do not read `aria-label`.
      accessibilityLabel={label}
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
}

/**
 * A sheet hands down a new `value` one render late, and the picker would spin back to the old one meanwhile. So the wheel
 * keeps its own while it is open. It keeps its first rows too, since losing the blank one would shift them under the finger.
 */
function Wheel<Value extends string>({ value, onChange, clearable, ...rest }: SelectProps<Value>): ReactElement {
  const [shown, setShown] = useState(value);
  const [openedBlank] = useState(!rest.options.some((option) => option.value === value));
  function choose(choice: Value | undefined): void {
    setShown(choice);
    onChange(choice);
  }
  return <SystemPicker {...rest} value={shown} onChange={choose} clearable={clearable || openedBlank} />;
}

/** Picker is a drop-down on Android and the web. On iOS it is a wheel, which opens in a sheet. */
export function ShortSelect<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange: _onChange, clearable: _clearable, placeholder = PLACEHOLDER, ...field } = props;
  const control = useControlStyles();
  const styles = useStyles();
  const [wheelOpen, setWheelOpen] = useState(false);

  if (Platform.OS === 'ios') {
    const close = (): void => setWheelOpen(false);
    const text = options.find((option) => option.value === value)?.label;
    return (
      <>
        <SelectTrigger {...field} text={text} placeholder={placeholder} onPress={() => setWheelOpen(true)} />
        <Sheet
          visible={wheelOpen}
          draggable={false}
          title={field.label}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <Wheel {...props} />
        </Sheet>
      </>
    );
  }
  return (
    <FieldFrame {...field}>
      <View style={[control.box, !!field.error && control.invalid]}>
        <SystemPicker {...props} />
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
