import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { newId } from '@/lib/ids';

import { saveList } from './list-data';
import { ListNameDialog } from './list-name-dialog';

export function openList(id: string): void {
  router.push({ pathname: '/admin/lists/[id]', params: { id } });
}

interface NewListDialogProps {
  onCreated?: (id: string) => void;
  onClose: () => void;
}

/** Makes an empty list and opens it. */
export function NewListDialog({ onCreated, onClose }: NewListDialogProps): ReactElement {
  // A second try after a lost reply names the same list.
  const [id] = useState(newId);

  async function create(name: string): Promise<void> {
    await saveList(id, { name, items: [] });
    onCreated?.(id);
    openList(id);
  }
  return <ListNameDialog onSave={create} onClose={onClose} />;
}
