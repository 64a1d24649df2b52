import { type Product, PRODUCT_NAMES } from '@/common/api/entitlements';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { currentEntitlements } from './current-entitlements';
import { givesAccess } from './rules';

/** Throws a 403 unless the user's subscription to the product is active or in grace. */
export async function requireEntitlement(
  services: Services,
  userId: string,
  product: Product,
): Promise<void> {
  const rows = await currentEntitlements(services, userId, [product]);
  if (rows.some((row) => givesAccess(row, services.now()))) return;
  throw new ApiError(
    'subscription_required',
    `This needs the ${PRODUCT_NAMES[product]} subscription.`,
    { product },
  );
}
