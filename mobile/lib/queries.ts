import type { EndpointName, Page, Reply } from '@form-approval/core/api';
import { infiniteQueryOptions, queryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { send, type CallArguments, type UntypedInput } from './api';
import { queryClient } from './query-client';

type PagedName = { [Name in EndpointName]: Reply<Name> extends Page<unknown> ? Name : never }[EndpointName];
type Options<Data> = ReturnType<typeof queryOptions<Data, Error, Data>>;
type PagedOptions<Data> = ReturnType<
  typeof infiniteQueryOptions<Data, Error, InfiniteData<Data>, QueryKey, string | undefined>
>;

/** For `useQuery(apiQuery('GET /records/:id', { params: { id } }))`. Its key is `[name, input]`. */
export function apiQuery<Name extends EndpointName>(name: Name, ...[input]: CallArguments<Name>): Options<Reply<Name>> {
  const queryKey: QueryKey = [name, input ?? {}];
  return queryOptions({
    queryKey,
    queryFn: ({ signal }) => send<Reply<Name>>(name, { ...(input as UntypedInput), signal }),
  });
}

/** For `useInfiniteQuery(apiPages('GET /records', { query }))`. Its key is `[name, input, 'pages']`. */
export function apiPages<Name extends PagedName>(
  name: Name,
  ...[input]: CallArguments<Name>
): PagedOptions<Reply<Name>> {
  const { params, query } = (input ?? {}) as UntypedInput;
  const queryKey: QueryKey = [name, input ?? {}, 'pages'];
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      send<Reply<Name>>(name, { params, query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor ?? undefined,
  });
}

/** Marks whatever these endpoints answered as out of date, and fetches again what is on screen. */
export function refresh(...names: EndpointName[]): void {
  for (const name of names) void queryClient.invalidateQueries({ queryKey: [name] });
}
