import { isBlankText } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';

interface ListNameDialogProps {
  /** Without one, the list is new. */
  name?: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function ListNameDialog({ name, onSave, onClose }: ListNameDialogProps): ReactElement {
  const form = useForm({
    initial: { name: name ?? '' },
    check: (values) => ({ name: isBlankText(values.name) && 'Enter a name.' }),
    send: (values) => onSave(values.name).then(onClose),
  });
  return (
    <ConfirmDialog
      visible
      title={name ? 'Rename list' : 'New list'}
      confirmLabel={name ? 'Save' : 'Create'}
      loading={form.sending}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <TextField label="Name" placeholder="Cost centres" required autoFocus {...form.text('name')} />
      <ErrorNotice error={form.failure} />
    </ConfirmDialog>
  );
}
