import { screen, waitFor } from '@testing-library/react-native';

import { shareFile } from '@/services/shareFile';
import { buildPhoto } from '@/test/builders/album';
import { buildGroup } from '@/test/builders/group';
import { pressButton, pressControl } from '@/test/interactions';
import { mockAlbum } from '@/test/mockAlbum';
import { mockApi } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

jest.mock('@/services/shareFile');

const persPhoto = buildPhoto(2, {
  uploaderId: 'user-2',
  uploaderDisplayName: 'Per Lindqvist',
  takenAt: '2027-06-25T23:30',
});

beforeEach(() => mockAlbum([buildPhoto(1), persPhoto]));

test('a thumbnail opens its photo with the uploader and date', async () => {
  await renderApp('/albums/album-1');

  await pressButton('Photo 2, by Per Lindqvist');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Taken Jun 25, 2027')).toBeOnTheScreen();
});

test('the arrow moves to the next photo', async () => {
  await renderApp('/albums/album-1/photo-1');

  await pressButton('Next photo');

  expect(screen.getByText('Per Lindqvist')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('a link opens a photo that is beyond the first page', async () => {
  mockApi('listPhotos', ({ query }) =>
    query?.cursor ? { items: [persPhoto] } : { items: [buildPhoto(1)], nextCursor: '1' },
  );

  await renderApp('/photos/photo-2');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('the open photo stays when another is added before it', async () => {
  await renderApp('/albums/album-1/photo-2');
  await screen.findByText('2 of 2');

  mockAlbum([buildPhoto(3), buildPhoto(1), persPhoto]);
  await emitRealtimeEvent('album.updated');

  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
});

test('deleting a photo shows the next one', async () => {
  const deletePhoto = mockApi('deletePhoto', () => mockAlbum([persPhoto]));
  await renderApp('/albums/album-1/photo-1');

  await pressButton('Options for Maja Berg’s photo');
  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('Per Lindqvist')).toBeOnTheScreen();
  expect(deletePhoto).toHaveBeenCalledWith({ path: { photoId: 'photo-1' } });
});

test('the viewer closes when the album has no photo left', async () => {
  const app = await renderApp('/albums/album-1/photo-1');
  await screen.findByText('1 of 2');

  mockAlbum([]);
  await emitRealtimeEvent('album.updated');

  await waitFor(() => expect(app.getPathname()).toBe('/albums/album-1'));
});

test('Share hands the full-size file to the share sheet', async () => {
  const content = Uint8Array.of(0xff, 0xd8);
  mockApi('getMedia', new Blob()).mockReturnValue(content.buffer);
  await renderApp('/albums/album-1/photo-1');

  await pressButton('Share photo');

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'kinstay-key-1.jpg',
      mimeType: 'image/jpeg',
      content,
    }),
  );
});

test('sharing offline needs a connection', async () => {
  await renderApp('/albums/album-1/photo-1');
  await screen.findByText('1 of 2');
  await goOffline();

  await pressButton('Share photo');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('a member can report but not delete a relative’s photo', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  await renderApp('/albums/album-1/photo-2');

  await pressButton('Options for Per Lindqvist’s photo');

  expect(await screen.findByText('Report photo')).toBeOnTheScreen();
  expect(screen.queryByText('Delete photo')).not.toBeOnTheScreen();
});

test('a reaction counts at once', async () => {
  mockAlbum([buildPhoto(1, { reactions: [{ emoji: '👍', count: 2, hasReacted: false }] })]);
  mockApi('addReaction', () => new Promise(() => {}));
  await renderApp('/albums/album-1/photo-1');

  await pressControl('checkbox', /, 2$/);

  expect(await screen.findByText('👍 3')).toBeOnTheScreen();
});

test('the comment count opens the comments on the photo', async () => {
  mockAlbum([buildPhoto(1, { commentCount: 2 })]);
  const listComments = mockApi('listComments', { items: [] });
  await renderApp('/albums/album-1/photo-1');

  await pressButton('2 comments');

  await waitFor(() =>
    expect(listComments).toHaveBeenCalledWith({
      path: { targetType: 'photo', targetId: 'photo-1' },
    }),
  );
});
