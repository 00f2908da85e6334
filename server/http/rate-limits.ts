import fastifyRateLimit from '@fastify/rate-limit';
import { countOf, Refusal } from '@form-approval/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from './route';

const MINUTE_MS = 60_000;
const FAILURES = { max: 100, minutes: 10 };
/** How many users or addresses a limiter remembers. */
const CAPACITY = { cache: 50_000 };

type Exchange = { request: FastifyRequest; reply: FastifyReply };

/** Counted in each server process. */
export interface RateLimits {
  countCall(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  /** Runs a public call unless its network address has failed too often. A whole office shares one, so only failures count. */
  guardGuessing<Result>(
    exchange: Exchange,
    attempt: () => Promise<Result>,
    isFailure?: (result: Result) => boolean,
  ): Promise<Result>;
}

export async function createRateLimits(app: App, callsPerMinute: number): Promise<RateLimits> {
  await app.register(fastifyRateLimit, { global: false });
  const calls = app.createRateLimit({
    ...CAPACITY,
    max: callsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.user.id ?? '',
  });
  const failures = app.createRateLimit({ ...CAPACITY, max: FAILURES.max, timeWindow: FAILURES.minutes * MINUTE_MS });

  function refuseIfExceeded(state: Awaited<ReturnType<typeof calls>>, reply: FastifyReply, limit: string): void {
    if (state.isAllowed || !state.isExceeded) return;
    void reply.header('retry-after', state.ttlInSeconds);
    throw new Refusal('rate_limited', `${limit}. Try again in ${countOf(Math.ceil(state.ttl / MINUTE_MS), 'minute')}.`);
  }

  const callLimit = `The limit is ${countOf(callsPerMinute, 'call')} a minute`;
  const failureLimit = `Too many failed tries from this network (${FAILURES.max} in ${FAILURES.minutes} minutes)`;
  return {
    async countCall(request, reply) {
      if (callsPerMinute > 0) refuseIfExceeded(await calls(request), reply, callLimit);
    },
    async guardGuessing({ request, reply }, attempt, isFailure) {
      refuseIfExceeded(await failures(request, { increment: false }), reply, failureLimit);
      try {
        const result = await attempt();
        if (isFailure?.(result)) await failures(request);
        return result;
      } catch (error) {
        if (error instanceof Refusal) await failures(request);
        throw error;
      }
    },
  };
}
