import { expect, onTestFinished, test, vi } from 'vitest';
import { QueuedFetch } from '@/server/market/quota/queued-fetch';

test("a chain that starts on a minute's last requests is not dropped before the next", async () => {
  vi.useFakeTimers({ now: 57_000 });
  onTestFinished(() => void vi.useRealTimers());
  const fetch = new QueuedFetch('chain', undefined, () => {});
  // The user's last request to this server is about to lapse.
  fetch.expect('ada', 'fetch', 58_000);
  const reserved = fetch.reserve(2);
  fetch.hear({ granted: 1, untilMs: 60_000, hasStarted: true });
  await reserved;
  await fetch.spend();
  void fetch.spend();

  vi.setSystemTime(60_500);
  expect(fetch.isAbandoned).toBe(false);
  expect(fetch.wish.users.ada.presentUntilMs).toBeGreaterThan(60_500);
  vi.setSystemTime(120_000);
  expect(fetch.isAbandoned).toBe(true);
});
