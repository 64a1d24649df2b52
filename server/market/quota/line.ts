import { MINUTE_MS } from '@/common/dates';
import { type Candidate, isQuote, type Purpose, Rules, type Stage } from './rules';
import { newWindow, type QuotaWindow, usageOf } from './window';

/** One user's place in the line for one fetch. */
export interface Place {
  purpose: Purpose;
  sinceMs: number;
  /** After this the place is kept for a while, but passed over until its user asks again. */
  presentUntilMs: number;
}

interface Entry {
  stage: Stage;
  cost: number;
  places: Record<string, Place>;
  /** The process that has begun the fetch. No other makes it while this stands. */
  claim: { owner: string; untilMs: number } | null;
}

/** The quota and all who wait for it, as JSON that every process on the database shares. */
export interface Line {
  window: QuotaWindow;
  entries: Record<string, Entry>;
  /** Fetches that have just ended, whose results the other processes should look for. */
  ended: Record<string, { owner: string; atMs: number }>;
}

/** A fetch as the process that wants it describes it. */
export interface Wish {
  key: string;
  stage: Stage;
  cost: number;
  /** It can go no further without a grant. */
  isAsking: boolean;
  users: Record<string, Omit<Place, 'sinceMs'>>;
  /** The last `endedAtMs` that it was told of. */
  knownEndMs: number | undefined;
}

export interface Wait {
  /** 0 if the turn may come at any moment. */
  waitMs: number;
  windowLeftMs: number;
}

export type Verdict =
  { granted: number; untilMs: number; hasStarted: boolean } | { endedAtMs: number } | Wait;

const PLACE_KEPT_MS = 2 * MINUTE_MS;
/** How long the others wait for a process that has died. */
const CLAIM_MS = 10_000;
/** Where the quota is ample, a process that began every chain at once would finish none in time. */
const MAX_STARTED_PER_PROCESS = 16;

export const newLine = (allowed: number, nowMs: number): Line => ({
  window: newWindow(allowed, nowMs),
  entries: {},
  ended: {},
});

/** The fetch has succeeded or failed, so nobody waits for it any more. */
export function endFetch(line: Line, key: string, owner: string, nowMs: number): void {
  const claim = line.entries[key]?.claim;
  if (claim && claim.owner !== owner) return;
  delete line.entries[key];
  line.ended[key] = { owner, atMs: nowMs };
}

/** The process gives up the fetch, and its users keep their places. */
export function releaseFetch(line: Line, key: string, owner: string): void {
  const entry = line.entries[key];
  if (entry?.claim?.owner === owner) entry.claim = null;
}

/** Enters one process's wishes, and answers those that are asking. */
export function advance(
  line: Line,
  owner: string,
  wishes: Wish[],
  nowMs: number,
): Map<string, Verdict> {
  prune(line, nowMs);
  const verdicts = new Map<string, Verdict>();
  const asking = new Set<string>();
  for (const wish of wishes) {
    const ended = line.ended[wish.key];
    const isNews = ended && ended.owner !== owner && ended.atMs !== wish.knownEndMs;
    if (isNews && wish.stage !== 'started') {
      verdicts.set(wish.key, { endedAtMs: ended.atMs });
    } else {
      enter(line, owner, wish, nowMs);
      if (wish.isAsking) asking.add(wish.key);
    }
  }

  const { window } = line;
  const present = presentPlaces(line, nowMs);
  const scanning = present.filter(({ purpose }) => purpose === 'fetch').map(({ user }) => user);
  const rules = new Rules(window, scanning, nowMs);
  let free = window.allowed - window.used;
  let started = wishes.filter(isStartedChain).length;
  // While a fetch ahead is learning its cost, nobody behind it can be told how long to wait.
  let isUncertain = false;
  for (const candidate of inOrder(present, rules)) {
    const { key, stage, cost } = candidate;
    const { claim } = line.entries[key]!;
    const isBarred = rules.isBarred(candidate);
    const granted = isBarred ? 0 : rules.grant(candidate, free);
    const isStarting = stage === 'sized' && !isQuote(candidate);
    const hasRoom = !isStarting || started < MAX_STARTED_PER_PROCESS;
    if (asking.has(key) && granted > 0 && hasRoom && (!claim || claim.owner === owner)) {
      started += Number(isStarting);
      take(line, owner, candidate, granted, nowMs);
      verdicts.set(key, { granted, untilMs: window.resetsAtMs, hasStarted: stage !== 'unsized' });
    } else if (asking.has(key)) {
      const isNear = granted > 0 || cost === 0 || isUncertain;
      const waitMs = isBarred ? rules.msLeft : isNear ? 0 : rules.waitMs(candidate, free);
      verdicts.set(key, { waitMs, windowLeftMs: rules.msLeft });
    }
    isUncertain ||= stage === 'unsized' && (granted > 0 || claim !== null);
    if (!isBarred) free -= cost;
  }
  return verdicts;
}

const isStartedChain = ({ stage, users }: Wish): boolean =>
  stage === 'started' && !Object.values(users).some(isQuote);

function prune({ entries, ended }: Line, nowMs: number): void {
  for (const [key, entry] of Object.entries(entries)) {
    if (entry.claim && entry.claim.untilMs < nowMs) entry.claim = null;
    for (const [user, { presentUntilMs }] of Object.entries(entry.places)) {
      if (presentUntilMs + PLACE_KEPT_MS < nowMs) delete entry.places[user];
    }
    if (!entry.claim && Object.keys(entry.places).length === 0) delete entries[key];
  }
  for (const [key, { atMs }] of Object.entries(ended)) {
    if (atMs + CLAIM_MS < nowMs) delete ended[key];
  }
}

function enter({ entries }: Line, owner: string, wish: Wish, nowMs: number): void {
  const { key, stage, cost } = wish;
  const entry = (entries[key] ??= { stage, cost, places: {}, claim: null });
  const { claim, places } = entry;
  if (!claim || claim.owner === owner) Object.assign(entry, { stage, cost });
  // Renewed only when half gone, so that most looks at the line change nothing.
  if (claim?.owner === owner && claim.untilMs - nowMs < CLAIM_MS / 2) {
    claim.untilMs = nowMs + CLAIM_MS;
  }
  for (const [user, { purpose, presentUntilMs }] of Object.entries(wish.users)) {
    const place = (places[user] ??= { purpose, presentUntilMs, sinceMs: nowMs });
    place.presentUntilMs = Math.max(place.presentUntilMs, presentUntilMs);
  }
}

type Standing = Candidate & { key: string; sinceMs: number };

function presentPlaces({ entries }: Line, nowMs: number): Standing[] {
  return Object.entries(entries).flatMap(([key, { stage, cost, places }]) =>
    Object.entries(places)
      .filter(([, place]) => place.presentUntilMs > nowMs)
      .map(([user, { purpose, sinceMs }]) => ({ key, stage, cost, user, purpose, sinceMs })),
  );
}

/** Users take turns, one fetch each. A fetch that several want stands at the best of their places. */
function inOrder(places: Standing[], rules: Rules): Standing[] {
  const rounds = new Map<string, number>();
  const ranked = places
    .sort((a, b) => a.sinceMs - b.sinceMs)
    .map((place) => {
      const rank = rules.rank(place);
      const queue = `${rank} ${place.user}`;
      const round = rounds.get(queue) ?? Number(rules.hasHadChain(place.user));
      rounds.set(queue, round + 1);
      return { place, rank, round };
    })
    .sort((a, b) => a.rank - b.rank || a.round - b.round);
  const seen = new Set<string>();
  return ranked.map(({ place }) => place).filter(({ key }) => !seen.has(key) && seen.add(key));
}

function take(line: Line, owner: string, turn: Standing, granted: number, nowMs: number): void {
  const entry = line.entries[turn.key]!;
  line.window.used += granted;
  entry.cost = Math.max(0, entry.cost - granted);
  entry.claim = { owner, untilMs: nowMs + CLAIM_MS };
  if (turn.stage !== 'sized') return;
  entry.stage = 'started';
  usageOf(line.window, turn.user)[isQuote(turn) ? 'quoteRequests' : 'chains'] += 1;
  if (isQuote(turn)) return;
  // The user has had their turn, so their other places go to the back.
  for (const { places } of Object.values(line.entries)) {
    const place = places[turn.user];
    if (place) place.sinceMs = nowMs;
  }
}
