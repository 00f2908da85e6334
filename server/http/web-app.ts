import { extname, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@form-approval/core';
import type { App } from './route';

/** The export puts a hash of the content in the names of the files in these folders. */
const HASHED_FOLDERS = ['_expo', 'assets'].map((folder) => `${sep}${folder}${sep}`);

/** Serves the web build. Every screen's address gives the one page, and the app takes it from there. */
export async function serveWebApp(app: App, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    serve: false,
    setHeaders(response, path) {
      const isHashed = HASHED_FOLDERS.some((folder) => path.slice(root.length - 1).includes(folder));
      response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  app.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    handler(request, reply) {
      const path = request.params['*'];
      if (path.startsWith('api/')) throw notFound('address');
      return reply.sendFile(extname(path) ? path : 'index.html');
    },
  });
}
