import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Without it, the chip is a plain button. */
  selected?: boolean;
  /** A toggle is a checkbox unless it is one choice of several. */
  role?: 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected, role = 'checkbox', icon, trailingIcon, accessibilityLabel } = props;
  const styles = useStyles();
  const ink = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="smallStrong" color={ink} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accentMark, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
