import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  acceptedStoresSchema,
  type Product,
  PRODUCT_NAMES,
  type Purchase,
  type Store,
} from '@/common/api/entitlements';
import { useApi } from '@/src/context/api-context';
import { useBilling } from '@/src/context/BillingProvider';
import { useEntitlementStore } from '@/src/context/entitlement-store';
import type { Verdict } from '@/src/context/purchase-sender';
import { messageOf } from '@/src/utils/api-problem';
import type { Plan } from '@/src/utils/billing';
import { reportError } from '@/src/utils/crash-reports';
import { queryKeys } from '@/src/utils/query-keys';
import { requireOnline } from '@/src/utils/require-online';
import { showToast } from '@/src/utils/toast';

interface Offer {
  store: Store;
  /** Empty where the server accepts no purchase from the app's store. */
  plans: Plan[];
}

export function usePlans(): UseQueryResult<Offer> {
  const api = useApi();
  const { billing } = useBilling();
  return useQuery({
    queryKey: [...queryKeys.entitlements, 'plans'],
    queryFn: async () => {
      const { store } = billing;
      const accepted = await api.request('GET', '/entitlements/stores', {
        schema: acceptedStoresSchema,
      });
      return { store, plans: accepted.includes(store) ? await billing.getProducts() : [] };
    },
  });
}

type Task = Product | 'restore';

interface Purchases {
  subscribe: (product: Product) => Promise<void>;
  restore: () => Promise<void>;
  busyWith: Task | null;
}

function sayBought(verdict: Verdict | null): void {
  if (!verdict) return showToast('The purchase was cancelled. Nothing has changed.', 'info');
  const name = PRODUCT_NAMES[verdict.purchase.product];
  if ('error' in verdict) return showToast(messageOf(verdict.error));
  if (verdict.kind === 'ended') return showToast(`The store says that ${name} is not active.`);
  showToast(`You are subscribed to ${name}.`, 'success');
}

function sayRestored(verdicts: Verdict[]): void {
  const failures = verdicts.filter((verdict) => 'error' in verdict);
  const unanswered = failures.find(({ kind }) => kind === 'unanswered');
  if (unanswered) return showToast(messageOf(unanswered.error));

  const restored = verdicts.filter(({ kind }) => kind === 'unlocked');
  const names = [...new Set(restored.map(({ purchase }) => PRODUCT_NAMES[purchase.product]))];
  if (names.length > 0) return showToast(`${names.join(' and ')} restored.`, 'success');
  if (failures[0]) return showToast(messageOf(failures[0].error));

  const held = useEntitlementStore.getState().entitlements ?? [];
  if (held.some(({ status }) => status !== 'expired')) {
    return showToast('There is nothing more to restore.', 'success');
  }
  showToast('There are no purchases to restore.', 'info');
}

async function runAlone(task: Task, storeFailure: string, run: () => Promise<void>): Promise<void> {
  if (useEntitlementStore.getState().busyWith || !requireOnline()) return;
  useEntitlementStore.setState({ busyWith: task });
  try {
    await run();
  } catch (error) {
    reportError(error);
    showToast(storeFailure);
  } finally {
    useEntitlementStore.setState({ busyWith: null });
  }
}

/** Buys and restores subscriptions, and says in a toast how it went. */
export function usePurchases(): Purchases {
  const { billing, sender, userId } = useBilling();
  const sendWithUnsent = (purchases: Purchase[], product?: Product): Promise<Verdict[]> => {
    const all = [...useEntitlementStore.getState().unsent, ...purchases];
    const distinct = new Map(all.map((purchase) => [purchase.transactionId, purchase]));
    const wanted = [...distinct.values()].filter((one) => !product || one.product === product);
    return Promise.all(wanted.map(sender.send));
  };

  async function buy(product: Product): Promise<Verdict | null> {
    // What has been paid for is claimed, not bought a second time.
    const earlier = await sendWithUnsent(await billing.currentEntitlements(), product);
    const claimed = earlier.find(({ kind }) => kind === 'unlocked' || kind === 'unanswered');
    if (claimed) return claimed;
    const purchase = await billing.purchase(product, userId);
    return purchase && sender.sendNew(purchase);
  }

  return {
    subscribe: (product) =>
      runAlone(product, 'The purchase did not go through. Nothing has changed.', async () =>
        sayBought(await buy(product)),
      ),
    restore: () =>
      runAlone('restore', 'The store could not list your purchases. Try again.', async () =>
        sayRestored(await sendWithUnsent(await billing.restore())),
      ),
    busyWith: useEntitlementStore(({ busyWith }) => busyWith),
  };
}
