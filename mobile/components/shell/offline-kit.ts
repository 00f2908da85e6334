import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sweepDraftFiles } from '@/components/drafts/draft-files';
import { useRecentTemplateIds } from '@/components/drafts/recent-templates';
import { colleaguesQuery } from '@/components/people/use-people';
import { keepLikelyTemplates, openKeptTemplates } from '@/lib/cache/kept-templates';
import { queryClient } from '@/lib/cache/query-client';
import { templatesQuery } from '@/lib/cache/templates';

/** For the length of a session, keeps on the device what it takes to fill in a form with no network. */
export function OfflineKit(): null {
  const { data, dataUpdatedAt } = useQuery(templatesQuery);
  const recentIds = useRecentTemplateIds();

  useEffect(() => {
    // Whatever fails here is tried again by the screen that needs it.
    void Promise.allSettled([openKeptTemplates(), queryClient.query(colleaguesQuery), sweepDraftFiles()]);
  }, []);

  // Each answer starts another try, even if the list is as it was.
  useEffect(() => {
    if (data) keepLikelyTemplates(data.items, recentIds ?? []);
  }, [data, dataUpdatedAt, recentIds]);
  return null;
}
