import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { PropertyInput } from '@/services/api/generated';
import { buildProperty } from '@/test/builders/property';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

const mockLocation = {
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
};
jest.mock('expo-location', () => mockLocation);
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'Europe/Oslo' }],
}));

/** Saves the form and checks that the request's body contains `expected`. */
async function expectSavedInput(expected: Partial<PropertyInput>) {
  const createProperty = mockApi('createProperty', buildProperty());
  await pressButton('Save');
  await screen.findByText('Lake House added');
  expect(createProperty).toHaveBeenCalledWith({
    path: { groupId: 'group-1' },
    body: expect.objectContaining(expected),
  });
}

test('the defaults are the time zone of the device and an unused color', async () => {
  await renderApp('/properties/new');

  await fillField('Name', 'Ski Cabin');

  await expectSavedInput({ name: 'Ski Cabin', color: '#047857', timezone: 'Europe/Oslo' });
});

test('the first property leads to the calendar', async () => {
  mockApi('listProperties', { items: [] });
  mockApi('createProperty', buildProperty());
  const app = await renderApp('/properties');
  await pressButton('Add property');
  await fillField('Name', 'Lake House');
  mockApi('listProperties', { items: [buildProperty()] });

  await pressButton('Save');

  await waitFor(() => expect(app.getPathname()).toBe('/calendar'));
});

test('a swatch sets the color', async () => {
  await renderApp('/properties/new');

  await pressControl('radio', 'Purple');

  await expectSavedInput({ color: '#9333ea' });
});

test('a time zone is found by one of its cities', async () => {
  await renderApp('/properties/new');

  await pressButton('Time zone: Oslo, Norway');
  await fillField('Search', 'montreal');
  await pressControl('radio', /Toronto, Canada/);

  await expectSavedInput({ timezone: 'America/Toronto' });
});

test('pasted coordinates are saved as numbers', async () => {
  await renderApp('/properties/new');

  await fillField(/Location/, '44.97° N, 79.31° W');

  await expectSavedInput({ latitude: 44.97, longitude: -79.31 });
});

test('a location in another form gets a message with an example', async () => {
  await renderApp('/properties/new');

  await fillField(/Location/, '12 Lake Road');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/like 44.97, -79.31/);
});

test('Use my location fills in the position of the device', async () => {
  mockLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  mockLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 61.1152713, longitude: 10.4662306 },
  });
  await renderApp('/properties/new');

  await pressButton('Use my location');

  expect(await screen.findByDisplayValue('61.11527, 10.46623')).toBeOnTheScreen();
});

test('a denied location permission links to the settings', async () => {
  mockLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await renderApp('/properties/new');

  await pressButton('Use my location');
  await pressButton('Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a missing position fix is explained', async () => {
  mockLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  mockLocation.getCurrentPositionAsync.mockRejectedValue(new Error('location unavailable'));
  await renderApp('/properties/new');

  await pressButton('Use my location');

  expect(await screen.findByText('Your location was not found')).toBeOnTheScreen();
});

test('a refused name can be corrected and saved', async () => {
  const message = 'This can’t be empty.';
  mockApiError('createProperty', 422, { code: 'invalid', message, field: 'name' });
  await renderApp('/properties/new');
  await pressButton('Save');
  await screen.findByHintText(message);

  await fillField('Name', 'Ski Cabin');

  await expectSavedInput({ name: 'Ski Cabin' });
});

test('saving offline keeps the form', async () => {
  await renderApp('/properties/new');
  await fillField('Name', 'Ski Cabin');
  await goOffline();

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ski Cabin');
});
