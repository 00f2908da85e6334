import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';

import type { OverlayHostProps, OverlayProps } from './overlay-layer';

/** Modals go at the end of the page, so what stays over them must leave the app's root too. */
export function OverlayHost({ above, children }: OverlayHostProps): ReactElement {
  return (
    <>
      {children}
      {createPortal(above, document.body)}
    </>
  );
}

/** The web's Modal keeps the keyboard's focus inside, and closes on Escape. */
export function OverlayLayer({ label, onClose, children }: OverlayProps): ReactElement {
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
