import type { ReactElement, ReactNode } from 'react';

import { PersonSelect } from '@/components/people/person-select';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useForm } from '@/hooks/use-form';
import { useLostReply } from '@/hooks/use-lost-reply';

interface MoveTaskDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** People known not to qualify. The server refuses the others with its reason. */
  excludeIds: readonly string[];
  /** Lists only the holders of this role. */
  holdersOf?: string;
  move: (toId: string) => Promise<void>;
  /** Whether live data shows the move. */
  hasMovedTo?: (toId: string) => boolean;
  onMoved?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks who should take a task. Open for as long as it is mounted. */
export function MoveTaskDialog({
  excludeIds,
  holdersOf,
  move,
  hasMovedTo,
  onMoved,
  children,
  ...dialog
}: MoveTaskDialogProps): ReactElement {
  function finish(): void {
    onMoved?.();
    dialog.onClose();
  }

  const form = useForm<{ toId: string | undefined }>({
    initial: { toId: undefined },
    check: ({ toId }) => ({ toId: !toId && 'Choose a colleague.' }),
    send: ({ toId = '' }) => move(toId).then(finish),
  });
  const chosenId = form.values.toId;
  useLostReply(form.failure, !!chosenId && !!hasMovedTo?.(chosenId), finish);
  return (
    <ConfirmDialog {...dialog} visible holdsInput loading={form.sending} onConfirm={form.submit}>
      <PersonSelect label="Colleague" required excludeIds={excludeIds} holdersOf={holdersOf} {...form.choice('toId')} />
      {children}
      <ErrorNotice error={form.failure} />
    </ConfirmDialog>
  );
}
