import * as api from '@/services/api/generated';
import { createGroupWithProperty } from '@/test/server/builders';

import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, pressButton, pressTab } from './support/interactions';

const CURRENT_CONDITIONS = /^\d+°/;

async function createGroupWithLocation() {
  const { admin, property } = await createGroupWithProperty();
  const { id, name, color, timezone } = property;
  await api.updateProperty({
    auth: admin.token,
    path: { propertyId: id },
    body: { name, color, timezone, latitude: 44.97, longitude: -79.31 },
  });
  return { admin };
}

test('in airplane mode, Home shows the last forecast and its time', async ({ openApp }) => {
  const { admin } = await createGroupWithLocation();
  const page = await openApp('/', { session: admin });
  const expected = await getButton(page, CURRENT_CONDITIONS).innerText();
  await pressTab(page, 'More');

  await page.context().setOffline(true);
  await pressTab(page, 'Home');

  await expect(getVisibleText(page, /^Last updated 8:0\d\sAM$/)).toBeVisible();
  await expect(getButton(page, CURRENT_CONDITIONS)).toHaveText(expected, { useInnerText: true });
});

test('the stored forecast is dated when a reload cannot fetch one', async ({ clock, openApp }) => {
  const { admin } = await createGroupWithLocation();
  const page = await openApp('/', { session: admin });
  await page.waitForFunction(() => localStorage.getItem('kinstay.queries')?.includes('getWeather'));
  await page.route('**/weather', (route) => route.abort());
  await clock.setTime('2027-07-03T18:00:00Z');

  await page.reload();

  await expect(getVisibleText(page, /^Last updated Fri, Jul 2, 8:0\d\sAM$/)).toBeVisible();
});

test("Today shows the property's times on a device in another zone", async ({ openApp }) => {
  const { admin } = await createGroupWithLocation();
  const page = await openApp('/', { session: admin, timezoneId: 'Pacific/Auckland' });

  await pressButton(page, CURRENT_CONDITIONS);

  await expect(getVisibleText(page, /^5:3\d\sAM$/)).toBeVisible();
  await expect(getVisibleText(page, 'Times are local to Lake House.')).toBeVisible();
});

test('a tap on a chart shows the value of that hour', async ({ openApp }) => {
  const { admin } = await createGroupWithLocation();
  const page = await openApp('/', { session: admin });
  await pressButton(page, CURRENT_CONDITIONS);

  await page.getByRole('img', { name: /^Wind by hour/ }).tap({ position: { x: 18, y: 30 } });

  await expect(getVisibleText(page, /^1\sAM · \d+ mph$/)).toBeVisible();
});
