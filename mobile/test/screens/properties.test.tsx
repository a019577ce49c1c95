import { screen, waitFor } from '@testing-library/react-native';

import { buildGroup } from '@/test/builders/group';
import { buildProperty } from '@/test/builders/property';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const path = { propertyId: 'property-1' };

test('an empty list asks for the first property', async () => {
  mockApi('listProperties', { items: [] });

  await renderApp('/properties');

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

test('archived properties are listed last, under a heading', async () => {
  const archivedProperty = buildProperty({ id: 'property-2', name: 'Old Farm', archived: true });
  mockApi('listProperties', { items: [archivedProperty, buildProperty()] });
  await renderApp('/properties');

  const texts = await screen.findAllByText(/Lake House|Archived|Old Farm/);

  expect(texts.map((text) => text.props.children)).toEqual(['Lake House', 'Archived', 'Old Farm']);
});

test.each(['/properties', '/properties/new', '/properties/property-1'])(
  '%s is closed to a member who is not an admin',
  async (url) => {
    mockApi('listGroups', { items: [buildGroup({ roles: [] })] });

    await renderApp(url);

    expect(await screen.findByText('Only an admin can open this')).toBeOnTheScreen();
  },
);

test('an edit keeps a location whose latitude is zero', async () => {
  mockApi('listProperties', { items: [buildProperty({ latitude: 0, longitude: 32.5 })] });
  const updateProperty = mockApi('updateProperty', buildProperty());
  await renderApp('/properties/property-1');

  await fillField('Name', 'Boathouse');
  await pressButton('Save');

  await screen.findByText('Property saved');
  expect(updateProperty).toHaveBeenCalledWith({
    path,
    body: expect.objectContaining({ name: 'Boathouse', latitude: 0, longitude: 32.5 }),
  });
});

test('a cleared location is saved without coordinates', async () => {
  mockApi('listProperties', { items: [buildProperty({ latitude: 44.97, longitude: -79.31 })] });
  const updateProperty = mockApi('updateProperty', buildProperty());
  await renderApp('/properties/property-1');

  await fillField(/Location/, '');
  await pressButton('Save');

  await screen.findByText('Property saved');
  expect(updateProperty).toHaveBeenCalledWith({
    path,
    body: { name: 'Lake House', color: '#2563eb', timezone: 'America/Toronto' },
  });
});

test('a property is archived after a confirmation', async () => {
  const setArchived = mockApi('setPropertyArchived', undefined);
  await renderApp('/properties/property-1');

  await pressButton('Archive property');
  await pressButton('Archive');

  await screen.findByText('Lake House archived');
  expect(setArchived).toHaveBeenCalledWith({ path, body: { archived: true } });
});

test('an archived property is restored', async () => {
  mockApi('listProperties', { items: [buildProperty({ archived: true })] });
  const setArchived = mockApi('setPropertyArchived', undefined);
  await renderApp('/properties/property-1');

  await pressButton(/Restore/);

  await screen.findByText('Lake House restored');
  expect(setArchived).toHaveBeenCalledWith({ path, body: { archived: false } });
});

test('deleting a property returns to the list, even with unsaved edits', async () => {
  const deleteProperty = mockApi('deleteProperty', undefined);
  const app = await renderApp('/properties');
  await pressButton(/Lake House/);
  await fillField('Name', 'Boathouse');
  mockApi('listProperties', { items: [] });

  await pressButton('Delete property');
  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/properties'));
  expect(deleteProperty).toHaveBeenCalledWith({ path });
});

test('a property with bookings cannot be deleted', async () => {
  mockApi('listProperties', { items: [buildProperty({ hasBookings: true })] });
  await renderApp('/properties/property-1');

  await screen.findByText('A property with stays can be archived, but not deleted.');

  expect(screen.queryByText('Delete property')).not.toBeOnTheScreen();
});
