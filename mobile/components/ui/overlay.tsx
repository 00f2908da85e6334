import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { OverlayLayer, type OverlayProps } from './overlay-layer';

/** Covers the app while mounted, but not while another screen lies over its own, as after a tapped notification. */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useIsFocused() ? <OverlayLayer {...props} /> : null;
}
