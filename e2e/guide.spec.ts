import { addMember } from '@/test/server/builders';
import { createGroupWithGuide } from '@/test/server/guides';

import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
} from './support/interactions';
import { createPng, getLoadedImages } from './support/photos';

const { buffer: photo } = createPng('valve.png');

test('two people edit one guide at once and neither loses their work', async ({ openApp }) => {
  const { admin, guide } = await createGroupWithGuide(photo);
  const stalePage = await openApp(`/guides/${guide.id}/edit`, { session: admin });
  await pressButton(stalePage, 'Add step');
  await fillField(stalePage, 'What to do', 'Air the beds.');
  const otherPage = await openApp(`/guides/${guide.id}/edit`, { session: admin });
  await pressButton(otherPage, /^Edit step 1/);
  await fillField(otherPage, 'What to do', 'Unlock the side door.');
  await pressButton(otherPage, 'Save');
  await expect(getVisibleText(otherPage, 'Guide saved')).toBeVisible();

  await pressButton(stalePage, 'Save');
  await expect(getVisibleText(stalePage, /someone changed this guide/)).toBeVisible();
  await pressButton(stalePage, 'Save');

  await expect(otherPage.getByRole('checkbox')).toHaveText([
    /Unlock the side door/,
    /Turn on the water/,
    /Air the beds/,
  ]);
});

test('a long URL in a step wraps within the screen', async ({ openApp }) => {
  const manualUrl = `https://example.com/${'manual'.repeat(15)}.pdf`;
  const { admin, guide } = await createGroupWithGuide(photo);
  const page = await openApp(`/guides/${guide.id}/edit`, { session: admin });
  await pressButton(page, /^Edit step 1/);
  await fillField(page, 'What to do', manualUrl);

  await pressButton(page, 'Save');

  await expect(page.getByRole('checkbox').getByText(manualUrl)).toBeInViewport({ ratio: 1 });
});

test('a guide that was never opened shows its steps and photo offline', async ({ openApp }) => {
  const fixture = await createGroupWithGuide(photo);
  const page = await openApp('/more', { session: await addMember(fixture, 'Per Lindqvist') });
  await expect
    .poll(async () =>
      (await page.requests()).some((request) => request.url().endsWith('size=full')),
    )
    .toBe(true);
  await page.context().setOffline(true);

  await pressTab(page, 'Place');
  await pressButton(page, /Check-in/);

  await expect(getVisibleText(page, 'Turn on the water.')).toBeVisible();
  await expect(getLoadedImages(getButton(page, 'Open photo for step 2'))).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});
