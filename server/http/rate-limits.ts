import fastifyRateLimit from '@fastify/rate-limit';
import { countOf, Refusal } from '@form-approval/core';
import type { SignedIn } from '@form-approval/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const MINUTE_MS = 60_000;
/** A network that many people have signed in from may fail more often, since a large office mistypes more. */
const FAILURES = { least: 100, perPerson: 2, most: 2000, minutes: 10 };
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
  /** Guards a call that signs someone in, and counts them among the people of their network. */
  guardSignIn(exchange: Exchange, attempt: () => Promise<SignedIn>): Promise<SignedIn>;
}

export async function createRateLimits(app: FastifyInstance, callsPerMinute: number): Promise<RateLimits> {
  await app.register(fastifyRateLimit, { global: false });
  const calls = app.createRateLimit({
    ...CAPACITY,
    max: callsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.user.id ?? '',
  });
  const timeWindow = FAILURES.minutes * MINUTE_MS;
  const peopleByNetwork = new LRUCache<string, Set<string>>({ max: CAPACITY.cache, ttl: timeWindow });
  const failures = app.createRateLimit({
    ...CAPACITY,
    timeWindow,
    max: (_request, network) =>
      Math.min(Math.max(FAILURES.least, FAILURES.perPerson * (peopleByNetwork.get(network)?.size ?? 0)), FAILURES.most),
  });

  function refuseIfExceeded(state: Awaited<ReturnType<typeof calls>>, reply: FastifyReply, limit: string): void {
    if (state.isAllowed || !state.isExceeded) return;
    void reply.header('retry-after', state.ttlInSeconds);
    throw new Refusal('rate_limited', `${limit}. Try again in ${countOf(Math.ceil(state.ttl / MINUTE_MS), 'minute')}.`);
  }

  const callLimit = `The limit is ${countOf(callsPerMinute, 'call')} a minute`;
  const failureLimit = `Too many failed tries from this network (at least ${FAILURES.least} in ${FAILURES.minutes} minutes)`;
  const limits: RateLimits = {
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
        // A try that was turned away because the server is busy has guessed nothing.
        if (error instanceof Refusal && error.code !== 'rate_limited') await failures(request);
        throw error;
      }
    },
    async guardSignIn(exchange, attempt) {
      const signedIn = await limits.guardGuessing(exchange, attempt);
      const { key: network } = await failures(exchange.request, { increment: false });
      peopleByNetwork.set(network, (peopleByNetwork.get(network) ?? new Set<string>()).add(signedIn.user.id));
      return signedIn;
    },
  };
  return limits;
}
