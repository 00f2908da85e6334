import { Refusal, REFUSAL_STATUS } from '@form-approval/core';
import type { ErrorBody } from '@form-approval/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StoreUnavailableError } from '../db';
import { bodyTooLarge } from './body-too-large';

const FULL_DISK_CODES = new Set(['ENOSPC', 'EDQUOT', 'EFBIG']);

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  const status = refusal ? REFUSAL_STATUS[refusal.code] : 500;
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'call failed');

  const body: ErrorBody = refusal
    ? { error: refusal.code, message: refusal.message, ...refusal.details }
    : { error: 'internal', message: 'Something went wrong on the server. Try again.' };
  void reply.code(status).type('application/json').removeHeader('content-disposition').send(body);
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof StoreUnavailableError || FULL_DISK_CODES.has(error.code)) {
    return new Refusal('unavailable', 'The server cannot use its storage just now. Try again shortly.');
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return bodyTooLarge(request);
  // Fastify and its plugins mark the faults of a request with a status.
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return undefined;
  return new Refusal(statusCode === 413 ? 'too_large' : 'invalid', error.message);
}
