import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toasts from 'react-native-toast-notifications';

import { size } from '@/constants/theme';

export interface ToastStackProps {
  ref: Ref<Toasts>;
  /** From the top of the safe area. */
  offset: number;
}

/**
 * The library draws two SafeAreaViews, which take taps even while they are empty. iOS pads them only where they reach
 * into an inset, so they get a frame inside the safe area that is exactly as wide as a toast.
 */
export function ToastStack({ ref, offset }: ToastStackProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(size.narrowColumn, useWindowDimensions().width - 2 * size.gutter);
  return (
    <View style={[styles.frame, { top, bottom, width }]}>
      <Toasts
        ref={ref}
        placement="top"
        offsetTop={offset}
        renderToast={({ message }) => <View style={styles.toast}>{message}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignSelf: 'center', pointerEvents: 'box-none' },
  toast: { width: '100%' },
});
