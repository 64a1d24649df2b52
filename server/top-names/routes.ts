import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { RECENT_LISTS_DAYS, topNamesListSchema, topNamesListsSchema } from '@/common/api/top-names';
import { requireEntitlement } from '../entitlements/require-entitlement';
import type { Services } from '../services';
import { latestList, recentLists } from './subscriber-lists';

export const topNameRoutes =
  (services: Services): FastifyPluginAsyncZod =>
  async (api) => {
    api.addHook('preHandler', ({ userId }) => requireEntitlement(services, userId, 'topnames'));

    api.get(
      '/top-names/today',
      {
        schema: {
          summary: "Today's Top Names list, or else the latest, with current quotes",
          response: { 200: topNamesListSchema },
        },
      },
      ({ userId }) => latestList(services, userId),
    );

    api.get(
      '/top-names',
      {
        schema: {
          summary: `The Top Names lists of the last ${RECENT_LISTS_DAYS} days, newest first`,
          response: { 200: topNamesListsSchema },
        },
      },
      () => recentLists(services),
    );
  };
