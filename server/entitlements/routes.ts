import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  acceptedStoresSchema,
  type Entitlement,
  entitlementsSchema,
  productSchema,
  purchaseSchema,
  storeSchema,
} from '@/common/api/entitlements';
import type { EntitlementRow } from '../db/tables/entitlements';
import type { Services } from '../services';
import { currentEntitlements } from './current-entitlements';
import { findEntitlements } from './queries';
import { mostTelling, toEntitlement } from './rules';
import { verifyPurchase } from './verify-purchase';

const PRODUCTS = productSchema.options;

function onePerProduct(rows: EntitlementRow[], nowMs: number): Entitlement[] {
  return PRODUCTS.flatMap((product) => {
    const ofProduct = rows.filter((row) => row.product === product);
    const shown = mostTelling(ofProduct, nowMs);
    return shown ? [toEntitlement(shown, nowMs)] : [];
  });
}

export function entitlementRoutes(services: Services): FastifyPluginAsyncZod {
  const { db, now, stores } = services;
  return async (app) => {
    app.get(
      '/entitlements',
      { schema: { summary: "The user's subscriptions", response: { 200: entitlementsSchema } } },
      async ({ userId }) =>
        onePerProduct(await currentEntitlements(services, userId, PRODUCTS), now()),
    );

    app.get(
      '/entitlements/stores',
      {
        schema: {
          summary: 'The stores whose purchases this server accepts',
          response: { 200: acceptedStoresSchema },
        },
      },
      async () => storeSchema.options.filter((store) => stores[store]),
    );

    app.post(
      '/entitlements/verify',
      {
        schema: {
          summary: 'Check a purchase with its store and record it',
          body: purchaseSchema,
          response: { 200: entitlementsSchema },
        },
      },
      async ({ userId, body }) => {
        await verifyPurchase(services, userId, body);
        return onePerProduct(await findEntitlements(db, userId, PRODUCTS), now());
      },
    );
  };
}
