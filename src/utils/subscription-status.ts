import type { Entitlement } from '@/common/api/entitlements';
import { newYorkDate } from '@/common/dates';
import { formatDate } from '@/common/format';

interface StatusWords {
  status: string;
  /** The date on which it renews or ends. */
  detail?: string;
}

export function describeEntitlement(entitlement: Entitlement | undefined): StatusWords {
  if (!entitlement) return { status: 'Not subscribed' };
  const date = formatDate(newYorkDate(Date.parse(entitlement.expiresAt)));
  switch (entitlement.status) {
    case 'active':
      return { status: 'Active', detail: `${entitlement.willRenew ? 'Renews' : 'Ends'} ${date}` };
    case 'grace':
      return {
        status: 'Renewal due',
        detail: `Works until ${date} while the store tries to renew`,
      };
    case 'expired':
      return { status: 'Expired', detail: `Ended ${date}` };
  }
}
