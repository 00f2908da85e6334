import fastifyCompress from '@fastify/compress';
import type { Endpoint } from '@form-approval/core/api';
import type { FastifyInstance, RouteOptions } from 'fastify';

/** A shorter reply is only a few packets, so compressing it would cost time and save none. */
const SHORTEST_COMPRESSED_BYTES = 4096;
/** Higher levels take twice as long over JSON, and save little more. */
const GZIP_LEVEL = 3;

/** Must come before the routes. */
export async function offerCompression(app: FastifyInstance): Promise<void> {
  await app.register(fastifyCompress, {
    global: false,
    encodings: ['gzip'],
    threshold: SHORTEST_COMPRESSED_BYTES,
    zlibOptions: { level: GZIP_LEVEL },
  });
}

/** Only reads of JSON. A stream must not wait in a compressor, and an action should cost as little as it can. */
export function compressionFor(name: string, { reply }: Endpoint): RouteOptions['compress'] {
  return name.startsWith('GET ') && reply ? {} : false;
}
