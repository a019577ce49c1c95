import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { updateGuide } from '@/services/api/generated';
import { createGroupWithGuide } from '@/test/server/guides';

import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, pressButton } from './support/interactions';
import { createPng } from './support/photos';

const A4_VIEWPORT = { width: 794, height: 1123 };
const { buffer: photo } = createPng('valve.png');

/** Prints the sign, and decodes the QR code from a picture of the print layout. */
async function printAndScanSign(page: Page): Promise<string> {
  const printRequest = page.evaluate(
    () => new Promise<void>((resolve) => (window.print = resolve)),
  );
  await pressButton(page, 'Print sign');
  await printRequest;

  await page.emulateMedia({ media: 'print' });
  await expect(getButton(page, 'Print sign')).toBeHidden();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  await page.emulateMedia({ media: null });

  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error('The print layout has no readable QR code');
  return code.data;
}

test('the printed QR code shows the steps read-only to a signed-out guest', async ({ openApp }) => {
  const { admin } = await createGroupWithGuide(photo);
  const adminPage = await openApp('/place', { session: admin, viewport: A4_VIEWPORT });
  await pressButton(adminPage, /Check-in/);
  await pressButton(adminPage, 'Door QR');

  const guestPage = await openApp(await printAndScanSign(adminPage));

  await expect(guestPage.getByRole('heading')).toHaveText('Check-in');
  await expect(guestPage.getByRole('listitem')).toHaveText([
    '1 Unlock the door.',
    '2 Turn on the water.',
  ]);
  await expect(guestPage.getByAltText('Photo for step 2')).toHaveJSProperty('naturalWidth', 640);
  await expect(guestPage.locator('script, form, button, input, textarea')).toHaveCount(0);
});

test('a new code replaces the one that was printed', async ({ openApp }) => {
  const { admin, guide } = await createGroupWithGuide(photo);
  const adminPage = await openApp(`/guides/${guide.id}/qr`, {
    session: admin,
    viewport: A4_VIEWPORT,
  });
  const oldUrl = await printAndScanSign(adminPage);

  await pressButton(adminPage, 'Get a new code');
  await pressButton(adminPage, 'Replace code');
  await expect(getVisibleText(adminPage, 'The new code is ready to print')).toBeVisible();

  const newGuestPage = await openApp(await printAndScanSign(adminPage));
  await expect(newGuestPage.getByRole('heading')).toHaveText('Check-in');
  const oldGuestPage = await openApp(oldUrl);
  await expect(oldGuestPage.getByRole('heading')).toHaveText('This code no longer works');
});

for (const title of ['W'.repeat(24), 'W'.repeat(100)]) {
  test(`the sign for a title of ${title.length} characters is one page`, async ({ openApp }) => {
    const { admin, guide } = await createGroupWithGuide(photo);
    await updateGuide({
      auth: admin.token,
      path: { guideId: guide.id },
      body: { ...guide, title },
    });
    const page = await openApp(`/guides/${guide.id}/qr`, { session: admin });
    await expect(getButton(page, 'Print sign')).toBeVisible();

    for (const format of ['A4', 'Letter']) {
      const pdf = await page.pdf({ format });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  });
}
