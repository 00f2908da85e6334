import { isAdmin, Refusal } from '@form-approval/core';
import {
  endpoints,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type Page,
  type Parsed,
  type Reply,
} from '@form-approval/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { authenticate, type Caller } from '../sessions/authenticate';
import { compressionFor } from './compression';
import { JsonText } from './json-text';
import type { RateLimits } from './rate-limits';
import { sendTagged, StreamedPage } from './tagged-reply';
import { parseInput } from './validation';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
    rateLimits: RateLimits;
    checksReplies: boolean;
  }
  interface FastifyRequest {
    caller?: Caller;
  }
}

export type App = FastifyInstance;

export interface Call<Name extends EndpointName> {
  services: Services;
  caller: Endpoints[Name]['access'] extends 'public' ? undefined : Caller;
  params: Parsed<Name, 'params'>;
  query: Parsed<Name, 'query'>;
  body: Parsed<Name, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A download gives its content, a stream hijacks the reply, and a call with nothing to say gives nothing. */
type Answer<Name extends EndpointName> = Endpoints[Name] extends { reply: unknown }
  ? Reply<Name> | Streamed<Name> | JsonText
  : unknown;

type Streamed<Name extends EndpointName> = [Endpoints[Name], Reply<Name>] extends [{ hasEtag: true }, Page<infer Item>]
  ? StreamedPage<Item>
  : never;

export const API_PREFIX = '/api';

export function addressOf(name: string): { method: string; url: string } {
  const space = name.indexOf(' ');
  return { method: name.slice(0, space), url: API_PREFIX + name.slice(space + 1) };
}

/** Serves one entry of the `endpoints` table, which says who may call it and with what. */
export function route<Name extends EndpointName>(
  app: App,
  name: Name,
  handler: (call: Call<Name>) => Answer<Name> | Promise<Answer<Name>>,
): void {
  const endpoint: Endpoint = endpoints[name];
  const { services } = app;

  // This runs before the body is read, so strangers cannot make the server parse anything.
  async function admit(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const caller = (request.caller = await authenticate(services, bearerToken(request)));
    await app.rateLimits.countCall(request, reply);
    if (endpoint.access === 'admin' && !isAdmin(caller.user)) {
      throw new Refusal('forbidden', 'Only an administrator can do this.');
    }
  }

  app.route({
    ...addressOf(name),
    onRequest: endpoint.access === 'public' ? [] : [admit],
    bodyLimit: endpoint.bodyBytes,
    compress: compressionFor(name, endpoint),
    async handler(request, reply) {
      const answer = await handler({
        services,
        caller: request.caller,
        params: endpoint.params && parseInput(endpoint.params, request.params),
        query: endpoint.query && parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, request.body),
        request,
        reply,
      } as Call<Name>);
      if (answer instanceof JsonText) {
        if (app.checksReplies) endpoint.reply?.parse(JSON.parse(answer.text));
        void reply.type('application/json; charset=utf-8');
        return answer.text;
      }
      if (app.checksReplies && !(answer instanceof StreamedPage)) endpoint.reply?.parse(answer);
      if (endpoint.hasEtag) return sendTagged(reply, answer);
      return endpoint.reply || endpoint.produces ? answer : reply.code(204).send();
    },
  });
}

function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
