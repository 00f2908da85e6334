import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlay';

/** The web's Modal keeps the keyboard's focus inside, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  // Modal looks for the opener too late to find it when a field inside takes the focus by itself.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () =>
      queueMicrotask(() => {
        if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
      }),
    [opener],
  );
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
