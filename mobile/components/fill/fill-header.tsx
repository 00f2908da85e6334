import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import type { Draft } from '@/lib/drafts/draft';
import { useDraft } from '@/stores/drafts';

import { DeleteDraftDialog } from './delete-draft-dialog';

function describeKeeping(draft: Draft | undefined, writeFailed: boolean): string {
  if (draft?.state === 'changed') return writeFailed ? 'Not saved' : 'Saved on this device';
  return draft?.revision ? 'Saved' : 'Saves as you type';
}

export function FillHeader({ id, title }: { id: string; title: string }): ReactElement {
  const keeping = useDraft(id, describeKeeping);
  const isReturned = useDraft(id, (draft) => !!draft?.round);
  const exists = useDraft(id, (draft) => draft?.state !== 'untouched' || draft.revision > 0);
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
