import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/toast';

import { loadDrafts, onClosedInOtherTab } from './draft-store';
import { refreshDraft } from './draft-sync';
import { openDraft } from './open-draft';

/** Makes a draft ready for its screen, and keeps it in line with what other tabs and devices have done. */
export function useOpenDraft(id: string, templateId: string | undefined): UseQueryResult {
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
