import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { buildGroup } from '@/test/builders/group';
import { buildGuide, DOOR_STEP, WATER_STEP } from '@/test/builders/guide';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp, restartApp } from '@/test/renderApp';

beforeEach(() => {
  mockApi('listGuides', { items: [buildGuide()] });
});

async function openAndCheckFirstStep() {
  await renderApp('/guides/guide-1');
  await pressControl('checkbox', 'Step 1: Unlock the door.');
}

test('a pressed step is checked and counted', async () => {
  await openAndCheckFirstStep();

  expect(screen.getByRole('checkbox', { name: /Step 1/ })).toBeChecked();
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('a second press unchecks a step', async () => {
  await openAndCheckFirstStep();

  await pressControl('checkbox', /Step 1/);

  expect(screen.getByRole('checkbox', { name: /Step 1/ })).not.toBeChecked();
});

test('progress survives a restart and shows on the guide’s tile', async () => {
  await openAndCheckFirstStep();

  await restartApp('/place');

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('kinstay.guideProgress')).toContain(DOOR_STEP.id);
});

test('a checked step stays checked when an editor moves and rewrites it', async () => {
  await openAndCheckFirstStep();
  mockApi('listGuides', {
    items: [buildGuide({ steps: [WATER_STEP, { ...DOOR_STEP, text: 'Go in.' }] })],
  });

  await emitRealtimeEvent('guide.updated');

  expect(await screen.findByRole('checkbox', { name: 'Step 2: Go in.' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Step 1/ })).not.toBeChecked();
});

test('a checked step that an editor deletes no longer counts', async () => {
  await openAndCheckFirstStep();
  mockApi('listGuides', { items: [buildGuide({ steps: [WATER_STEP] })] });

  await emitRealtimeEvent('guide.updated');

  expect(await screen.findByText('Tap a step to tick it off')).toBeOnTheScreen();
});

test('Reset unchecks every step', async () => {
  await openAndCheckFirstStep();
  await pressControl('checkbox', /Step 2/);
  expect(screen.getByText('All done')).toBeOnTheScreen();

  await pressButton('Reset');
  await pressButton('Clear ticks');

  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(2);
});

test('signing out erases the progress', async () => {
  await openAndCheckFirstStep();
  await restartApp('/groups');
  mockApi('signOut', undefined);

  await pressButton('Sign out');
  await screen.findByLabelText('Email');

  expect(await AsyncStorage.getItem('kinstay.guideProgress')).not.toContain(DOOR_STEP.id);
});

test('a step’s photo opens full-screen', async () => {
  mockApi('listGuides', {
    items: [buildGuide({ steps: [DOOR_STEP, { ...WATER_STEP, photoKey: 'key-1' }] })],
  });
  await renderApp('/guides/guide-1');

  await pressButton('Open photo for step 2');

  expect(await screen.findByRole('button', { name: /^Close/ })).toBeOnTheScreen();
});

test('a portrait photo is shown in its own aspect ratio', async () => {
  mockApi('listGuides', { items: [buildGuide({ steps: [{ ...DOOR_STEP, photoKey: 'key-1' }] })] });
  await renderApp('/guides/guide-1');
  const photoButton = within(await screen.findByRole('button', { name: 'Open photo for step 1' }));

  fireEvent(photoButton.UNSAFE_getByType(Image), 'load', { source: { width: 480, height: 640 } });

  const actual = photoButton
    .UNSAFE_getAllByType(View)
    .map(({ props }) => StyleSheet.flatten(props.style));
  expect(actual).toContainEqual(expect.objectContaining({ aspectRatio: 0.75 }));
});

test('a member is offered no editing, code or deletion', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  await renderApp('/guides/guide-1');

  await screen.findByText('Unlock the door.');

  expect(screen.queryAllByRole('button', { name: /Edit|Door QR|Delete/ })).toHaveLength(0);
});

test('an admin deletes a guide after confirming', async () => {
  const deleteGuide = mockApi('deleteGuide', undefined);
  const app = await renderApp('/guides/guide-1');
  await pressButton('Delete guide');
  mockApi('listGuides', { items: [] });

  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/place'));
  expect(deleteGuide).toHaveBeenCalledWith({ path: { guideId: 'guide-1' } });
});

test('a link to a deleted guide says so', async () => {
  await renderApp('/guides/guide-9');

  expect(await screen.findByText('This guide no longer exists')).toBeOnTheScreen();
});
