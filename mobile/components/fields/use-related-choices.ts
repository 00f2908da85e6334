import { nameOfRelatedForm, searchFor } from '@form-approval/core';
import type { Page, RecordSummary } from '@form-approval/core/api';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import { useSettledSearch } from '@/hooks/use-settled-search';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/cache/query-client';

/** The user's own forms come first. */
const VIEWS = ['mine', 'todo', 'handled', 'copied', 'browse'] as const;
const ROWS_PER_VIEW = 20;

interface RelatedChoices {
  forms: RecordSummary[];
  /** Whether there may be more than these. */
  partial: boolean;
  searching: boolean;
  error: Error | null;
  retry: () => void;
}

const rowsIn = (pages?: Page<RecordSummary>[]): RecordSummary[] | undefined => pages?.flatMap(({ items }) => items);

function rowsOnDevice(): RecordSummary[] {
  return queryClient
    .getQueriesData<Partial<InfiniteData<Page<RecordSummary>>>>({ queryKey: ['GET /records'] })
    .flatMap(([, list]) => rowsIn(list?.pages) ?? []);
}

/** The first page of each view, for each of the templates. */
function useFirstPages(templateIds: readonly string[], q: string): UseQueryResult<Page<RecordSummary>[]> {
  const templates = templateIds.length > 0 ? templateIds : [undefined];
  const queries = VIEWS.flatMap((view) =>
    templates.map((templateId) => ({ view, templateId, q: q || undefined, limit: ROWS_PER_VIEW })),
  );
  return useQuery({
    queryKey: ['related choices', queries],
    queryFn: ({ signal }) => Promise.all(queries.map((query) => api('GET /records', { query, signal }))),
  });
}

/**
 * The submitted forms that the user can see. The newest are matched here by their names, which the server does not
 * search, and the server adds those that it finds. Until it answers, the newest are those in the device's own lists.
 */
export function useRelatedChoices(templateIds: readonly string[], search: string): RelatedChoices {
  const typed = search.trim();
  const q = useSettledSearch(typed);
  const newest = useFirstPages(templateIds, '');
  const { data, error, refetch } = useFirstPages(templateIds, q);
  const found = q === typed ? data : undefined;
  const { matches } = searchFor(typed);
  const named = (rowsIn(newest.data) ?? rowsOnDevice()).filter((row) => matches(nameOfRelatedForm(row)));
  const rows = [...named, ...(rowsIn(found) ?? [])].filter(
    ({ status, templateId }) => status !== 'draft' && (templateIds.length === 0 || templateIds.includes(templateId)),
  );
  return {
    forms: [...new Map(rows.map((row) => [row.id, row])).values()],
    partial: found?.some(({ nextCursor }) => nextCursor !== null) ?? true,
    searching: !found && !error,
    error,
    retry: () => void refetch(),
  };
}
