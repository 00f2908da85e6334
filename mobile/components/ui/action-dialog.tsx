import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useLostReply } from '@/hooks/use-lost-reply';

import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';
import { ErrorNotice } from './error-notice';

interface ActionDialogProps extends Omit<ConfirmDialogProps, 'visible' | 'loading' | 'onConfirm'> {
  action: () => Promise<unknown>;
  /** Whether live data shows the action's result. */
  isDone?: boolean;
}

/** Asks, then runs an action. It closes on success and shows a failure in place. Open for as long as it is mounted. */
export function ActionDialog({ action, isDone = false, children, ...dialog }: ActionDialogProps): ReactElement {
  const running = useMutation({ mutationFn: () => action(), onSuccess: () => dialog.onClose() });
  useLostReply(running.error, isDone, dialog.onClose);
  return (
    <ConfirmDialog {...dialog} visible loading={running.isPending} onConfirm={() => running.mutate()}>
      {children}
      <ErrorNotice error={running.error} />
    </ConfirmDialog>
  );
}
