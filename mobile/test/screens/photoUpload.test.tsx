import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPhoto } from '@/test/builders/album';
import {
  denyPhotoPermission,
  launchPicker,
  mockUploads,
  saveImage,
  setPickedPhotos,
} from '@/test/fakes/photoLibrary';
import { pressButton } from '@/test/interactions';
import { mockAlbum } from '@/test/mockAlbum';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

const SERVER_ERROR = { code: 'internal', message: 'Something went wrong on our side.' };

async function openAlbum() {
  mockAlbum();
  const uploadMedia = mockUploads();
  const addPhoto = mockApi('addPhoto', buildPhoto(1));
  await renderApp('/albums/album-1');
  await screen.findByText('No photos yet');
  return { uploadMedia, addPhoto };
}

async function addPhotos(...photos: Parameters<typeof setPickedPhotos>) {
  setPickedPhotos(...photos);
  await pressButton('Add photos');
}

test('picked photos are added in order, with their camera time', async () => {
  const { addPhoto } = await openAlbum();

  await addPhotos(
    { fileName: 'dock.jpg', exif: { DateTimeOriginal: '2027:06:25 21:30:12' } },
    { fileName: 'sauna.jpg' },
  );

  await waitFor(() => expect(addPhoto).toHaveBeenCalledTimes(2));
  expect(addPhoto.mock.calls.map(([{ body }]) => body)).toEqual([
    { storageKey: 'upload-1', takenAt: '2027-06-25T21:30' },
    { storageKey: 'upload-2' },
  ]);
});

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048, format: 'jpeg' },
  ],
  [
    { width: 4000, height: 3000, mimeType: 'image/heic' },
    { width: 2048, height: 1536, format: 'jpeg' },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600, format: 'jpeg' },
  ],
  [
    { width: 80, height: 60, mimeType: 'image/png', fileSize: 900 },
    { width: 80, height: 60, format: 'png' },
  ],
])('the photo %j is compressed to %j', async (photo, expected) => {
  await openAlbum();

  await addPhotos({ fileName: 'dock', ...photo });

  await waitFor(() => expect(saveImage).toHaveBeenCalledWith(expected));
});

test('each photo has its own progress bar until it is uploaded', async () => {
  await openAlbum();
  mockApi('uploadMedia', () => new Promise(() => {}));

  await addPhotos({ fileName: 'dock.jpg' }, { fileName: 'sauna.jpg' });

  expect(await screen.findAllByRole('progressbar', { name: /^Uploading/ })).toHaveLength(2);
});

test('Retry sends only the photo that failed', async () => {
  const { uploadMedia, addPhoto } = await openAlbum();
  uploadMedia.mockImplementationOnce(() => Promise.reject(new Error('Connection reset')));
  await addPhotos({ fileName: 'dock.jpg' }, { fileName: 'sauna.jpg' });
  await waitFor(() => expect(addPhoto).toHaveBeenCalledTimes(1));

  await pressButton('Retry dock.jpg');

  await waitFor(() => expect(addPhoto).toHaveBeenCalledTimes(2));
  expect(uploadMedia).toHaveBeenCalledTimes(3);
});

test('Retry does not send a file that the server already has', async () => {
  const { uploadMedia } = await openAlbum();
  mockApiError('addPhoto', 500, SERVER_ERROR);
  await addPhotos({ fileName: 'dock.jpg' });
  await screen.findByText(SERVER_ERROR.message);
  const addPhoto = mockApi('addPhoto', buildPhoto(1));

  await pressButton('Retry failed uploads');

  await waitFor(() => expect(addPhoto).toHaveBeenCalledTimes(1));
  expect(uploadMedia).toHaveBeenCalledTimes(1);
});

test('an offline upload needs a connection and stays in the strip', async () => {
  await openAlbum();
  await goOffline();

  await addPhotos({ fileName: 'dock.jpg' });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry dock.jpg' })).toBeOnTheScreen();
});

test('a file that cannot be decoded is named, and the others upload', async () => {
  const { addPhoto } = await openAlbum();

  await addPhotos({ fileName: 'notes.jpg', width: 0 }, { fileName: 'dock.jpg' });

  expect(await screen.findByText(/^notes\.jpg can’t be opened/)).toBeOnTheScreen();
  await waitFor(() => expect(addPhoto).toHaveBeenCalledTimes(1));
});

test('only 20 photos of a larger selection are uploaded', async () => {
  await openAlbum();
  mockApi('uploadMedia', () => new Promise(() => {}));

  await addPhotos(...Array.from({ length: 21 }, (_, index) => ({ fileName: `${index}.jpg` })));

  expect(await screen.findByText('Only 20 photos could be added this time.')).toBeOnTheScreen();
  expect(screen.getAllByRole('progressbar', { name: /^Uploading/ })).toHaveLength(20);
});

test('leaving during an upload asks first', async () => {
  await openAlbum();
  mockApi('uploadMedia', () => new Promise(() => {}));
  await addPhotos({ fileName: 'dock.jpg' });

  await pressButton('Back');

  expect(await screen.findByText('If you leave now, 1 photo will not be added.')).toBeOnTheScreen();
});

test('a denied permission is explained, with a link to settings', async () => {
  await openAlbum();
  denyPhotoPermission();

  await pressButton('Add photos');
  await pressButton('Settings');

  expect(screen.getByText('Kinstay can’t see your photos')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a picker that cannot load the chosen photos is explained', async () => {
  await openAlbum();
  launchPicker.mockRejectedValueOnce(new Error('Failed to read picked image'));

  await pressButton('Add photos');

  expect(await screen.findByText(/^Your phone couldn’t load those photos/)).toBeOnTheScreen();
});

test('a photo that is removed while it waits is not sent', async () => {
  const { uploadMedia, addPhoto } = await openAlbum();
  let finishFirstPhoto = () => {};
  addPhoto.mockReturnValueOnce(new Promise<void>((resolve) => (finishFirstPhoto = resolve)));
  await addPhotos({ fileName: 'dock.jpg' }, { fileName: 'sauna.jpg' });

  await pressButton('Remove sauna.jpg');
  await act(async () => finishFirstPhoto());

  await waitFor(() => expect(screen.queryByLabelText(/^Uploading/)).not.toBeOnTheScreen());
  expect(uploadMedia).toHaveBeenCalledTimes(1);
});
