import { MINUTE_MS } from '@/common/dates';

/** Production's documented limit, assumed until a reply's headers give the real one. */
const ASSUMED_PER_MINUTE = 120;
/** Even the sandbox's 60 then leaves one user room for the longest chain, and the rest a third. */
const LARGEST_SHARE = 2 / 3;
/** Keeps a clock that runs ahead of Tradier's from retrying at once. */
const SHORTEST_THROTTLE_MS = 500;

const numberIn = (headers: Headers, name: string): number => parseInt(headers.get(name) ?? '', 10);

/** Tradier's count of requests this minute, as far as we can know it. It runs on the real clock. */
export class Quota {
  private allowed = ASSUMED_PER_MINUTE;
  private used = 0;
  private resetsAtMs = 0;
  private readonly usedBy = new Map<string, number>();

  hasSpentShare(userId: string): boolean {
    this.renew();
    return (this.usedBy.get(userId) ?? 0) >= this.allowed * LARGEST_SHARE;
  }

  /** How long a request must wait for the next minute's allowance; 0 if it may go now. */
  waitMs(): number {
    this.renew();
    return this.used < this.allowed ? 0 : Math.max(1, this.resetsAtMs - Date.now());
  }

  spend(userId: string | undefined): void {
    this.used += 1;
    if (userId) this.usedBy.set(userId, (this.usedBy.get(userId) ?? 0) + 1);
  }

  /** The headers also count what other programs spend with the same token. */
  learnFrom(headers: Headers): void {
    this.renew();
    const allowed = numberIn(headers, 'x-ratelimit-allowed');
    const available = numberIn(headers, 'x-ratelimit-available');
    const expiryMs = numberIn(headers, 'x-ratelimit-expiry');
    if (allowed > 0) this.allowed = allowed;
    if (!(expiryMs > Date.now() && available >= 0)) return;
    this.used = Math.max(this.used, this.allowed - available);
    this.resetAt(expiryMs);
  }

  /** Tradier has refused a request, until this time if it said one. */
  throttle(untilMs: number | undefined): void {
    this.used = Infinity;
    this.resetAt(Math.max(untilMs ?? this.resetsAtMs, Date.now() + SHORTEST_THROTTLE_MS));
  }

  private resetAt(instantMs: number): void {
    this.resetsAtMs = Math.min(instantMs, Date.now() + MINUTE_MS);
  }

  private renew(): void {
    if (Date.now() < this.resetsAtMs) return;
    this.used = 0;
    this.usedBy.clear();
    this.resetAt(Infinity);
  }
}
