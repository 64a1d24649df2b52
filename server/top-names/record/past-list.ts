import type { PastList, Standing } from '@/common/api/top-names-record';
import { newYorkDate } from '@/common/dates';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { liveListsUpTo } from '../list-store';
import { presentList } from '../posted-list';
import { countsBy, type Entry, type Ledger, listResultOf } from './figures';
import { namesOf } from './queries';
import { sampleNames } from './sample-record';

function standingOf({ place, startDate }: Entry, { lastClosed }: Ledger): Standing {
  if (place === 'later_version') return place;
  if (startDate > lastClosed) return 'waiting';
  return place === 'counted' ? place : 'superseded';
}

/** Any list that is on show or counts in the record. One that is still hidden is not found. */
export async function pastList(
  { db, now }: Services,
  ledger: Ledger,
  id: string,
): Promise<PastList> {
  const entry = ledger.entries.find(({ version }) => version.id === id);
  const today = newYorkDate(now());
  if (entry && entry.version.listDate <= today) {
    const { listDate } = entry.version;
    const [live, previous] = await liveListsUpTo(db, listDate, 2);
    const list = live?.id === id ? presentList(live, previous, today) : null;
    const standing = standingOf(entry, ledger);
    if (countsBy(ledger.lastClosed)(entry)) {
      const names = ledger.isSample ? sampleNames(listDate) : await namesOf(db, id);
      return { standing, list, result: listResultOf(ledger, entry, names) };
    }
    if (list) return { standing, list, result: null };
  }
  throw new ApiError('not_found', 'This list was not found.');
}
