import { expect, test } from 'vitest';
import { advance, endFetch, newLine, type Wish } from '@/server/market/quota/line';

/** A chain of 31 requests, wanted by a user who stays for a minute. */
const wish = (key: string, user: string, fields: Partial<Wish> = {}): Wish => ({
  key,
  stage: 'sized',
  cost: 31,
  isAsking: true,
  users: { [user]: { purpose: 'fetch', presentUntilMs: 60_000 } },
  knownEndMs: undefined,
  ...fields,
});

const GRANTED = { granted: 31 };
const SOON = { waitMs: 0 };

test('a fetch is made by one server, and the other learns when it has ended', () => {
  const line = newLine(120, 0);
  expect(advance(line, 'one', [wish('A', 'ann')], 0).get('A')).toMatchObject(GRANTED);
  expect(advance(line, 'two', [wish('A', 'bob')], 100).get('A')).toMatchObject(SOON);
  endFetch(line, 'A', 'one', 500);
  expect(advance(line, 'two', [wish('A', 'bob')], 600).get('A')).toEqual({ endedAtMs: 500 });
  const afterFailure = wish('A', 'bob', { knownEndMs: 500 });
  expect(advance(line, 'two', [afterFailure], 700).get('A')).toMatchObject(GRANTED);
});

test('a fetch is taken over from a server that has died, and not from a slow one', () => {
  const line = newLine(120, 0);
  advance(line, 'one', [wish('A', 'ann')], 0);
  advance(line, 'one', [wish('A', 'ann', { stage: 'started', cost: 0, isAsking: false })], 9_000);
  expect(advance(line, 'two', [wish('A', 'ann')], 18_000).get('A')).toMatchObject(SOON);
  expect(advance(line, 'two', [wish('A', 'ann')], 19_001).get('A')).toMatchObject(GRANTED);
});

test('a place taken at one server holds at the other', () => {
  const line = newLine(120, 0);
  line.window.used = 120;
  advance(line, 'one', [wish('A', 'ann')], 1_000);
  advance(line, 'two', [wish('B', 'bob')], 2_000);
  line.window.used = 70;
  const verdicts = advance(line, 'two', [wish('B', 'bob'), wish('A', 'ann')], 10_000);
  expect(verdicts.get('A')).toMatchObject(GRANTED);
  expect(verdicts.get('B')).toMatchObject({ waitMs: 50_000 });
});

test('the line forgets those who never come back', () => {
  const line = newLine(120, 0);
  advance(line, 'one', [wish('A', 'ann'), wish('B', 'bob')], 0);
  endFetch(line, 'A', 'one', 500);
  advance(line, 'one', [], 180_001);
  expect([line.entries, line.ended]).toEqual([{}, {}]);
});
