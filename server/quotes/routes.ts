import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { quoteParams, quoteSchema } from '@/common/api/quotes';
import type { Services } from '../services';
import { requireQuote } from './latest-quotes';

export const quoteRoutes =
  (services: Services): FastifyPluginAsyncZod =>
  async (api) => {
    api.get(
      '/quotes/:symbol',
      {
        schema: {
          summary: 'Check a symbol and get its price',
          params: quoteParams,
          response: { 200: quoteSchema },
        },
      },
      ({ userId, params }) => requireQuote(services, userId, params.symbol),
    );
  };
