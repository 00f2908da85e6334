import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { haptic } from '@/lib/device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of everything tappable that is not a Button: it dims while pressed and gives a light tap. */
export function Touchable({ onPress, style, role = 'button', disabled, ...rest }: TouchableProps): ReactElement {
  // On the web only buttons answer the space bar by themselves.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={() => {
        haptic('tap');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
