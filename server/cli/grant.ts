import { emailField } from '@/common/api/auth';
import { PRODUCT_NAMES, productSchema } from '@/common/api/entitlements';
import { type CalendarDate, midnightAfter } from '@/common/dates';
import { formatDate } from '@/common/format';
import { findUserByEmail } from '../auth/users';
import { saveEntitlement } from '../entitlements/queries';
import { withDatabase } from './with-database';

const lastMomentOf = (date: CalendarDate): number => midnightAfter(date) - 1;

/** Gives a subscription through the end of `until` in New York, in place of any earlier grant. */
export async function grant(
  typedEmail: string,
  typedProduct: string,
  until: CalendarDate,
): Promise<void> {
  const email = emailField.safeParse(typedEmail).data;
  if (!email) throw new Error(`"${typedEmail}" is not an e-mail address.`);
  const product = productSchema.safeParse(typedProduct.toLowerCase().replace(/[\s_-]/g, '')).data;
  if (!product) {
    throw new Error(
      `"${typedProduct}" is not a product: use ${productSchema.options.join(' or ')}.`,
    );
  }

  const expiresAtMs = lastMomentOf(until);
  await withDatabase(async (db) => {
    const user = await findUserByEmail(db, email);
    if (!user)
      throw new Error(`No account has the address ${email}. They must sign in once first.`);
    await saveEntitlement(db, {
      source: 'grant',
      is_test: 0,
      transaction_id: `${user.id}:${product}`,
      user_id: user.id,
      product,
      status: 'active',
      expires_at: expiresAtMs,
      will_renew: 0,
      next_check_at: null,
      trusted_until: null,
    });
  });

  const name = PRODUCT_NAMES[product];
  console.log(
    expiresAtMs > Date.now()
      ? `Granted ${name} to ${email} through ${formatDate(until)}.`
      : `Ended the grant of ${name} to ${email}: ${formatDate(until)} has passed.`,
  );
}
