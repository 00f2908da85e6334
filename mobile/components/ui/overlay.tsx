import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the app while mounted. It is no native modal, since iOS cannot present a share sheet, a picker or a second
 * modal while one is closing. Its children see the app's providers, but not the screen's own contexts.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  // The newest listener is asked first, so each overlay adds its own once: Back then closes the topmost.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => backButton.remove();
  }, []);
  return (
    <Portal>
      <View aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
