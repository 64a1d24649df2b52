import type { ScanTerms } from './scans';

type ScanChoices = Pick<ScanTerms, 'kind'> &
  Partial<Pick<ScanTerms, 'capPct' | 'months' | 'expiry' | 'coverAll' | 'split'>>;

/** Why these choices cannot go together, or null if they can. */
export function conflictIn({
  kind,
  capPct,
  months,
  expiry,
  coverAll,
  split,
}: ScanChoices): string | null {
  if (kind === 'collar' && (coverAll || split)) {
    return 'A collar cannot cover all shares or split strikes: every call sold needs 100 shares behind it.';
  }
  if (coverAll && split) return 'Choose either to cover all shares or to split strikes, not both.';
  if (kind === 'put' && typeof capPct === 'number') return 'A cap applies to collars only.';
  if (months && expiry) return 'Choose either a number of months or an end date, not both.';
  return null;
}
