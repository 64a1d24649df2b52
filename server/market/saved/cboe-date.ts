import { DateTime } from 'luxon';
import { refuse } from '../chain-values';

// The page writes its date with the browser's language and clock. Only spellings with a month's
// name and a certain zone are read: 01/02/2024 or "IST" could each mean two things.

/** As an English browser abbreviates them. Other zones come as "GMT+1" or "UTC−5". */
// prettier-ignore
const ZONES: Record<string, string> = {
  ET: 'America/New_York',
  EST: 'UTC-5', EDT: 'UTC-4', CST: 'UTC-6', CDT: 'UTC-5', MST: 'UTC-7', MDT: 'UTC-6',
  PST: 'UTC-8', PDT: 'UTC-7', AKST: 'UTC-9', AKDT: 'UTC-8', HST: 'UTC-10',
  BST: 'UTC+1', CET: 'UTC+1', CEST: 'UTC+2', EET: 'UTC+2', EEST: 'UTC+3',
  AEST: 'UTC+10', AEDT: 'UTC+11', NZST: 'UTC+12', NZDT: 'UTC+13',
};

const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pt', 'nl'];
const DAY_FORMATS = ['MMMM d yyyy', 'd MMMM yyyy', 'MMM d yyyy'];
const JOINING_WORDS = / (?:at|@|à|um|de|a las?|alle ore|às|om)(?= )/giu;
const DAY_TIME_ZONE = /^(.+) (\d{1,2}:\d\d)(?: ?([ap])\.? ?m\.?)? (\S+)$/i;

function zoneNamed(name: string): string | undefined {
  const offset = /^(?:GMT|UTC)([+-]\d{1,2}(?::\d\d)?)?$/.exec(name.replace('−', '-'));
  return offset ? `UTC${offset[1] ?? ''}` : ZONES[name];
}

function parseInstant(text: string): number | undefined {
  const plain = text.replaceAll(',', '').replace(JOINING_WORDS, '');
  const [, day = '', time = '', half, zoneName = ''] = DAY_TIME_ZONE.exec(plain) ?? [];
  const zone = zoneNamed(zoneName.toUpperCase());
  const clock = half
    ? DateTime.fromFormat(`${time} ${half}m`, 'h:mm a', { locale: 'en', zone: 'utc' })
    : DateTime.fromFormat(time, 'H:mm', { locale: 'en', zone: 'utc' });
  // Luxon would take "15:00 AM" for the afternoon.
  const isAtOdds = half?.toLowerCase() === 'a' && clock.hour >= 12;
  if (!zone || !clock.isValid || isAtOdds) return undefined;
  for (const locale of LANGUAGES) {
    for (const format of DAY_FORMATS) {
      const date = DateTime.fromFormat(day.replaceAll('.', ''), format, { locale, zone });
      if (date.isValid) return date.set({ hour: clock.hour, minute: clock.minute }).toMillis();
    }
  }
  return undefined;
}

/** The instant in a date line: "August 20, 2023 at 10:35 PM EDT" or "Aug 25 2019 @ 10:55 ET". */
export const readCboeDate = (line: number, text: string): number =>
  parseInstant(text) ??
  refuse(`Line ${line}: the date`, text, 'written like "August 20, 2023 at 10:35 PM EDT"');
