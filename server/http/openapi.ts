import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { type FastifyPluginAsyncZod, jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { apiErrorSchema } from '@/common/api/errors';
import { version } from '@/package.json';

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** Gathers an OpenAPI document from the schemas of the routes that are added after this. */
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
}

export const openApiRoutes = (): FastifyPluginAsyncZod => async (api) => {
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    api.swagger(),
  );
};
