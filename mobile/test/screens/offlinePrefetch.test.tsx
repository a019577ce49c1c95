import { screen, waitFor, within } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { buildContact, buildVisit } from '@/test/builders/contact';
import { buildTwoGroups } from '@/test/builders/group';
import { buildGuide, DOOR_STEP } from '@/test/builders/guide';
import { advanceTime } from '@/test/clock';
import { pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp, restartApp, TEST_SESSION } from '@/test/renderApp';

const downloadFile = jest.spyOn(File, 'downloadFileAsync');

/** Opens a screen without guides or contacts, and waits for the download of both photo sizes. */
async function launchAndPrefetch() {
  mockApi('listGuides', { items: [buildGuide({ steps: [{ ...DOOR_STEP, photoKey: 'key-1' }] })] });
  mockApi('listContacts', { items: [buildContact({ recentVisits: [buildVisit()] })] });
  await renderApp('/more?groupId=group-1');
  await waitFor(() => expect(downloadFile).toHaveBeenCalledTimes(2));
}

function countStoredImages(): number {
  return new Directory(Paths.document, 'offline-images').list().length;
}

test('a guide that was never opened is readable after an offline start', async () => {
  await launchAndPrefetch();
  await goOffline();

  await restartApp('/guides/guide-1');

  expect(await screen.findByText('Unlock the door.')).toBeOnTheScreen();
});

test('a contact that was never opened shows its number and visits after an offline start', async () => {
  await launchAndPrefetch();
  await goOffline();

  await restartApp('/contacts/contact-1');

  expect(await screen.findByText('(603) 555-0142')).toBeOnTheScreen();
  expect(screen.getByText('Primed the pump.')).toBeOnTheScreen();
});

test('the guides of a group that was never selected are stored too', async () => {
  mockApi('listGroups', { items: buildTwoGroups() });
  await launchAndPrefetch();
  await goOffline();

  await restartApp('/place?groupId=group-2');

  expect(await screen.findByText('Check-in')).toBeOnTheScreen();
});

test('guide photos are downloaded with the session token, thumbnails first', async () => {
  await launchAndPrefetch();

  const headers = { Authorization: `Bearer ${TEST_SESSION.token}` };
  expect(downloadFile.mock.calls.map(([url, , options]) => [url, options?.headers])).toEqual([
    [expect.stringContaining('/media/key-1?size=thumbnail'), headers],
    [expect.stringContaining('/media/key-1?size=full'), headers],
  ]);
});

test('a guide photo is read from the document directory after an offline start', async () => {
  await launchAndPrefetch();
  await goOffline();

  await restartApp('/guides/guide-1');

  const photoButton = await screen.findByRole('button', { name: 'Open photo for step 1' });
  expect(within(photoButton).UNSAFE_getByType(Image).props.source.uri).toContain(
    Paths.document.uri,
  );
});

test('a stored photo is not downloaded again after a restart', async () => {
  await launchAndPrefetch();

  await restartApp('/guides/guide-1');

  await screen.findByText('Unlock the door.');
  expect(downloadFile).toHaveBeenCalledTimes(2);
});

test('a failed download is retried when the guides are refetched', async () => {
  downloadFile.mockRejectedValueOnce(new Error('timeout'));
  await launchAndPrefetch();
  await advanceTime(1000);
  expect(countStoredImages()).toBe(1);

  await emitRealtimeEvent('guide.updated');

  await waitFor(() => expect(countStoredImages()).toBe(2));
});

test('the photos of a group are deleted when the user is removed from it', async () => {
  await launchAndPrefetch();
  mockApi('listGroups', { items: [] });

  await emitRealtimeEvent('member.updated');

  await waitFor(() => expect(countStoredImages()).toBe(0));
});

test('signing out deletes the stored photos', async () => {
  await launchAndPrefetch();
  await restartApp('/groups');
  mockApi('signOut', undefined);

  await pressButton('Sign out');

  await waitFor(() => expect(countStoredImages()).toBe(0));
});
