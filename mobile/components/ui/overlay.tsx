import { useEffect, type ReactElement, type ReactNode } from 'react';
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
  useEffect(() => {
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backButton.remove();
  }, [onClose]);
  return (
    <Portal>
      <View aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
