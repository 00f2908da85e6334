import type { ReactElement, ReactNode } from 'react';

import { PersonSelect } from '@/components/people/person-select';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useForm } from '@/hooks/use-form';

interface MoveTaskDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** People known not to qualify. The server refuses the others with its reason. */
  excludeIds: readonly string[];
  /** Lists only the holders of this role. */
  holdersOf?: string;
  move: (toId: string) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks who should take a task. Open for as long as it is mounted. */
export function MoveTaskDialog({
  excludeIds,
  holdersOf,
  move,
  children,
  ...dialog
}: MoveTaskDialogProps): ReactElement {
  const form = useForm<{ toId: string | undefined }>({
    initial: { toId: undefined },
    check: ({ toId }) => ({ toId: !toId && 'Choose a colleague.' }),
    send: ({ toId = '' }) => move(toId).then(dialog.onClose),
  });
  return (
    <ConfirmDialog {...dialog} visible holdsInput loading={form.sending} onConfirm={form.submit}>
      <PersonSelect label="Colleague" required excludeIds={excludeIds} holdersOf={holdersOf} {...form.choice('toId')} />
      {children}
      <ErrorNotice error={form.failure} />
    </ConfirmDialog>
  );
}
