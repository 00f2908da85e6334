import { useEffect } from 'react';

import { deviceFiles } from '@/lib/files/device-files';
import { queryClient } from '@/lib/query-client';
import { templatesQuery } from '@/lib/templates';
import { listDrafts, loadDrafts } from '@/stores/drafts';

import { colleaguesQuery } from './use-people';

/** A preview, or a kill at the wrong moment, can leave files that no draft names. */
async function sweepFiles(): Promise<void> {
  const kept = await deviceFiles.keptIds();
  await loadDrafts();
  const named = new Set(listDrafts().flatMap(({ content }) => Object.keys(content.files)));
  await deviceFiles.release(kept.filter((id) => !named.has(id)));
}

/** For the length of a session, keeps on the device what it takes to fill in a form with no network. */
export function useOfflineKit(): void {
  useEffect(() => {
    // Whatever fails here is tried again by the screen that needs it.
    void Promise.allSettled([queryClient.query(templatesQuery), queryClient.query(colleaguesQuery), sweepFiles()]);
    return () => deviceFiles.forgetDownloads();
  }, []);
}
