import { MINUTE_MS } from '@/common/dates';
import type { QuotaReport } from '../source';

/** What one user has had in this window. */
export interface Usage {
  chains: number;
  quoteRequests: number;
  /** Quote requests in which the vendor knew no symbol. */
  misses: number;
}

/** The vendor's count of requests in its present minute, as far as we can know it. */
export interface QuotaWindow {
  allowed: number;
  /** Includes requests that are granted but not yet sent. */
  used: number;
  resetsAtMs: number;
  /** The vendor's own figures, once a reply has given them. They count other programs too. */
  reported: { used: number; resetsAtMs: number } | null;
  usage: Record<string, Usage>;
}

/** Keeps a clock that runs ahead of the vendor's from asking again at once. */
const SHORTEST_REFUSAL_MS = 500;
/** Reported ends that differ by no more than this are of one window. */
const SAME_WINDOW_MS = 500;

export const newWindow = (allowed: number, nowMs: number): QuotaWindow => ({
  allowed,
  used: 0,
  resetsAtMs: nowMs + MINUTE_MS,
  reported: null,
  usage: {},
});

export const usageOf = (window: QuotaWindow, user: string): Usage =>
  (window.usage[user] ??= { chains: 0, quoteRequests: 0, misses: 0 });

export function renewIfOver(window: QuotaWindow, nowMs: number): void {
  if (nowMs >= window.resetsAtMs) Object.assign(window, newWindow(window.allowed, nowMs));
}

export function learnFrom(window: QuotaWindow, report: QuotaReport, nowMs: number): void {
  const { allowed, available, resetsAtMs } = report;
  if (allowed > 0) window.allowed = allowed;
  const laterByMs = resetsAtMs - (window.reported?.resetsAtMs ?? resetsAtMs);
  if (!(resetsAtMs > nowMs && available >= 0) || laterByMs < -SAME_WINDOW_MS) return;
  // Our clock is behind the vendor's, whose next window has begun.
  if (laterByMs > SAME_WINDOW_MS) Object.assign(window, newWindow(window.allowed, nowMs));
  const used = Math.max(window.reported?.used ?? 0, window.allowed - available);
  window.reported = { used, resetsAtMs };
  window.used = Math.max(window.used, used);
  window.resetsAtMs = Math.min(resetsAtMs, nowMs + MINUTE_MS);
}

/** The vendor has refused a request, until this time if it named one. */
export function exhaust(window: QuotaWindow, untilMs: number | undefined, nowMs: number): void {
  const resetsAtMs = Math.max(untilMs ?? window.resetsAtMs, nowMs + SHORTEST_REFUSAL_MS);
  window.used = window.allowed;
  window.reported = { used: window.allowed, resetsAtMs };
  window.resetsAtMs = Math.min(resetsAtMs, nowMs + MINUTE_MS);
}

/** Takes back requests that were granted in this window and never sent. */
export function refund(window: QuotaWindow, requests: number): void {
  window.used = Math.max(window.used - requests, window.reported?.used ?? 0);
}
