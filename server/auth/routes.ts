import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '@/common/api/auth';
import { NO_CONTENT } from '../http/openapi';
import type { Services } from '../services';
import { endSession } from './sessions';
import { sendCode, signInByCode, signInByPassword } from './sign-in';

export const authRoutes =
  (services: Services): FastifyPluginAsyncZod =>
  async (api) => {
    api.post(
      '/auth/code',
      {
        config: { public: true },
        schema: { summary: 'Send a one-time code', body: codeRequestSchema, response: NO_CONTENT },
      },
      async ({ body: { email }, ip }, reply) => {
        await sendCode(services, { email, ip });
        return reply.code(204).send();
      },
    );

    api.post(
      '/auth/verify',
      {
        config: { public: true },
        schema: {
          summary: 'Sign in with a code or a password',
          body: verifyRequestSchema,
          response: { 200: sessionSchema },
        },
      },
      ({ body: { email, code, attemptId, password = '' }, ip }) =>
        code
          ? signInByCode(services, { email, ip }, { code, attemptId })
          : signInByPassword(services, { email, ip }, password),
    );

    api.post(
      '/auth/sign-out',
      { schema: { summary: 'End this session', response: NO_CONTENT } },
      async ({ tokenHash }, reply) => {
        await endSession(services.db, tokenHash);
        return reply.code(204).send();
      },
    );
  };
