import type { Http2SecureServer } from 'node:http2';
import fastifyMultipart from '@fastify/multipart';
import { LIMITS, notFound } from '@form-approval/core';
import fastify, { type FastifyServerOptions } from 'fastify';
import { outdatedAppRefusal } from './http/app-version';
import { offerCompression } from './http/compression';
import { sendError } from './http/errors';
import { finishCallsBeforeClosing } from './http/finish-calls';
import { loggingOptions, type LogOptions } from './http/logging';
import { createRateLimits } from './http/rate-limits';
import { readJsonBodies, storableUrl } from './http/request-text';
import { API_PREFIX, route, type App } from './http/route';
import { API_HEADERS, WEB_APP_HEADERS } from './http/security-headers';
import { tuneTlsConnections } from './http/tls-connections';
import { serveWebApp } from './http/web-app';
import { areaRoutes } from './routes';
import type { Services } from './services';

/** Long enough for the largest attachment on a poor connection. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;

export interface ServerOptions extends LogOptions {
  /** Without it the server speaks plain HTTP, which is for loopback only. */
  tls?: { cert: string | Buffer; key: string | Buffer };
  /** Takes the client's address from the last hop in `X-Forwarded-For`. */
  behindProxy?: boolean;
  /** Calls a minute for each signed-in user. 0 is no limit. */
  rateLimit?: number;
  /** The absolute path of the web build. */
  webRoot?: string;
  keepAliveTimeout?: number;
  /** Fails a call whose reply does not fit its schema. For tests. */
  checkReplies?: boolean;
}

/** The whole server, ready for `listen`. Closing it leaves the store open. */
export async function buildServer(services: Services, options: ServerOptions = {}): Promise<App> {
  const app = createFastify(options);
  app.decorate('services', services);
  app.decorate('checksReplies', options.checkReplies ?? false);
  app.decorate('rateLimits', await createRateLimits(app, options.rateLimit ?? LIMITS.callsPerMinute));
  app.decorateRequest('caller');

  app.addHook('onRequest', (request, reply, done) => {
    void reply.headers(request.url.startsWith(`${API_PREFIX}/`) ? API_HEADERS : WEB_APP_HEADERS);
    done(outdatedAppRefusal(request));
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  readJsonBodies(app);
  await app.register(fastifyMultipart, { limits: { files: 1, fields: 10, fieldSize: 4096 } });
  await offerCompression(app);

  serverRoutes(app);
  for (const addRoutes of areaRoutes) await addRoutes(app);
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  // Last, so that the streams have been ended by then.
  finishCallsBeforeClosing(app);
  return app;
}

function createFastify(options: ServerOptions): App {
  const common: FastifyServerOptions = {
    ...loggingOptions(options),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: options.keepAliveTimeout,
    forceCloseConnections: true,
    exposeHeadRoutes: false,
    trustProxy: options.behindProxy ? (_address, hop) => hop === 0 : false,
    rewriteUrl: (request) => storableUrl(request.url ?? '/'),
    frameworkErrors: sendError,
  };
  if (!options.tls) return fastify(common);
  // HTTP/2, because on HTTP/1.1 a browser has six connections and streams use them up. Handlers see the same
  // interface on both.
  const secure = { ...common, http2: true, https: { ...options.tls, allowHTTP1: true, minVersion: 'TLSv1.2' } };
  const app = fastify(secure as FastifyServerOptions);
  tuneTlsConnections(app.server as unknown as Http2SecureServer);
  return app;
}

function serverRoutes(app: App): void {
  route(app, 'GET /health', async ({ services }) => {
    await services.store.unscoped.selectFrom('companies').select('status').limit(1).execute();
    return { status: 'ok' as const };
  });

  let openApi: Promise<object> | undefined;
  app.get(
    `${API_PREFIX}/openapi.json`,
    () => (openApi ??= import('./http/openapi').then((module) => module.generateOpenApi())),
  );
}
