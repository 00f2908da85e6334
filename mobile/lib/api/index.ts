import type { EndpointName, Reply, Sent } from '@form-approval/core/api';
import type { AxiosProgressEvent } from 'axios';

import { callServer } from './http';
import { revalidatingAdapter } from './revalidate';

/** A part of a call: absent if the endpoint has none, optional if it may be empty. */
type Part<Key extends string, Value> = [Value] extends [undefined]
  ? unknown
  : undefined extends Value
    ? Partial<Record<Key, Value>>
    : object extends Value
      ? Partial<Record<Key, Value>>
      : Record<Key, Value>;

export type CallInput<Name extends EndpointName> = Part<'params', Sent<Name, 'params'>> &
  Part<'query', Sent<Name, 'query'>> &
  Part<'body', Sent<Name, 'upload'> extends undefined ? Sent<Name, 'body'> : FormData>;

interface CallOptions {
  signal?: AbortSignal;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

/** Makes the input optional where every part of it is. */
export type CallArguments<Name extends EndpointName, Extra = unknown> =
  object extends CallInput<Name> ? [input?: CallInput<Name> & Extra] : [input: CallInput<Name> & Extra];

export interface UntypedInput extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** An endpoint's path from the server's root: `/api/records/42/events`. */
export function apiPath(name: EndpointName, params: Record<string, string> = {}): string {
  const pattern = name.slice(name.indexOf(' ') + 1);
  return `/api${pattern.replace(/:(\w+)/g, (_match, key: string) => encodeURIComponent(params[key] ?? ''))}`;
}

export function send<Data>(name: EndpointName, input: UntypedInput = {}, responseType?: 'arraybuffer'): Promise<Data> {
  const { params, query, body, ...options } = input;
  const [method] = name.split(' ');
  // Given no body, axios would still announce one on some platforms, which the server refuses.
  const data = body ?? (method === 'POST' ? {} : undefined);
  const reading = method === 'GET' && !responseType ? { adapter: revalidatingAdapter } : {};
  return callServer<Data>({
    ...options,
    ...reading,
    method,
    url: apiPath(name, params),
    params: query,
    data,
    responseType,
  });
}

/** Calls an endpoint: `api('POST /records/:id/submit', { params: { id }, body })`. Uploads take FormData as `body`. */
export function api<Name extends EndpointName>(
  name: Name,
  ...[input]: CallArguments<Name, CallOptions>
): Promise<Reply<Name>> {
  return send(name, input as UntypedInput);
}
