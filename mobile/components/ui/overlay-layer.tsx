import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

import { LateValueContext } from './bare-input';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export interface OverlayHostProps {
  /** Stays over every overlay. */
  above: ReactNode;
  children: ReactNode;
}

/** From the lowest up. A screen reader is shown only the topmost, which no prop does by itself on either phone. */
const useOpenLayers = create<string[]>(() => []);

/** Holds the app's screens, and draws the overlays over them. */
export function OverlayHost({ above, children }: OverlayHostProps): ReactElement {
  const covered = useOpenLayers((layers) => layers.length > 0);
  return (
    <>
      <Portal.Host>
        <View collapsable={false} aria-hidden={covered} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
      {above}
    </>
  );
}

/**
 * It is no native modal, since iOS cannot present a share sheet, a picker or a second modal while one is closing. Its
 * children see the app's providers, but not the screen's own contexts.
 */
export function OverlayLayer({ label, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const covered = useOpenLayers((layers) => layers.includes(id) && layers.at(-1) !== id);
  const close = useEffectEvent(() => onClose());
  // Android asks the latest listener first, so each layer listens once, as it opens.
  useEffect(() => {
    useOpenLayers.setState((layers) => [...layers, id], true);
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      useOpenLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
      backButton.remove();
    };
  }, [id]);
  return (
    <Portal>
      <View
        aria-modal
        aria-label={label}
        aria-hidden={covered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <LateValueContext value>{children}</LateValueContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
