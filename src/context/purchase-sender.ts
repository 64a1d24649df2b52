import type { QueryClient } from '@tanstack/react-query';
import { type Entitlement, entitlementsSchema, type Purchase } from '@/common/api/entitlements';
import type { ApiClient } from '@/src/utils/api-client';
import { ApiProblem, isRefusal } from '@/src/utils/api-problem';
import { reportError } from '@/src/utils/crash-reports';
import { queryKeys } from '@/src/utils/query-keys';
import { forgetUnsent, keepUnsent, readUnsent } from '@/src/utils/unsent-purchases';
import { isUnlocked, useEntitlementStore } from './entitlement-store';
import { useSession } from './session-store';

/** `rejected` is final. An `unanswered` purchase may be good, and is worth sending again. */
export type Verdict =
  | { kind: 'unlocked' | 'ended'; purchase: Purchase }
  | { kind: 'rejected' | 'unanswered'; purchase: Purchase; error: unknown };

export interface PurchaseSender {
  send(purchase: Purchase): Promise<Verdict>;
  /** Keeps the purchase on the device until the server has answered about it. */
  sendNew(purchase: Purchase): Promise<Verdict>;
  sendUnsent(): Promise<void>;
}

const isFinal = (error: unknown): boolean =>
  isRefusal(error, 'purchase_not_valid') || isRefusal(error, 'purchase_owned_by_another_account');

/** Takes one user's purchases to the server. */
export function createPurchaseSender(
  api: ApiClient,
  queryClient: QueryClient,
  userId: string,
): PurchaseSender {
  const isSignedIn = (): boolean => useSession.getState().session?.user.id === userId;

  async function verify(purchase: Purchase): Promise<Verdict> {
    try {
      // A store's dialog can outlast the sign-in, and the client sends whoever's token is current.
      if (!isSignedIn()) throw new ApiProblem('refused', 'Sign in again.', 'unauthorized');
      const entitlements = await api.request('POST', '/entitlements/verify', {
        body: purchase,
        schema: entitlementsSchema,
      });
      // Replies about two purchases can cross, so each speaks for its own product alone.
      queryClient.setQueryData<Entitlement[]>(queryKeys.entitlements, (held = entitlements) => [
        ...held.filter(({ product }) => product !== purchase.product),
        ...entitlements.filter(({ product }) => product === purchase.product),
      ]);
      // Also replaces a read that was under way, whose reply would undo the purchase.
      void queryClient.invalidateQueries({ queryKey: queryKeys.entitlements, exact: true });
      return { kind: isUnlocked(entitlements, purchase.product) ? 'unlocked' : 'ended', purchase };
    } catch (error) {
      return { kind: isFinal(error) ? 'rejected' : 'unanswered', purchase, error };
    }
  }

  async function refreshUnsent(): Promise<Purchase[]> {
    const unsent = await readUnsent(userId);
    if (isSignedIn()) useEntitlementStore.setState({ unsent });
    return unsent;
  }

  async function send(purchase: Purchase): Promise<Verdict> {
    const verdict = await verify(purchase);
    if (verdict.kind !== 'unanswered') await forgetUnsent(userId, purchase).catch(reportError);
    await refreshUnsent().catch(reportError);
    return verdict;
  }

  return {
    send,
    async sendNew(purchase) {
      await keepUnsent(userId, purchase).catch(reportError);
      return send(purchase);
    },
    async sendUnsent() {
      await Promise.all((await refreshUnsent()).map(send));
    },
  };
}
