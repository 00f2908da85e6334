import fastifySwagger from '@fastify/swagger';
import { endpoints, errorSchema, type Endpoint } from '@form-approval/core/api';
import fastify, { type FastifySchema } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { addressOf } from './route';

const file = z.string().meta({ format: 'binary' });

/** Describes the `endpoints` table on a server that never listens, so the real one pays nothing for it at its start. */
export async function generateOpenApi(): Promise<object> {
  const app = fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Enterprise Form Approval', description: manifest.description, version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const [name, endpoint] of Object.entries(endpoints)) {
    app.route({ ...addressOf(name), schema: describe(endpoint), handler: () => undefined });
  }
  await app.ready();
  return app.swagger();
}

function describe(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, upload, reply, produces, hasEtag } = endpoint;
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(access === 'admin' && { description: 'For administrators only.' }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload instanceof z.ZodObject && { consumes: ['multipart/form-data'], body: upload.extend({ file }) }),
    response: {
      ...(reply && { 200: reply }),
      ...(produces && { 200: { content: { [produces]: { schema: file } } } }),
      ...(!reply && !produces && { 204: z.undefined() }),
      ...(hasEtag && { 304: z.undefined() }),
      default: errorSchema,
    },
  };
}
