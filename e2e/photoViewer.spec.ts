import type { Page } from '@playwright/test';

import { addPhoto, createGroupWithAlbum } from '@/test/server/albums';

import { expect, test as base } from './support/fixtures';
import { getVisibleText, pressButton } from './support/interactions';
import { createPng, getLoadedImages } from './support/photos';
import { dragFingers } from './support/touch';

/** `viewer` shows the first photo of an album of two. */
const test = base.extend<{ viewer: Page }>({
  viewer: async ({ openApp }, provide) => {
    const { admin, album } = await createGroupWithAlbum();
    await addPhoto(album, admin, createPng('dock.png').buffer);
    const photo = await addPhoto(album, admin, createPng('sauna.png').buffer);
    const page = await openApp(`/photos/${photo.id}`, { session: admin });
    await expect(getFirstImage(page)).toBeVisible();
    await provide(page);
  },
});

function getFirstImage(page: Page) {
  return getLoadedImages(page.getByRole('img', { name: /^Photo \d$/ })).first();
}

test('a swipe shows the next photo', async ({ viewer }) => {
  await dragFingers(viewer, { startX: 350, endX: 30 });

  await expect(getVisibleText(viewer, '2 of 2')).toBeVisible();
});

test('a pinch zooms the photo', async ({ viewer }) => {
  const getWidth = async () => (await getFirstImage(viewer).boundingBox())?.width ?? 0;
  const initialWidth = await getWidth();

  await dragFingers(viewer, { startX: 160, endX: 40 }, { startX: 230, endX: 350 });

  await expect.poll(getWidth).toBeGreaterThan(1.5 * initialWidth);
});

test('the arrow key shows the next photo', async ({ viewer }) => {
  await viewer.keyboard.press('ArrowRight');

  await expect(getVisibleText(viewer, '2 of 2')).toBeVisible();
  await expect(getFirstImage(viewer)).not.toBeInViewport();
});

test('Share downloads the photo in a browser', async ({ viewer }) => {
  const [download] = await Promise.all([
    viewer.waitForEvent('download'),
    pressButton(viewer, 'Share photo'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^kinstay-\w+\.jpg$/);
});

test('a swipe reaches a photo that was added after the viewer opened', async ({ openApp }) => {
  const { admin, album } = await createGroupWithAlbum();
  const photo = await addPhoto(album, admin, createPng('dock.png').buffer);
  const page = await openApp(`/photos/${photo.id}`, { session: admin });
  await expect(getFirstImage(page)).toBeVisible();
  await addPhoto(album, admin, createPng('sauna.png').buffer);
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();

  await dragFingers(page, { startX: 60, endX: 380 });

  await expect(getVisibleText(page, '1 of 2')).toBeVisible();
});
