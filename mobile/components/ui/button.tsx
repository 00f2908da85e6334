import { createContext, use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size, space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { haptic } from '@/lib/device/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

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
/** Ends a hex colour. */
const RIPPLE_ALPHA = '29';

/** True where buttons stand side by side, and grow to the height of one whose label has wrapped. */
export const SharedHeightContext = createContext(false);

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

/** Paper's ripple around a label that wraps. Paper's own Button cuts its label to one line. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'filled', size = 'regular', icon, loading, disabled } = props;
  const colors = usePalette();
  const { ink, ground, border }: Look = variants[variant];
  const paint = {
    minHeight: heights[size],
    flexGrow: use(SharedHeightContext) ? 1 : 0,
    backgroundColor: ground && colors[ground],
    ...(border && { borderWidth: 1.5, borderColor: colors[border] }),
  };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={props.accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      rippleColor={colors[ink] + RIPPLE_ALPHA}
      onPress={() => {
        haptic('tap');
        onPress();
      }}
      style={[styles.button, paint, disabled && styles.disabled, props.style]}
    >
      <View style={styles.content}>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} size={20} color={ink} />
        )}
        <Text
          variant={size === 'small' ? 'smallStrong' : 'strong'}
          color={ink}
          selectable={false}
          centered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 64, justifyContent: 'center', borderRadius: radius.sm },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
});
