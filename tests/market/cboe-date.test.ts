import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readCboeDate } from '@/server/market/saved/cboe-date';

const read = (text: string) => new Date(readCboeDate(3, text)).toISOString();

const lines = readFileSync('tests/fixtures/cboe-date-lines.tsv', 'utf8').trim().split('\n');

test.each(lines.map((line) => line.split('\t')))('%s: %s', (_, text) => {
  expect(read(text)).toBe('2025-09-18T06:17:00.000Z');
});

// Among them are other calendars and digits, and months that one language shares with another.
const LOCALES = `am ar ar-DZ ar-EG ar-SA ar-SY bg bn ca cs cy da de de-AT el en-AU en-CA en-IN es
  es-MX es-PE et eu fa fi fil fr fr-CA he hi hr hu id it ja ko lt lv mr ms nb nl pl pt pt-PT ro ru sk
  sl sr sr-Latn sv sw ta th tr uk ur uz vi yue zh zh-HK zh-TW`.split(/\s+/);

test.each(LOCALES)('%s is read in every month and at every hour', (locale) => {
  const format = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    timeZone: 'America/New_York',
    timeZoneName: 'short',
  });
  for (let step = 0; step < 24; step++) {
    const instant = new Date(Date.UTC(2026, step, 1 + step, step, 2 * step));
    expect(read(format.format(instant)), format.format(instant)).toBe(instant.toISOString());
  }
});

test.each([
  'Jan 05 2027 @ 15:00 ET',
  'January 5, 2027 at 3:00\u202FPM EST',
  'January 5, 2027 at 3:00 p.m. EST',
  'January 5, 2027, 12:00 PM PST',
  'January 6, 2027 at 1:30 AM GMT+5:30',
  '5 January 2027 at 20:00 GMT',
  '6 January 2027 at 12:00 am GMT+4',
  '6 January 2027 at 7:00 am AEDT',
  '5 janvier 2027 à 15:00 UTC−5',
  '5 janvier 2027 à 15:00 EST',
  '5. Januar 2027 um 21:00 MEZ',
  '5 de enero de 2027, 15:00 GMT-5',
  '5 de enero de 2027 a las 15:00 GMT-5',
  '2027년 1월 5일 오후 11:00 GMT+3',
  '5 gennaio 2027 alle ore 21:00 CET',
])('another browser’s or zone’s %s', (text) => {
  expect(read(text)).toBe('2027-01-05T20:00:00.000Z');
});

test.each([
  '01/05/2027 15:00 EST',
  'January 5, 2027 at 15:00 AM EST',
  'January 5, 2027 at 3:00 evening EST',
  'January 5, 2027 at 3:60 PM EST',
  'January 5, 27 at 3:00 PM EST',
  'February 30, 2027 at 3:00 PM EST',
  '',
])('"%s" is refused by name', (text) => {
  expect(() => read(text)).toThrow(`Line 3: the date is "${text}"`);
  expect(() => read(text)).toThrow('written like');
});

// India and Ireland both write IST.
test.each(['January 5, 2027 at 3:00 PM', '5 January 2027 at 10:37 pm IST'])(
  '"%s" is refused for its zone',
  (text) => {
    expect(() => read(text)).toThrow(/^Line 3: the date is .* zone .* GMT\+5:30/);
  },
);
