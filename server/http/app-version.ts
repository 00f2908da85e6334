import { APP_VERSION_HEADER, Refusal } from '@form-approval/core';
import type { EndpointName } from '@form-approval/core/api';
import type { FastifyRequest } from 'fastify';
import { addressOf, API_PREFIX } from './route';

/** Raise this only when an older app would do harm or could not work. What is merely new to it has a fallback there. */
const OLDEST_APP_VERSION = [0, 2, 0];

/** An app of any age can still end its session. */
const ALWAYS_SERVED: EndpointName[] = ['POST /auth/logout', 'POST /auth/end-session'];

function isTooOld(version: string): boolean {
  const numbers = /^(\d+)\.(\d+)\.(\d+)/.exec(version)?.slice(1) ?? [];
  const differences = numbers.map((number, place) => Number(number) - (OLDEST_APP_VERSION[place] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

/** A call that names no version, as other programs' calls do not, is served. */
export function outdatedAppRefusal(request: FastifyRequest): Refusal | undefined {
  const version = request.headers[APP_VERSION_HEADER.toLowerCase()];
  if (typeof version !== 'string' || !isTooOld(version)) return undefined;
  const { url = '' } = request.routeOptions;
  if (!url.startsWith(`${API_PREFIX}/`) || ALWAYS_SERVED.some((name) => addressOf(name).url === url)) return undefined;
  return new Refusal('update_required', 'This version of the app is too old for the server. Update it to go on.');
}
