import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { passwordChangeSchema } from '@/common/api/auth';
import { NO_CONTENT } from '../http/openapi';
import type { Services } from '../services';
import { deleteUser, setPassword } from './user';

export const userRoutes =
  (services: Services): FastifyPluginAsyncZod =>
  async (api) => {
    api.put(
      '/account/password',
      {
        schema: {
          summary: 'Set or change the password, and end the other sessions',
          body: passwordChangeSchema,
          response: NO_CONTENT,
        },
      },
      async (request, reply) => {
        await setPassword(services, request, request.body);
        return reply.code(204).send();
      },
    );

    api.delete(
      '/account',
      { schema: { summary: 'Delete the account and all that it holds', response: NO_CONTENT } },
      async ({ userId }, reply) => {
        await deleteUser(services, userId);
        return reply.code(204).send();
      },
    );
  };
