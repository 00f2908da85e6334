import { LIMITS, searchFor } from '@form-approval/core';
import type { ListedUser } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';

import { useSettledSearch } from '@/hooks/use-settled-search';
import { apiQuery } from '@/lib/cache/queries';
import { queryClient } from '@/lib/cache/query-client';

const FRESH_FOR_MS = 5 * 60_000;

/** The first colleagues by name. The device keeps them, so that people can be chosen offline. */
export const colleaguesQuery = apiQuery('GET /users', { query: { limit: LIMITS.pageRows } });

interface PeopleSearch {
  /** Undefined while nothing is known. */
  people: ListedUser[] | undefined;
  /** Whether there are more than these. */
  partial: boolean;
  searching: boolean;
  error: Error | null;
  retry: () => void;
}

/** Answers each keystroke from the colleagues at hand, and asks the server only if those are not everyone. */
export function usePeopleSearch(search: string, role?: string): PeopleSearch {
  const typed = search.trim();
  const q = useSettledSearch(typed);
  const known = useQuery(role ? apiQuery('GET /users', { query: { role, limit: LIMITS.pageRows } }) : colleaguesQuery);
  const knowsEveryone = known.data?.nextCursor === null;
  const found = useQuery({ ...apiQuery('GET /users', { query: { q, role } }), enabled: q !== '' && !knowsEveryone });
  const asksServer = typed !== '' && !knowsEveryone;
  const answer = asksServer && q === typed ? found.data : undefined;
  const source = asksServer ? found : known;
  const { matches } = searchFor(typed);
  return {
    people: answer?.items ?? known.data?.items.filter(({ name, email }) => matches(`${name} ${email}`)),
    partial: answer ? answer.nextCursor !== null : !knowsEveryone,
    searching: asksServer && !answer && !found.error,
    error: source.error,
    retry: () => void source.refetch(),
  };
}

/** Lets `usePersonName` name someone at once, offline too. */
export function rememberPerson(person: ListedUser): void {
  queryClient.setQueryData(apiQuery('GET /users/:id', { params: { id: person.id } }).queryKey, person);
}

export function usePersonName(id: string | undefined): string | undefined {
  const query = apiQuery('GET /users/:id', { params: { id: id ?? '' } });
  return useQuery({ ...query, enabled: !!id, staleTime: FRESH_FOR_MS }).data?.name;
}
