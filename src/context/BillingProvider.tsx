import { onlineManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
} from 'react';
import type { Billing } from '@/src/utils/billing';
import { reportError } from '@/src/utils/crash-reports';
import { ApiContext, useApi } from './api-context';
import { resetEntitlementStore } from './entitlement-store';
import { lockingOnRefusal, useEntitlementSync } from './entitlement-sync';
import { createPurchaseSender, type PurchaseSender } from './purchase-sender';
import { useSession } from './session-store';

interface UserBilling {
  billing: Billing;
  sender: PurchaseSender;
  userId: string;
}

const BillingContext = createContext<UserBilling | null>(null);

export function useBilling(): UserBilling {
  const value = use(BillingContext);
  if (!value) throw new Error('useBilling needs a BillingProvider above it.');
  return value;
}

interface Props {
  billing: Billing;
  children: ReactNode;
}

/** One sign-in's subscriptions. It goes inside that sign-in's QueryProvider. */
export function BillingProvider({ billing, children }: Props): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const userId = useSession(({ session }) => session?.user.id ?? '');

  const lockingApi = useMemo(() => lockingOnRefusal(api, queryClient), [api, queryClient]);
  const value = useMemo(
    () => ({ billing, userId, sender: createPurchaseSender(api, queryClient, userId) }),
    [api, billing, queryClient, userId],
  );

  useEntitlementSync(api);
  useLayoutEffect(() => resetEntitlementStore, []);
  useEffect(() => {
    const sendUnsent = (): void => void value.sender.sendUnsent().catch(reportError);
    sendUnsent();
    return onlineManager.subscribe((isOnline) => isOnline && sendUnsent());
  }, [value]);

  return (
    <BillingContext value={value}>
      <ApiContext value={lockingApi}>{children}</ApiContext>
    </BillingContext>
  );
}
