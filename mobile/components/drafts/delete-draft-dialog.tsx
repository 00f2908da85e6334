import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { showToast } from '@/components/ui/toast';

import { deleteDraft } from './draft-sync';

interface DeleteDraftDialogProps {
  id: string;
  title: string;
  onClose: () => void;
}

export function DeleteDraftDialog({ id, title, onClose }: DeleteDraftDialogProps): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteDraft(id),
    onSuccess() {
      showToast('Draft deleted');
      onClose();
    },
  });
  return (
    <ConfirmDialog
      visible
      destructive
      title="Delete this draft?"
      message={`What you entered in “${title}” will be lost.`}
      confirmLabel="Delete"
      loading={isPending}
      onConfirm={() => mutate()}
      onClose={onClose}
    >
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}
