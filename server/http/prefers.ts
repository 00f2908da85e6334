import type { FastifyRequest } from 'fastify';

/** Whether the call's `Prefer` header lists this preference. */
export function prefers({ headers }: FastifyRequest, preference: string): boolean {
  return String(headers.prefer)
    .split(/\s*,\s*/)
    .includes(preference);
}
