import { useEffect } from 'react';

import { sweepDraftFiles } from '@/components/drafts/draft-files';
import { colleaguesQuery } from '@/components/people/use-people';
import { queryClient } from '@/lib/cache/query-client';
import { templatesQuery } from '@/lib/cache/templates';
import { deviceFiles } from '@/lib/files/device-files';

/** For the length of a session, keeps on the device what it takes to fill in a form with no network. */
export function usePrepareForOffline(): void {
  useEffect(() => {
    // Whatever fails here is tried again by the screen that needs it.
    void Promise.allSettled([queryClient.query(templatesQuery), queryClient.query(colleaguesQuery), sweepDraftFiles()]);
    return () => deviceFiles.forgetDownloads();
  }, []);
}
