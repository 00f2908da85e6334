import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { queryClient } from '@/lib/cache/query-client';
import { recordQuery } from '@/lib/cache/record-cache';

import { draftOf, isBlankForm } from './draft';
import { discardDraft, findDraft, loadDrafts, onClosedInOtherTab, putDraft } from './draft-store';
import { refreshDraft } from './draft-sync';
import { openDraft } from './open-draft';

function isBlank(id: string): boolean {
  const draft = findDraft(id);
  return draft !== undefined && isBlankForm(draft);
}

/** A browser's history or another device may open a new form's address after that form has been saved or submitted. */
async function replaceBlankForm(id: string): Promise<void> {
  const record = isBlank(id) && (await queryClient.query(recordQuery(id)).catch(() => undefined));
  if (!record || !isBlank(id)) return;
  if (record.actions.includes('edit')) putDraft(draftOf(record));
  else await discardDraft(id);
}

/** Makes a draft ready for its screen, and keeps it in line with what other tabs and devices have done. */
export function useOpenDraft(id: string, templateId: string | undefined): UseQueryResult {
  const [isFromAddress] = useState(() => !findDraft(id));
  const opening = useQuery({
    queryKey: ['open draft', id],
    queryFn: () => openDraft(id, templateId).then(() => true),
    staleTime: Infinity,
    gcTime: 0,
  });

  // This runs on opening, and whenever the app or the network comes back.
  useQuery({
    queryKey: ['check draft', id],
    async queryFn() {
      await loadDrafts(id);
      const { wasDeleted } = await refreshDraft(id);
      if (wasDeleted) showToast('This draft was deleted on another device.', { tone: 'warning' });
      if (isFromAddress) await replaceBlankForm(id);
      return true;
    },
    enabled: opening.isSuccess,
    gcTime: 0,
  });

  useEffect(
    () => onClosedInOtherTab(id, () => showToast('This draft was closed in another tab.', { tone: 'warning' })),
    [id],
  );
  return opening;
}
