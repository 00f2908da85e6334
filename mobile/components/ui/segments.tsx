import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import type { Option } from './option-row';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentsProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="smallStrong" color={selected ? 'accent' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.accentTint },
}));
