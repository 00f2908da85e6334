import type { ReactElement } from 'react';

import { radius, size, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** An accent disc, as on a send button. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, filled, disabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.disc, filled && styles.filled]}>
      <Icon name={icon} color={filled ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.accentFill },
}));
