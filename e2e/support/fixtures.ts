import { expect, test as base, type BrowserContextOptions, type Page } from '@playwright/test';

import { client } from '@/services/api/generated/client.gen';
import { TEST_NOW } from '@/test/now';
import { createClientHeaders, type Account } from '@/test/server/builders';
import { startDevServer, type DevServer } from '@/test/server/devServer';

export { expect };

type TestClock = {
  instant: string;
  /** Moves the server and every browser to an RFC 3339 `instant`, and runs the jobs due by then. */
  setTime: (instant: string) => Promise<void>;
};

type OpenAppOptions = BrowserContextOptions & { session?: Account };

type TestFixtures = {
  /** Starts at TEST_NOW and keeps running. */
  clock: TestClock;
  /** Opens an app route or an absolute link on a new device, signed out unless given a `session`. */
  openApp: (href: string, options?: OpenAppOptions) => Promise<Page>;
};

// A cold Go build cache has to compile every dependency.
const SERVER_START_TIMEOUT_MS = 600_000;

export const test = base.extend<TestFixtures, { server: DevServer }>({
  server: [
    async ({}, provide) => {
      const server = await startDevServer();
      client.setConfig({ baseURL: server.url });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  clock: [
    async ({ browser, server }, provide) => {
      const clock: TestClock = {
        instant: TEST_NOW,
        async setTime(instant) {
          clock.instant = instant;
          for (const context of browser.contexts()) await context.clock.setSystemTime(instant);
          await server.setClock(instant);
        },
      };
      await clock.setTime(TEST_NOW);
      await provide(clock);
    },
    { auto: true },
  ],

  openApp: async ({ browser, clock, server }, provide) => {
    const uncaughtErrors: Error[] = [];

    await provide(async (href, { session, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        extraHTTPHeaders: createClientHeaders(),
        storageState: session && buildStorageState(server.url, session),
        ...contextOptions,
      });
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.clock.setSystemTime(clock.instant);
      const page = await context.newPage();
      await page.goto(href.startsWith('/') ? `${server.url}/app${href}` : href);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Returns what the session store would have written after a sign-in. */
export function buildStorageState(origin: string, session: Account) {
  const value = JSON.stringify({ state: { session }, version: 0 });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'kinstay.session', value }] }] };
}
