import type { Entitlement } from '@/common/api/entitlements';
import { DAY_MS, MINUTE_MS } from '@/common/dates';
import type { EntitlementRow } from '../db/tables/entitlements';
import type { StoreAnswer } from './store-client';

const RETRY_MS = 5 * MINUTE_MS;
const OUTAGE_TOLERANCE_MS = 3 * DAY_MS;
/** Both stores can revive a subscription by collecting a late payment for this long. */
const REVIVAL_WINDOW_MS = 60 * DAY_MS;

type Schedule = Pick<EntitlementRow, 'next_check_at' | 'trusted_until'>;
type Standing = Schedule & Pick<EntitlementRow, 'status' | 'expires_at' | 'will_renew'>;

const isTrusted = (row: EntitlementRow, nowMs: number): boolean =>
  row.trusted_until !== null && row.trusted_until > nowMs;

export const givesAccess = (row: EntitlementRow, nowMs: number): boolean =>
  (row.status !== 'expired' && row.expires_at > nowMs) || isTrusted(row, nowMs);

export const isDueForCheck = (row: EntitlementRow, nowMs: number): boolean =>
  row.next_check_at !== null && row.next_check_at <= nowMs;

export function toEntitlement(row: EntitlementRow, nowMs: number): Entitlement {
  const hasAccess = givesAccess(row, nowMs);
  const statusWithAccess = isTrusted(row, nowMs) ? 'grace' : row.status;
  return {
    product: row.product,
    status: hasAccess ? statusWithAccess : 'expired',
    expiresAt: new Date(row.trusted_until ?? row.expires_at).toISOString(),
    willRenew: hasAccess && row.will_renew === 1,
    source: row.source,
    isTest: row.is_test === 1,
  };
}

/**
 * Of a user's subscriptions to one product, the one to show. One that renews comes before a longer
 * grant, so that nobody reads "ends" while a store is billing them.
 */
export function mostTelling(rows: EntitlementRow[], nowMs: number): EntitlementRow | undefined {
  const rank = (row: EntitlementRow): number => (givesAccess(row, nowMs) ? 1 + row.will_renew : 0);
  return [...rows].sort((a, b) => rank(b) - rank(a) || b.expires_at - a.expires_at)[0];
}

/** A check never waits past the end of the paid period, when a renewal is expected. */
const checkWithin = (delayMs: number, expiresAtMs: number, nowMs: number): number =>
  expiresAtMs > nowMs ? Math.min(nowMs + delayMs, expiresAtMs) : nowMs + delayMs;

export function endedStanding(expiresAtMs: number, nowMs: number): Standing {
  return {
    status: 'expired',
    expires_at: Math.min(expiresAtMs, nowMs),
    will_renew: 0,
    next_check_at: nowMs - expiresAtMs < REVIVAL_WINDOW_MS ? nowMs + DAY_MS : null,
    trusted_until: null,
  };
}

export function answeredStanding(answer: StoreAnswer, nowMs: number): Standing {
  if (answer.status === 'expired') return endedStanding(answer.expiresAtMs, nowMs);
  // The store may be about to record a renewal, or may be waiting for an acknowledgement.
  const isUnsettled = answer.expiresAtMs <= nowMs || answer.acknowledge !== undefined;
  return {
    status: answer.status,
    expires_at: answer.expiresAtMs,
    will_renew: answer.willRenew ? 1 : 0,
    next_check_at: checkWithin(isUnsettled ? RETRY_MS : DAY_MS, answer.expiresAtMs, nowMs),
    trusted_until: null,
  };
}

/** What holds until the store answers: a renewal that is due is believed for three days. */
export function unansweredSchedule(row: EntitlementRow, nowMs: number): Schedule {
  const awaitsRenewal = row.will_renew === 1 && row.expires_at <= nowMs;
  return {
    next_check_at: checkWithin(RETRY_MS, row.expires_at, nowMs),
    trusted_until: row.trusted_until ?? (awaitsRenewal ? nowMs + OUTAGE_TOLERANCE_MS : null),
  };
}
