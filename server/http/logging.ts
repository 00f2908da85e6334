import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

export const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

export interface LogOptions {
  /** `info` has a line for each refused, failed or slow call, and `debug` for every call. */
  logLevel?: (typeof LOG_LEVELS)[number];
  /** Standard output by default. */
  logStream?: { write(line: string): void };
}

const SLOW_CALL_MS = 1000;

/** A line names the route's pattern. Addresses, headers and bodies stay out, as they hold secrets and form values. */
class CallLog extends LogController {
  override requestCompleted(_error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    // A stream lasts as long as its reader stays, which does not make it slow.
    const isSlow = reply.elapsedTime > SLOW_CALL_MS && !request.routeOptions.url?.endsWith('/events');
    const level = reply.statusCode >= 400 || isSlow ? 'info' : 'debug';
    if (level === 'debug' && request.log.level !== 'debug') return;
    request.log[level](
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        address: request.ip,
        companyId: request.caller?.company.id,
        userId: request.caller?.user.id,
      },
      'call',
    );
  }
}

/** Only these parts of an error: a database driver's other properties quote the row. */
function describeError(error: Error & { code?: string }): {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: unknown;
} {
  const cause = error.cause instanceof Error ? describeError(error.cause) : undefined;
  return { type: error.name, message: error.message, stack: error.stack ?? '', code: error.code, cause };
}

export function loggingOptions({
  logLevel = 'info',
  logStream,
}: LogOptions): Pick<FastifyServerOptions, 'logger' | 'logController' | 'childLoggerFactory'> {
  return {
    logger: {
      level: logLevel,
      stream: logStream,
      serializers: { err: describeError, req: ({ method }) => ({ method }) },
    },
    logController: new CallLog({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
  };
}
