import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { attachmentEndpoints } from './attachments';
import { listEndpoints } from './lists';
import { fillingEndpoints } from './filling';
import { liveEndpoints } from './live';
import { peopleEndpoints } from './people';
import { recordEndpoints } from './records';
import { relatedFormEndpoints } from './related-forms';
import { templateEndpoints } from './templates';

export { templateDefinitionSchema } from '../templates/schema';
export type * from './accounts';
export type * from './attachments';
export { errorSchema, type Endpoint, type ErrorBody, type Page } from './endpoint';
export type * from './lists';
export type * from './filling';
export type * from './live';
export type * from './people';
export type * from './record-schemas';
export type * from './records';
export type * from './related-forms';
export type * from './templates';

/** The whole HTTP contract. The server registers its routes from it, and the app takes its types. */
export const endpoints = {
  ...accountEndpoints,
  ...peopleEndpoints,
  ...listEndpoints,
  ...templateEndpoints,
  ...recordEndpoints,
  ...relatedFormEndpoints,
  ...fillingEndpoints,
  ...attachmentEndpoints,
  ...liveEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

type Part = 'params' | 'query' | 'body' | 'upload' | 'reply';

/** One part of a call as the client sends it. */
export type Sent<Name extends EndpointName, P extends Part> =
  Endpoints[Name] extends Record<P, infer Schema> ? z.input<Schema> : undefined;

/** One part of a call once its schema has read it. */
export type Parsed<Name extends EndpointName, P extends Part> =
  Endpoints[Name] extends Record<P, infer Schema> ? z.output<Schema> : undefined;

export type Reply<Name extends EndpointName> = Parsed<Name, 'reply'>;
