import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlay';

/** The web's Modal keeps the keyboard's focus inside, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
