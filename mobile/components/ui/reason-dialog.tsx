import { useState, type ReactElement } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';
import { TextField } from './text-field';

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
  label?: string;
  optional?: boolean;
  /** Why the last try failed. The text stays for another. */
  error?: string;
  onConfirm: (reason: string) => void;
}

/** Asks for a few words before an action. They last as long as the dialog is mounted, visible or not. */
export function ReasonDialog({
  label = 'Reason',
  optional,
  error,
  onConfirm,
  children,
  ...dialog
}: ReasonDialogProps): ReactElement {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const reason = text.trim();
  const missing = !optional && reason === '';

  function confirm(): void {
    setTried(true);
    if (!missing) onConfirm(reason);
  }

  return (
    <ConfirmDialog {...dialog} holdsInput onConfirm={confirm}>
      {children}
      <TextField
        label={label}
        required={!optional}
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={tried && missing ? 'Give a reason.' : error}
      />
    </ConfirmDialog>
  );
}
