import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { radius, size, space, typography, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { haptic } from '@/lib/haptics';

import { Icon, type IconName } from './icon';

const variants = {
  filled: { ground: 'accentFill', ink: 'onAccent' },
  grey: { ground: 'fill', ink: 'text' },
  tinted: { ground: 'accentTint', ink: 'accent' },
  outline: { border: 'accentMark', ink: 'accent' },
  ghost: { ink: 'accent' },
  danger: { ground: 'dangerFill', ink: 'onAccent' },
  dangerTinted: { ground: 'dangerTint', ink: 'danger' },
  successTinted: { ground: 'successTint', ink: 'success' },
} satisfies Record<string, Look>;

interface Look {
  ink: ColorName;
  ground?: ColorName;
  border?: ColorName;
}

const heights = { small: size.touch, regular: size.control, large: size.footerButton };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** `large` is for a screen's footer, `small` for cards. */
  size?: keyof typeof heights;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'filled', size = 'regular', icon, loading, disabled } = props;
  const colors = usePalette();
  const { ink, ground, border }: Look = variants[variant];
  return (
    <PaperButton
      mode="contained-tonal"
      icon={icon && (() => <Icon name={icon} size={20} color={ink} />)}
      loading={loading}
      disabled={disabled || loading}
      accessibilityLabel={props.accessibilityLabel}
      maxFontSizeMultiplier={1.5}
      onPress={() => {
        haptic('tap');
        onPress();
      }}
      style={[
        styles.button,
        { backgroundColor: ground ? colors[ground] : 'transparent' },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        disabled && styles.disabled,
        props.style,
      ]}
      contentStyle={{ minHeight: heights[size] - (border ? 3 : 0) }}
      labelStyle={[
        size === 'small' ? typography.smallStrong : typography.strong,
        styles.label,
        (icon || loading) && styles.labelAfterIcon,
        { color: colors[ink] },
      ]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.sm },
  disabled: { opacity: 0.45 },
  label: { marginHorizontal: space.md, letterSpacing: 0, flexShrink: 1 },
  labelAfterIcon: { marginLeft: space.xxl },
});
