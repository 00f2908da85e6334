import { nameOfRelatedForm, searchFor } from '@form-approval/core';
import type { Page, RecordSummary } from '@form-approval/core/api';
import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { SEARCH_DELAY_MS } from '@/components/people/use-people';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/cache/query-client';

/** The user's own forms come first. */
const VIEWS = ['mine', 'todo', 'browse'] as const;
const ROWS_PER_VIEW = 20;

interface RelatedChoices {
  forms: RecordSummary[];
  /** Whether there may be more than these. */
  partial: boolean;
  searching: boolean;
  error: Error | null;
  retry: () => void;
}

function rowsOnDevice(search: string): RecordSummary[] {
  const { matches } = searchFor(search);
  return queryClient
    .getQueriesData<Partial<InfiniteData<Page<RecordSummary>>>>({ queryKey: ['GET /records'] })
    .flatMap(([, list]) => list?.pages?.flatMap(({ items }) => items) ?? [])
    .filter((row) => matches(nameOfRelatedForm(row)));
}

/** The submitted forms that the user can see. Until the server answers, they are those in the device's own lists. */
export function useRelatedChoices(templateIds: readonly string[], search: string): RelatedChoices {
  const typed = search.trim();
  const [q] = useDebounce(typed, SEARCH_DELAY_MS);
  const templates = templateIds.length > 0 ? templateIds : [undefined];
  const queries = VIEWS.flatMap((view) =>
    templates.map((templateId) => ({ view, templateId, q: q || undefined, limit: ROWS_PER_VIEW })),
  );
  const { data, error, refetch } = useQuery({
    queryKey: ['related choices', queries],
    queryFn: ({ signal }) => Promise.all(queries.map((query) => api('GET /records', { query, signal }))),
  });
  const pages = q === typed ? data : undefined;
  const rows = (pages?.flatMap(({ items }) => items) ?? rowsOnDevice(typed)).filter(
    ({ status, templateId }) => status !== 'draft' && (templateIds.length === 0 || templateIds.includes(templateId)),
  );
  return {
    forms: [...new Map(rows.map((row) => [row.id, row])).values()],
    partial: pages?.some(({ nextCursor }) => nextCursor !== null) ?? true,
    searching: !pages && !error,
    error,
    retry: () => void refetch(),
  };
}
