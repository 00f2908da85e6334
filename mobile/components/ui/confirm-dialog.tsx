import type { ReactElement, ReactNode } from 'react';

import { EnterContext } from './bare-input';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog, type DialogProps } from './dialog';

export interface ConfirmDialogProps extends Omit<DialogProps, 'children' | 'emblem'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { confirmLabel, cancelLabel = 'Cancel', destructive, loading, onConfirm, children, ...dialog } = props;
  return (
    <Dialog {...dialog}>
      <EnterContext value={loading ? undefined : onConfirm}>{children}</EnterContext>
      <ButtonRow>
        <Button label={cancelLabel} variant="grey" onPress={dialog.onClose} />
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'filled'}
          loading={loading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
