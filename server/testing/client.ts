import type { EndpointName, Reply, Sent } from '@form-approval/core/api';
import { addressOf } from '../http/route';

export interface Input<Name extends EndpointName> {
  params?: Sent<Name, 'params'>;
  query?: Sent<Name, 'query'>;
  body?: Sent<Name, 'body'> | FormData;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** For input that the types would not allow. */
export type LooseInput = Omit<Input<EndpointName>, 'params' | 'query' | 'body'> & {
  params?: any;
  query?: any;
  body?: any;
};

export class Client {
  constructor(
    readonly origin: string,
    readonly token?: string,
  ) {}

  /** The reply of a call that must succeed. */
  async call<Name extends EndpointName>(name: Name, input?: Input<Name>): Promise<Reply<Name>> {
    const { status, body } = await this.attempt(name, input);
    if (status < 300) return body;
    throw Object.assign(new Error(`${name} answered ${status}: ${JSON.stringify(body)}`), {
      status,
      fields: body?.fields,
    });
  }

  /** The status and body of a call that may be refused. */
  async attempt(name: EndpointName, input?: LooseInput): Promise<{ status: number; body: any }> {
    const response = await this.send(name, input);
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? await response.json() : (await response.text()) || undefined };
  }

  /** How a call was refused: `{status, error, message, fields}`. */
  async refusal(name: EndpointName, input?: LooseInput) {
    const { status, body } = await this.attempt(name, input);
    if (status < 300) throw new Error(`${name} was not refused`);
    return { status, ...body };
  }

  /** The raw response, for streams, downloads and headers. */
  send(name: EndpointName, { params = {}, query = {}, body, headers, signal }: LooseInput = {}): Promise<Response> {
    const { method, url } = addressOf(name);
    const path = url.replace(/:(\w+)/g, (_match, key) => encodeURIComponent(params[key]));
    const search = new URLSearchParams(Object.entries<any>(query).filter(([, value]) => value !== undefined));
    const isJson = body !== undefined && !(body instanceof FormData);
    return this.fetch(`${path}?${search}`, {
      method,
      signal,
      body: isJson ? JSON.stringify(body) : body,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    });
  }

  /** `path` starts at the server's root. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const authorization = this.token && { authorization: `Bearer ${this.token}` };
    return fetch(this.origin + path, {
      ...init,
      headers: { ...authorization, ...(init.headers as Record<string, string>) },
    });
  }
}

/** A multipart body: the text parts, then the file. */
export function upload(fileName: string, content: string | Uint8Array, parts: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [key, value] of Object.entries(parts)) form.append(key, value);
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return form;
}
