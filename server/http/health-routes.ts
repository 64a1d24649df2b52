import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { healthSchema } from '@/common/api/health';
import type { Services } from '../services';

export const healthRoutes =
  ({ db, demo, mailer, market }: Services): FastifyPluginAsyncZod =>
  async (api) => {
    api.get(
      '/health',
      {
        config: { public: true },
        schema: { summary: 'Whether the database answers', response: { 200: healthSchema } },
      },
      async () => {
        await db.selectFrom('database_mode').select('mode').execute();
        return {
          status: 'ok' as const,
          demo,
          codesInTerminal: mailer.printsCodes,
          priceSource: market.source,
        };
      },
    );
  };
