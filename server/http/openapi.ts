import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { apiErrorSchema } from '../../common/api/errors';
import { version } from '../../package.json';

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** Serves /openapi.json, made from the schemas of the routes that are added after this. */
export function describeApi(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hedge Finder', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, route, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        route,
        schema: {
          ...schema,
          security: route.config?.public ? [] : [{ token: [] }],
          response: { ...(schema?.response ?? {}), default: apiErrorSchema },
        },
      }),
  });
  app.get('/openapi.json', { schema: { hide: true }, config: { public: true } }, () =>
    app.swagger(),
  );
}
