import { getSignedInUser } from '../auth/users';
import type { Services } from '../services';

/** Anybody can buy in a store's sandbox for nothing, so production takes that only from a list. */
export const mayMakeTestPurchases = async (
  { db, demo, stores }: Services,
  userId: string,
): Promise<boolean> =>
  demo || stores.testPurchaseEmails.includes((await getSignedInUser(db, userId)).email);
