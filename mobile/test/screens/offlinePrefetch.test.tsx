import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildContact, buildVisit } from '@/test/builders/contact';
import { buildTwoGroups } from '@/test/builders/group';
import { buildGuide, DOOR_STEP } from '@/test/builders/guide';
import { mockApi } from '@/test/mockApi';
import { goOffline, goOnline } from '@/test/network';
import { renderApp, restartApp, TEST_SESSION } from '@/test/renderApp';

/** Opens a screen without guides or contacts, and waits for the prefetch of both photo sizes. */
async function launchAndPrefetch() {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  mockApi('listGuides', { items: [buildGuide({ steps: [{ ...DOOR_STEP, photoKey: 'key-1' }] })] });
  mockApi('listContacts', { items: [buildContact({ recentVisits: [buildVisit()] })] });
  await renderApp('/more?groupId=group-1');
  await waitFor(() =>
    expect(prefetch).toHaveBeenCalledWith(expect.stringContaining('full'), expect.anything()),
  );
  return prefetch;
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

test('guide photos go to the disk cache with the session token, thumbnails first', async () => {
  const prefetch = await launchAndPrefetch();

  const options = {
    cachePolicy: 'disk',
    headers: { Authorization: `Bearer ${TEST_SESSION.token}` },
  };
  expect(prefetch.mock.calls).toEqual([
    [expect.stringContaining('/media/key-1?size=thumbnail'), options],
    [expect.stringContaining('/media/key-1?size=full'), options],
  ]);
});

test('photos are requested again when the connection returns', async () => {
  const prefetch = await launchAndPrefetch();
  await goOffline();
  prefetch.mockClear();

  await goOnline();

  await waitFor(() => expect(prefetch).toHaveBeenCalledTimes(2));
});
