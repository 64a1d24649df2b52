// From measures to the figures that readers see.
import type { PriceSource } from '@/common/api/quotes';
import {
  type ListResult,
  type NameReturn,
  type RecordList,
  type RecordMark,
  type TrackRecord,
} from '@/common/api/top-names-record';
import type { CalendarDate } from '@/common/dates';
import { TOP_NAMES_COUNT } from '@/common/limits';
import { toBasisPoints, toDollars, toPercent } from '@/common/money';
import { type Measure, outdated } from './measure';
import { finalDateOf, type Placing, type Version } from './placing';

export interface Result {
  endDate: CalendarDate;
  /** By symbol. One that no fetch has priced is left out. */
  names: Partial<Record<string, Measure>>;
  spy: Measure | undefined;
  isFrozen: boolean;
}

export interface MeasuredVersion extends Version {
  result: Result | undefined;
}

export type Entry = Placing<MeasuredVersion>;
export type ListedName = Pick<NameReturn, 'rank' | 'symbol' | 'name'>;

export const countsBy =
  (lastClosed: CalendarDate) =>
  (entry: Placing): boolean =>
    entry.place === 'counted' && entry.startDate <= lastClosed;

/** The stored result as it bears on `endDate`. */
export function resultThrough(endDate: CalendarDate, stored: Result | undefined): Result {
  if (stored && stored.endDate >= endDate) return stored;
  const names = Object.entries(stored?.names ?? {}).map(([symbol, it]) => [symbol, outdated(it!)]);
  const spy = stored?.spy && outdated(stored.spy);
  return { endDate, names: Object.fromEntries(names), spy, isFrozen: false };
}

const returnOf = (measure: Measure | undefined): number | null =>
  !measure || measure.state === 'missing'
    ? null
    : 100 * (measure.lastClose / measure.startClose - 1);

const rounded = (percent: number | null): number | null =>
  percent === null ? null : toPercent(toBasisPoints(percent));

const meanOf = (values: number[]): number | null =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;

const measuresOf = (result: Result | undefined): Measure[] =>
  Object.values(result?.names ?? {}) as Measure[];

/** A running list stands at the close that it was last brought up to. A complete one cannot. */
function resultOf(
  { startDate, version }: Entry,
  lastClosed: CalendarDate,
): { complete: boolean; result: Result } {
  const finalDate = finalDateOf(startDate);
  const complete = finalDate <= lastClosed;
  const endDate = complete ? finalDate : (version.result?.endDate ?? lastClosed);
  return { complete, result: resultThrough(endDate, version.result) };
}

function toRecordList(entry: Entry, lastClosed: CalendarDate): RecordList {
  const { id, listDate, status } = entry.version;
  const { complete, result } = resultOf(entry, lastClosed);
  const measures = measuresOf(result);
  const returns = measures.map(returnOf).filter((value) => value !== null);
  const spyReturn = returnOf(result.spy);
  const isPriced = returns.length === TOP_NAMES_COUNT && spyReturn !== null;

  const marks: RecordMark[] = status === 'live' ? [] : [status];
  if (measures.some(({ state }) => state === 'stopped')) marks.push('stopped');
  if (measures.some(({ jump }) => jump)) marks.push('doubtful');
  return {
    id,
    listDate,
    startDate: entry.startDate,
    endDate: result.endDate,
    complete,
    returnPct: isPriced ? rounded(meanOf(returns)) : null,
    spyReturnPct: rounded(spyReturn),
    marks,
  };
}

const LEAST_RELIABLE_FIRST: PriceSource[] = ['sample', 'saved', 'market'];

function sourceOf(entries: Entry[], otherwise: PriceSource): PriceSource {
  const used = new Set(
    entries.flatMap(({ version }) => measuresOf(version.result).map(({ source }) => source)),
  );
  return LEAST_RELIABLE_FIRST.find((source) => used.has(source)) ?? otherwise;
}

/** Every version with its place, and what is needed to read them. */
export interface Ledger {
  entries: Entry[];
  lastClosed: CalendarDate;
  isSample: boolean;
  serverSource: PriceSource;
}

export function recordOf({ entries, lastClosed, isSample, serverSource }: Ledger): TrackRecord {
  const counted = entries.filter(countsBy(lastClosed));
  const lists = counted.map((entry) => toRecordList(entry, lastClosed)).reverse();
  const complete = lists.filter((list) => list.complete);
  const priced = complete.filter((list) => list.returnPct !== null);
  const started = entries.filter(({ startDate }) => startDate <= lastClosed);
  return {
    isSample,
    source: sourceOf(counted, serverSource),
    summary: {
      lists: priced.length,
      meanReturnPct: rounded(meanOf(priced.map((list) => list.returnPct!))),
      meanSpyReturnPct: rounded(meanOf(priced.map((list) => list.spyReturnPct!))),
      beatSpy: priced.filter((list) => list.returnPct! > list.spyReturnPct!).length,
      running: lists.length - complete.length,
      unpriced: complete.length - priced.length,
      doubtful: priced.filter(({ marks }) => marks.includes('doubtful')).length,
      withdrawn: lists.filter(({ marks }) => marks.includes('withdrawn')).length,
      withdrawnBeforeStart: entries.filter(
        ({ place, version }) => place === 'ended_early' && version.status === 'withdrawn',
      ).length,
      superseded: started.filter(({ place }) => place === 'superseded').length,
    },
    lists,
  };
}

function nameReturnOf({ rank, symbol, name }: ListedName, result: Result): NameReturn {
  const measure = result.names[symbol];
  const known = measure?.state === 'missing' ? undefined : measure;
  return {
    rank,
    symbol,
    name,
    returnPct: rounded(returnOf(known)),
    startClose: known ? toDollars(known.startClose) : null,
    endClose: known ? toDollars(known.lastClose) : null,
    stoppedOn: known?.state === 'stopped' ? known.lastDate : null,
    isDoubtful: Boolean(measure?.jump),
  };
}

export function listResultOf(ledger: Ledger, entry: Entry, names: ListedName[]): ListResult {
  const { result } = resultOf(entry, ledger.lastClosed);
  return {
    ...toRecordList(entry, ledger.lastClosed),
    isSample: ledger.isSample,
    source: sourceOf([entry], ledger.serverSource),
    items: names.map((name) => nameReturnOf(name, result)),
  };
}
