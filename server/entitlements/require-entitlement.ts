import { type Product, PRODUCT_NAMES } from '@/common/api/entitlements';
import { isUnlocked } from '@/common/subscription-access';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { currentEntitlements } from './current-entitlements';

/** Throws a 403 unless the user's subscription to the product is active or in grace. */
export async function requireEntitlement(
  services: Services,
  userId: string,
  product: Product,
): Promise<void> {
  if (isUnlocked(await currentEntitlements(services, userId, [product]), product)) return;
  throw new ApiError(
    'subscription_required',
    `This needs the ${PRODUCT_NAMES[product]} subscription.`,
    { product },
  );
}
