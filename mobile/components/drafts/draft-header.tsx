import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';

import { DeleteDraftDialog } from './delete-draft-dialog';
import { filesNotUploaded, hasUnsavedWork, isBlankForm, type Draft } from './draft';
import { useDraft } from './draft-store';

function describeKeeping(draft: Draft | undefined, writeFailed: boolean): string {
  if (!draft || isBlankForm(draft)) return 'Saves as you type';
  if (hasUnsavedWork(draft)) return writeFailed ? 'Not saved' : 'Saved on this device';
  return filesNotUploaded(draft).length > 0 ? 'A file is missing' : 'Saved';
}

export function DraftHeader({ id, title }: { id: string; title: string }): ReactElement {
  const keeping = useDraft(id, describeKeeping);
  const isReturned = useDraft(id, (draft) => !!draft?.round);
  const exists = useDraft(id, (draft) => !!draft && !isBlankForm(draft));
  const [deleting, setDeleting] = useState(false);
  const action = isReturned ? (
    <IconButton icon="history" label="History and comments" onPress={() => router.push(`/records/${id}`)} />
  ) : (
    exists && <IconButton icon="delete-outline" label="Delete draft" onPress={() => setDeleting(true)} />
  );
  return (
    <>
      <Header title={title} subtitle={keeping} actions={action} />
      {deleting && <DeleteDraftDialog id={id} title={title} onClose={() => setDeleting(false)} />}
    </>
  );
}
