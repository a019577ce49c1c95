import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createUniqueEmail, signIn } from '@/test/server/builders';

import { expect, test as base } from './support/fixtures';
import { buildDemoHref, listRoutes, signInDemoAdmin, type DemoGroup } from './support/screens';

// One session per worker, because an address gets only five sign-in emails in 15 minutes. The demo
// data is dated from the system time, so these tests run at that time.
const test = base.extend<object, { demoGroup: DemoGroup }>({
  demoGroup: [
    async ({ server }, provide) => {
      await server.setClock(new Date().toISOString());
      await provide(await signInDemoAdmin());
    },
    { scope: 'worker' },
  ],
});

test.beforeEach(({ clock }) => clock.setTime(new Date().toISOString()));

for (const route of listRoutes()) {
  test(`${route} has no serious accessibility violation`, async ({ demoGroup, openApp }) => {
    const session = await getSession(demoGroup, route);
    const page = await openApp(await buildDemoHref(demoGroup, route), { session });
    await expect(page.getByRole('button').first()).toBeVisible();
    await page.waitForLoadState('networkidle');

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}

async function getSession({ admin }: DemoGroup, route: string) {
  if (route === '/sign-in' || route === '/verify') return undefined;
  return route === '/welcome' ? signIn(createUniqueEmail()) : admin;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
