import type { Locator, Page } from '@playwright/test';

import * as api from '@/services/api/generated';
import { createGroupWithAlbum } from '@/test/server/albums';
import { addMember, type Account } from '@/test/server/builders';

import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, pressButton } from './support/interactions';
import {
  createCameraJpeg,
  createPng,
  getLoadedImages,
  GPS_LATITUDE,
  pickPhotos,
} from './support/photos';

function getThumbnails(page: Page) {
  return getLoadedImages(getButton(page, /^Photo \d+, by/));
}

/** Returns the RGBA values of the top left pixel of `image`. */
function readFirstPixel(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context?.drawImage(element, 0, 0);
    return Array.from(context?.getImageData(0, 0, 1, 1).data ?? []);
  });
}

async function listPhotos(album: api.Album, { token }: Account) {
  const { data } = await api.listPhotos({ auth: token, path: { albumId: album.id } });
  return data.items;
}

test('a failed upload is retried without sending the other photos again', async ({ openApp }) => {
  const { admin, album } = await createGroupWithAlbum();
  const page = await openApp(`/albums/${album.id}`, { session: admin });
  let uploadCount = 0;
  await page.route('**/media', (route) => (++uploadCount === 2 ? route.abort() : route.continue()));
  await pickPhotos(page, [createPng('dock.png'), createPng('sauna.png'), createPng('boat.png')]);
  await expect(getThumbnails(page)).toHaveCount(2);
  await expect(getVisibleText(page, '1 photo didn’t upload')).toBeVisible();

  await pressButton(page, 'Retry sauna.png');

  await expect(getThumbnails(page)).toHaveCount(3);
  expect(uploadCount).toBe(4);
});

test('a rotated camera photo is stored upright at 2048 px, without its location', async ({
  openApp,
}) => {
  const { admin, album } = await createGroupWithAlbum();
  const page = await openApp(`/albums/${album.id}`, { session: admin });

  await pickPhotos(page, [await createCameraJpeg(page)]);

  await expect(getThumbnails(page)).toHaveCount(1);
  const [photo] = await listPhotos(album, admin);
  expect(photo).toMatchObject({ width: 1536, height: 2048 });
  const response = await page.request.get(new URL(`/media/${photo.storageKey}`, page.url()).href, {
    headers: { Authorization: `Bearer ${admin.token}` },
    failOnStatusCode: true,
  });
  expect((await response.body()).includes(GPS_LATITUDE)).toBe(false);
});

test('a small photo is not enlarged', async ({ openApp }) => {
  const { admin, album } = await createGroupWithAlbum();
  const page = await openApp(`/albums/${album.id}`, { session: admin });

  await pickPhotos(page, [createPng('dock.png', 800, 600)]);

  await expect(getThumbnails(page)).toHaveCount(1);
  expect(await listPhotos(album, admin)).toMatchObject([{ width: 800, height: 600 }]);
});

test('a transparent image is stored on white', async ({ openApp }) => {
  const { admin, album } = await createGroupWithAlbum();
  const page = await openApp(`/albums/${album.id}`, { session: admin });
  const buffer = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="80" height="60"/>');

  await pickPhotos(page, [{ name: 'map.svg', mimeType: 'image/svg+xml', buffer }]);

  expect(await readFirstPixel(getThumbnails(page))).toEqual([255, 255, 255, 255]);
});

test('files that the browser cannot decode are named, and the others upload', async ({
  openApp,
}) => {
  const { admin, album } = await createGroupWithAlbum();
  const page = await openApp(`/albums/${album.id}`, { session: admin });

  await pickPhotos(page, [
    {
      name: 'IMG_0042.HEIC',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from('\0\0\0\x18ftypheic'),
    },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Bring firewood') },
    createPng('dock.png'),
  ]);

  await expect(getThumbnails(page)).toHaveCount(1);
  await expect(getVisibleText(page, 'IMG_0042.HEIC, notes.jpg can’t be opened')).toBeVisible();
});

test('a new avatar appears in a relative’s open member list', async ({ openApp }) => {
  const fixture = await createGroupWithAlbum();
  const memberPage = await openApp('/members', {
    session: await addMember(fixture, 'Per Lindqvist'),
  });
  const adminPage = await openApp('/profile', { session: fixture.admin });

  await pickPhotos(adminPage, [createPng('me.png')], 'Add your photo');

  await expect(getLoadedImages(getButton(memberPage, /Maja Berg/))).toBeVisible();
});
