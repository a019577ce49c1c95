import { screen, waitFor } from '@testing-library/react-native';

import type { GuideStep } from '@/services/api/generated';
import { buildGroup } from '@/test/builders/group';
import { buildGuide, DOOR_STEP, WATER_STEP } from '@/test/builders/guide';
import { mockUploads, setPickedPhotos } from '@/test/fakes/photoLibrary';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const NEW_GUIDE_URL = '/guides/new?propertyId=property-1';
const EDIT_GUIDE_URL = '/guides/guide-1/edit';

beforeEach(() => {
  mockApi('listGuides', { items: [buildGuide()] });
});

async function openFirstStep() {
  await renderApp(EDIT_GUIDE_URL);
  await pressButton(/^Edit step 1/);
}

async function saveAndExpectSteps(steps: GuideStep[], version = 1) {
  const updateGuide = mockApi('updateGuide', buildGuide());
  await pressButton('Save');
  await screen.findByText('Guide saved');
  expect(updateGuide).toHaveBeenCalledWith({
    path: { guideId: 'guide-1' },
    body: { kind: 'checkin', title: 'Check-in', steps, version },
  });
}

test('a new guide is of the first missing kind, and opens once saved', async () => {
  const createGuide = mockApi('createGuide', buildGuide({ id: 'guide-2' }));
  const app = await renderApp(NEW_GUIDE_URL);

  await fillField('What to do', 'Strip the beds.');
  await pressButton('Save');

  await waitFor(() => expect(app.getPathname()).toBe('/guides/guide-2'));
  expect(createGuide).toHaveBeenCalledWith({
    path: { propertyId: 'property-1' },
    body: {
      kind: 'checkout',
      title: 'Check-out',
      steps: [{ id: expect.any(String), text: 'Strip the beds.' }],
    },
  });
});

test('the title follows the kind until the user types their own', async () => {
  await renderApp(NEW_GUIDE_URL);
  await pressControl('radio', 'Storm');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Storm');

  await fillField('Title', 'Before winter');
  await pressControl('radio', 'Closing up');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Before winter');
});

test('an edited and moved step keeps its ID', async () => {
  await openFirstStep();

  await fillField('What to do', 'Go in.');
  await pressButton('Move Step 1');
  await pressButton('Move down');
  await screen.findByRole('button', { name: 'Edit step 2: Go in.' });

  await saveAndExpectSteps([WATER_STEP, { ...DOOR_STEP, text: 'Go in.' }]);
});

test('an added step is saved and a blank one is left out', async () => {
  await renderApp(EDIT_GUIDE_URL);

  await pressButton('Add step');
  await pressButton('Add step');
  await fillField('What to do', 'Air the beds.');

  await saveAndExpectSteps([
    DOOR_STEP,
    WATER_STEP,
    { id: expect.any(String), text: 'Air the beds.' },
  ]);
});

test('a step is deleted after confirming', async () => {
  await openFirstStep();

  await pressButton('Delete step');
  await pressButton('Delete');

  await saveAndExpectSteps([WATER_STEP]);
});

test('the only step cannot be deleted', async () => {
  mockApi('listGuides', { items: [buildGuide({ steps: [DOOR_STEP] })] });

  await openFirstStep();

  expect(screen.getByLabelText('What to do')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete step' })).not.toBeOnTheScreen();
});

test('a picked photo is saved with its step', async () => {
  mockUploads();
  setPickedPhotos({ fileName: 'door.jpg' });
  await openFirstStep();

  await pressButton('Add photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });

  await saveAndExpectSteps([{ ...DOOR_STEP, photoKey: 'upload-1' }, WATER_STEP]);
});

test('a failed upload blocks saving and stays visible while another step is edited', async () => {
  mockApiError('uploadMedia', 500, { code: 'internal', message: 'Something went wrong.' });
  setPickedPhotos({ fileName: 'door.jpg' });
  await openFirstStep();
  await pressButton('Add photo');
  await screen.findByText('1 photo didn’t upload');

  await pressButton(/^Edit step 2/);

  expect(screen.getByRole('button', { name: 'Retry door.jpg' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a refusal expands the step that it names', async () => {
  mockApiError('updateGuide', 422, {
    code: 'invalid_field',
    field: 'steps.1.text',
    message: 'Use at most 1000 characters.',
  });
  await renderApp(EDIT_GUIDE_URL);

  await pressButton('Save');

  expect(await screen.findByText('Use at most 1000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Check step 2')).toBeOnTheScreen();
});

test('a refusal of the whole list is shown under it', async () => {
  mockApiError('updateGuide', 422, {
    code: 'invalid_field',
    field: 'steps',
    message: 'You can have at most 100.',
  });
  await renderApp(EDIT_GUIDE_URL);

  await pressButton('Save');

  expect(await screen.findByText('You can have at most 100.')).toBeOnTheScreen();
});

test('a stale edit is refused, and the next save holds the work of both editors', async () => {
  const remoteStep = { ...WATER_STEP, text: 'Open the red valve.' };
  await openFirstStep();
  await fillField('What to do', 'Go in.');
  mockApi('listGuides', { items: [buildGuide({ steps: [DOOR_STEP, remoteStep], version: 2 })] });
  await emitRealtimeEvent('guide.updated');
  const staleUpdate = mockApiError('updateGuide', 409, { code: 'conflict', message: 'Stale.' });

  await pressButton('Save');

  expect(await screen.findByText(/someone changed this guide/)).toBeOnTheScreen();
  expect(staleUpdate.mock.calls[0][0].body.version).toBe(1);
  await saveAndExpectSteps([{ ...DOOR_STEP, text: 'Go in.' }, remoteStep], 2);
});

test('closing after a stale edit still asks before discarding', async () => {
  await openFirstStep();
  await fillField('What to do', 'Go in.');
  mockApiError('updateGuide', 409, { code: 'conflict', message: 'Stale.' });
  await pressButton('Save');
  await screen.findByText(/Not saved yet/);

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('the edit of a guide that was deleted meanwhile is saved as a new guide', async () => {
  mockApi('listGuides', { items: [buildGuide({ steps: [{ ...DOOR_STEP, photoKey: 'key-1' }] })] });
  await openFirstStep();
  await fillField('What to do', 'Go in.');
  mockApi('listGuides', { items: [] });
  await emitRealtimeEvent('guide.updated');
  mockApiError('updateGuide', 404, { code: 'not_found', message: 'This is no longer here.' });
  const createGuide = mockApi('createGuide', buildGuide({ id: 'guide-2' }));

  await pressButton('Save');
  await screen.findByText(/someone deleted this guide/);
  await pressButton('Save');

  await screen.findByText('Guide added back');
  expect(createGuide).toHaveBeenCalledWith({
    path: { propertyId: 'property-1' },
    body: { kind: 'checkin', title: 'Check-in', steps: [{ ...DOOR_STEP, text: 'Go in.' }] },
  });
});

test('an offline save keeps what was typed', async () => {
  await openFirstStep();
  await fillField('What to do', 'Go in.');
  await goOffline();

  await pressButton('Save');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('What to do')).toHaveDisplayValue('Go in.');
});

test.each([NEW_GUIDE_URL, EDIT_GUIDE_URL, '/guides/guide-1/qr'])(
  '%s is closed to a member',
  async (url) => {
    mockApi('listGroups', { items: [buildGroup({ roles: [] })] });

    await renderApp(url);

    expect(await screen.findByText('Only an admin can open this')).toBeOnTheScreen();
  },
);
