import type { Entitlement } from '@/common/api/entitlements';
import { useBilling } from '@/src/context/BillingProvider';
import { useEntitlementStore } from '@/src/context/entitlement-store';
import { openLink } from '@/src/utils/open-link';
import { showToast } from '@/src/utils/toast';

const SETTINGS_PAGES: Partial<Record<Entitlement['source'], string>> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the settings of the store that bills the user, which need not be this device's. */
export function useManageSubscriptions(): () => void {
  const { billing } = useBilling();
  return () => {
    const entitlements = useEntitlementStore.getState().entitlements ?? [];
    const running = entitlements.filter(({ status }) => status !== 'expired');
    const page = [...running, { source: billing.store }, ...entitlements]
      .map(({ source }) => SETTINGS_PAGES[source])
      .find((url) => url !== undefined);
    if (page) openLink(page);
    else showToast('No store is billing you, so there is nothing to manage.', 'info');
  };
}
