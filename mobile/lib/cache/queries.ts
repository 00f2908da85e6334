import type { EndpointName, Page, Reply } from '@form-approval/core/api';
import type { DataTag, QueryFunction, QueryKey } from '@tanstack/react-query';

import { send, type CallArguments, type UntypedInput } from '@/lib/api';

import { queryClient } from './query-client';

type PagedName = { [Name in EndpointName]: Reply<Name> extends Page<unknown> ? Name : never }[EndpointName];

interface Options<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  queryFn: QueryFunction<Data>;
}

interface PagedOptions<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data, QueryKey, string | undefined>;
  initialPageParam: string | undefined;
  getNextPageParam: (page: Data) => string | undefined;
}

/** For `useQuery(apiQuery('GET /records/:id', { params: { id } }))`. Its key is `[name, input]`. */
export function apiQuery<Name extends EndpointName>(name: Name, ...[input]: CallArguments<Name>): Options<Reply<Name>> {
  const queryKey: QueryKey = [name, input ?? {}];
  return {
    queryKey: queryKey as Options<Reply<Name>>['queryKey'],
    queryFn: ({ signal }) => send<Reply<Name>>(name, { ...(input as UntypedInput), signal }),
  };
}

/** For `useInfiniteQuery(apiPages('GET /records', { query }))`. Its key is `[name, input, 'pages']`. */
export function apiPages<Name extends PagedName>(
  name: Name,
  ...[input]: CallArguments<Name>
): PagedOptions<Reply<Name>> {
  const { params, query } = (input ?? {}) as UntypedInput;
  const queryKey: QueryKey = [name, input ?? {}, 'pages'];
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      send<Reply<Name>>(name, { params, query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor ?? undefined,
  };
}

/** Marks whatever these endpoints answered as out of date, and fetches again what is on screen. */
export function refresh(...names: EndpointName[]): void {
  for (const name of names) void queryClient.invalidateQueries({ queryKey: [name] });
}
