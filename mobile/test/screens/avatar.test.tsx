import { waitFor } from '@testing-library/react-native';

import { buildUser } from '@/test/builders/user';
import { mockUploads, setPickedPhotos } from '@/test/fakes/photoLibrary';
import { pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

test('a picked photo becomes the avatar', async () => {
  mockUploads();
  const setAvatar = mockApi('setAvatar', undefined);
  setPickedPhotos({ fileName: 'me.jpg' });
  await renderApp('/profile');

  await pressButton('Add your photo');

  await waitFor(() => expect(setAvatar).toHaveBeenCalledWith({ body: { storageKey: 'upload-1' } }));
});

test('an avatar is removed after a confirmation', async () => {
  mockApi('getCurrentUser', buildUser({ avatarUrl: '/media/key-1?size=thumbnail' }));
  const removeAvatar = mockApi('removeAvatar', undefined);
  await renderApp('/profile');

  await pressButton('Change your photo');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(removeAvatar).toHaveBeenCalledTimes(1);
});
