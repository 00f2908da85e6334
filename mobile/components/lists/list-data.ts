import type { ListDefinition, SharedList } from '@form-approval/core';

import { api } from '@/lib/api';
import { hasCode } from '@/lib/api/api-error';
import { keepList } from '@/lib/cache/kept-lists';
import { apiQuery, refresh } from '@/lib/cache/queries';
import { queryClient } from '@/lib/cache/query-client';

/** A list may be too large for the stored answers. `keepList` stores it apart. */
export function listQuery(id: string): ReturnType<typeof apiQuery<'GET /lists/:id'>> & { meta: { persist: false } } {
  return { ...apiQuery('GET /lists/:id', { params: { id } }), meta: { persist: false } };
}

export async function saveList(id: string, body: ListDefinition & { revision?: number }): Promise<void> {
  const saved = await api('PUT /lists/:id', { params: { id }, body });
  queryClient.setQueryData(listQuery(id).queryKey, saved);
  refresh('GET /lists');
  await keepList(saved);
}

/** If another admin has saved meanwhile, the change is made again on top of theirs, so that neither is lost. */
export async function changeList(
  list: SharedList,
  change: (list: SharedList) => Partial<ListDefinition>,
): Promise<void> {
  const saveOver = (base: SharedList): Promise<void> =>
    saveList(base.id, { name: base.name, items: base.items, revision: base.revision, ...change(base) });
  try {
    await saveOver(list);
  } catch (error) {
    if (!hasCode(error, 'stale_revision')) throw error;
    await saveOver(await api('GET /lists/:id', { params: { id: list.id } }));
  }
}
