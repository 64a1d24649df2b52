import { MINUTE_MS } from '@/common/dates';
import type { QuotaWindow, Usage } from './window';

// Who goes first when the quota is short, and how much each must leave for others.

export type Purpose = 'lookup' | 'refresh' | 'fetch' | 'background';

/** `unsized` has yet to learn its cost, `sized` waits to start, and `started` has had prices. */
export type Stage = 'unsized' | 'sized' | 'started';

/**
 * In a window's last moments, what is left would be lost, so a chain may start on it and finish in
 * the next. In its first moments, room for one chain is kept for a user who has had none, who
 * could otherwise wait for over a minute.
 */
export const WINDOW_EDGE_MS = 3_000;

/** The parts of the quota that chains leave for quotes. */
const RESERVE = { alone: 0.05, withOthers: 0.1 };
const LEFT_BY_BACKGROUND = 1 / 2;
/** Past these parts of the quota, a user who has had more than a few gives way. */
const MOST_FOR_QUOTES = 1 / 3;
const MOST_FOR_MISSES = 1 / 4;
const A_FEW = 3;

export interface Candidate {
  user: string;
  purpose: Purpose;
  stage: Stage;
  /** Requests that it has yet to be granted. */
  cost: number;
}

/** The rules as they apply to one window at one moment. */
export class Rules {
  private readonly reserve: number;
  private readonly total = { quoteRequests: 0, misses: 0 };
  readonly msLeft: number;

  constructor(
    private readonly window: QuotaWindow,
    waitingUsers: string[],
    nowMs: number,
  ) {
    const scanning = new Set(waitingUsers);
    for (const [user, { chains, quoteRequests, misses }] of Object.entries(window.usage)) {
      if (chains > 0) scanning.add(user);
      this.total.quoteRequests += quoteRequests;
      this.total.misses += misses;
    }
    this.reserve = this.part(scanning.size > 1 ? RESERVE.withOthers : RESERVE.alone);
    this.msLeft = window.resetsAtMs - nowMs;
  }

  /** Lower goes first: quotes, what has started, other fetches, and then jobs. */
  rank(candidate: Candidate): number {
    if (this.isUrgent(candidate)) return 0;
    if (candidate.stage === 'started') return 1;
    return candidate.purpose === 'background' ? 3 : 2;
  }

  hasHadChain(user: string): boolean {
    return this.count(user, 'chains') > 0;
  }

  /** A user who keeps looking up unknown symbols waits for the next window, and holds up nobody. */
  isBarred(candidate: Candidate): boolean {
    return isQuote(candidate) && this.hasHadEnough(candidate.user, 'misses', MOST_FOR_MISSES);
  }

  /** How many requests it may make now, when those ahead of it leave `free`. */
  grant(candidate: Candidate, free: number): number {
    const { stage, cost } = candidate;
    const isClosing = this.msLeft <= WINDOW_EDGE_MS;
    const usable = Math.max(0, free - (isClosing ? 0 : this.mustLeave(candidate)));
    if (stage === 'unsized') return Math.min(1, usable);
    if (stage === 'started' || isClosing) return Math.min(cost, usable);
    return cost <= usable && !this.isMakingRoom(candidate, free) ? cost : 0;
  }

  /** How long one that was granted nothing can expect to wait, if those ahead of it stay. */
  waitMs(candidate: Candidate, free: number): number {
    const shortBy = candidate.cost + this.mustLeave(candidate) - free;
    if (shortBy <= 0) return Math.max(0, this.msLeft - (MINUTE_MS - WINDOW_EDGE_MS));
    return this.msLeft + (Math.ceil(shortBy / this.window.allowed) - 1) * MINUTE_MS;
  }

  private mustLeave(candidate: Candidate): number {
    const { user, purpose, stage } = candidate;
    const isUrgent = this.isUrgent(candidate);
    if (isUrgent && purpose === 'lookup') return Math.min(this.count(user, 'quoteRequests'), A_FEW);
    if (isUrgent || stage === 'started') return Math.ceil(this.reserve / 2);
    return purpose === 'background' ? this.part(LEFT_BY_BACKGROUND) : this.reserve;
  }

  private isMakingRoom({ user, purpose, cost }: Candidate, free: number): boolean {
    const isOpening = this.msLeft > MINUTE_MS - WINDOW_EDGE_MS;
    const leavesRoom = free - this.part(RESERVE.withOthers) > 2 * cost;
    return isOpening && purpose === 'fetch' && this.hasHadChain(user) && !leavesRoom;
  }

  private isUrgent(candidate: Candidate): boolean {
    return (
      isQuote(candidate) && !this.hasHadEnough(candidate.user, 'quoteRequests', MOST_FOR_QUOTES)
    );
  }

  private hasHadEnough(user: string, of: keyof Rules['total'], most: number): boolean {
    return this.total[of] >= this.part(most) && this.count(user, of) >= A_FEW;
  }

  private count(user: string, of: keyof Usage): number {
    return this.window.usage[user]?.[of] ?? 0;
  }

  private part(fraction: number): number {
    return Math.ceil(this.window.allowed * fraction);
  }
}

export const isQuote = ({ purpose }: { purpose: Purpose }): boolean =>
  purpose === 'lookup' || purpose === 'refresh';
