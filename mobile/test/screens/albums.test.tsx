import { screen, waitFor } from '@testing-library/react-native';

import { buildAlbum, buildPhoto } from '@/test/builders/album';
import { fillField, pressButton } from '@/test/interactions';
import { mockAlbum } from '@/test/mockAlbum';
import { mockApi, mockApiError } from '@/test/mockApi';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

test('albums are grouped under their years', async () => {
  mockApi('listAlbums', {
    items: [
      buildAlbum({ photoCount: 12, coverKey: 'key-1' }),
      buildAlbum({ id: 'album-2', title: 'Easter' }),
      buildAlbum({ id: 'album-3', title: 'The new dock', year: 1968 }),
    ],
  });

  await renderApp('/photos');

  expect(await screen.findByRole('button', { name: 'Midsummer, 12 photos' })).toBeOnTheScreen();
  const actualYears = screen
    .getAllByRole('heading', { name: /^\d+$/ })
    .map(({ props }) => props.children);
  expect(actualYears).toEqual(['2027', '1968']);
});

test('a list that failed to load can be retried', async () => {
  mockApiError('listAlbums', 500, { code: 'internal', message: 'Something went wrong.' });
  await renderApp('/photos');
  await screen.findByText('Something went wrong.');
  mockAlbum();

  await pressButton('Retry');

  expect(await screen.findByText('Midsummer')).toBeOnTheScreen();
});

test('the first album is made in the current year and opens', async () => {
  mockAlbum();
  mockApi('listAlbums', { items: [] });
  const createAlbum = mockApi('createAlbum', buildAlbum());
  const app = await renderApp('/photos');

  await pressButton('Make an album');
  await fillField('Title', 'Midsummer');
  await pressButton('Create album');

  await waitFor(() => expect(app.getPathname()).toBe('/albums/album-1'));
  expect(createAlbum).toHaveBeenCalledWith({
    path: { groupId: 'group-1' },
    body: { title: 'Midsummer', year: 2027 },
  });
});

test('a year that is not four digits gets a message', async () => {
  mockAlbum();
  await renderApp('/photos');

  await pressButton('New album');
  await fillField('Year', '’98');
  await pressButton('Create album');

  expect(await screen.findByText('Enter the year with four digits.')).toBeOnTheScreen();
});

test('an album is renamed from its menu', async () => {
  mockAlbum();
  const updateAlbum = mockApi('updateAlbum', undefined);
  await renderApp('/albums/album-1');

  await pressButton('Album options');
  await pressButton('Change title or year');
  await fillField('Title', 'June');
  await pressButton('Save');

  expect(updateAlbum).toHaveBeenCalledWith({
    path: { albumId: 'album-1' },
    body: { title: 'June', year: 2027 },
  });
});

test('deleting an album names its photos and returns to the list', async () => {
  mockAlbum([buildPhoto(1), buildPhoto(2)]);
  const deleteAlbum = mockApi('deleteAlbum', undefined);
  const app = await renderApp('/albums/album-1');

  await pressButton('Album options');
  await pressButton('Delete album');
  await screen.findByText(/Its 2 photos and any comments are deleted/);
  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/photos'));
  expect(deleteAlbum).toHaveBeenCalledWith({ path: { albumId: 'album-1' } });
});

test('an album that the member cannot change has no menu', async () => {
  mockAlbum([], { canEdit: false, canDelete: false });

  await renderApp('/albums/album-1');

  await screen.findByText('No photos yet');
  expect(screen.queryByRole('button', { name: 'Album options' })).not.toBeOnTheScreen();
});

test('a photo that a relative adds appears in the open album', async () => {
  mockAlbum();
  await renderApp('/albums/album-1');
  await screen.findByText('No photos yet');

  mockAlbum([buildPhoto(1, { uploaderDisplayName: 'Per Lindqvist' })]);
  await emitRealtimeEvent('album.updated');

  expect(
    await screen.findByRole('button', { name: 'Photo 1, by Per Lindqvist' }),
  ).toBeOnTheScreen();
});
