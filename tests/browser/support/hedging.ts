import type { Locator } from '@playwright/test';
import { STUB_TIME, writeStubChains } from '@/tests/support/stub-chains';
import { removeFolder } from '@/tests/support/temp-folder';
import { test as base, expect } from './app';

interface Hedging {
  /** Adds a position, 250 shares at 20% unless told otherwise, and opens its Position Detail. */
  openPosition: (symbol: string, fields?: object) => Promise<void>;
  findPuts: (symbol: string, fields?: object) => Promise<void>;
  /** As a subscriber, up to the open sheet. */
  openCollarSheet: (symbol: string, fields?: object) => Promise<void>;
  /** Each names a figure of the outcome panel by its start, as "You pay: $400". */
  expectOutcome: (...figures: string[]) => Promise<void>;
  period: (name: string | RegExp) => Locator;
  /** What the server holds for the position, newest first. */
  storedScans: () => Promise<any[]>;
}

export const hedgingTest = base.extend<{ hedging: Hedging }>({
  hedging: async ({ app, page, user, server }, provide) => {
    let positionId: string;
    const openPosition: Hedging['openPosition'] = async (symbol, fields) => {
      positionId = (await user.addPosition({ symbol, ...fields })).id;
      await app.open(user);
      await app.openPosition(symbol);
    };
    await provide({
      openPosition,
      async findPuts(symbol, fields) {
        await openPosition(symbol, fields);
        await app.press('Find cheapest puts');
      },
      async openCollarSheet(symbol, fields) {
        await server.cli('grant', user.email, 'collars', '--until', '2099-01-01');
        await openPosition(symbol, fields);
        await app.press('Find optimal collar');
      },
      async expectOutcome(...figures) {
        for (const figure of figures) {
          const name = new RegExp(`^${figure.replaceAll('$', '\\$')}( |$)`);
          await expect(page.getByRole('group', { name })).toBeVisible();
        }
      },
      period: (name) => page.getByRole('radio', { name, exact: true }),
      storedScans: async () => (await user.get(`/positions/${positionId}/scans`)).body,
    });
  },
});

/** On the stub chains, with the browser's clock set to the day they were saved. */
export const stubTest = hedgingTest.extend({
  serverEnv: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here.
    async ({}, provide) => {
      const CHAINS_DIR = writeStubChains();
      await provide({ CHAINS_DIR });
      removeFolder(CHAINS_DIR);
    },
    { scope: 'worker' },
  ],
  page: async ({ page }, provide) => {
    await page.clock.install({ time: STUB_TIME });
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await provide(page);
  },
});
