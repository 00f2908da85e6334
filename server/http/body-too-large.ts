import { Refusal } from '@form-approval/core';
import type { EndpointName } from '@form-approval/core/api';
import type { FastifyRequest } from 'fastify';
import { API_PREFIX } from './route';

const MEGABYTE = 1024 ** 2;

/** The bodies that can grow too large as a whole, though each of their parts is within its own limit. */
const WORDING: Partial<Record<string, { subject: string; advice: string }>> = {
  'PUT /templates/:id': {
    subject: 'This template',
    advice: 'Shorten its longest lists of options, or split it into two templates.',
  },
  'PUT /lists/:id': { subject: 'This list', advice: 'Leave out the columns that no form needs.' },
  'POST /records': {
    subject: 'This form, without its files,',
    advice: 'Sign again with fewer strokes, or shorten its longest tables and texts.',
  },
} satisfies Partial<Record<EndpointName, unknown>>;

/** Such a body is never read, so only its route and its declared length can say what is wrong with it. */
export function bodyTooLarge({ method, routeOptions: { url = '', bodyLimit }, headers }: FastifyRequest): Refusal {
  const { subject = 'This request', advice = '' } = WORDING[`${method} ${url.slice(API_PREFIX.length)}`] ?? {};
  const bytes = Number(headers['content-length']);
  const size = bytes > bodyLimit ? `holds ${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB` : 'is too large';
  const limit = `The limit is ${bodyLimit / MEGABYTE} MB in all.`;
  return new Refusal('too_large', `${subject} ${size}. ${limit} ${advice}`.trim());
}
