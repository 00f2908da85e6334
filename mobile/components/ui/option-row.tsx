import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  selected: boolean;
  multiple?: boolean;
  onPress: () => void;
}

export function OptionRow({ label, detail, leading, selected, multiple, onPress }: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {leading}
      <View style={styles.words}>
        <Text variant={selected ? 'strong' : 'body'} color={selected ? 'accent' : 'text'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {selected && <Icon name={multiple ? 'check-box' : 'check'} color="accent" />}
      {!selected && multiple && <Icon name="check-box-outline-blank" color="outline" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.accentTint },
  words: { flex: 1 },
}));
