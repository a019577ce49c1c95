import { screen } from '@testing-library/react-native';

import { buildContact, buildVisit } from '@/test/builders/contact';
import { buildGroup } from '@/test/builders/group';
import { buildGuide } from '@/test/builders/guide';
import { buildProperty } from '@/test/builders/property';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

beforeEach(() => {
  mockApi('listProperties', {
    items: [buildProperty(), buildProperty({ id: 'property-2', name: 'Ski Cabin' })],
  });
  mockApi('listGuides', { items: [buildGuide()] });
  mockApi('listContacts', { items: [buildContact({ recentVisits: [buildVisit()] })] });
});

test('the tab lists guides with their length and contacts with their last visit', async () => {
  await renderApp('/more');

  await pressControl('tab', 'Place');

  expect(await screen.findByText('2 steps')).toBeOnTheScreen();
  expect(await screen.findByText('Plumber · last visit May 14')).toBeOnTheScreen();
});

test('a last visit in an earlier year names the year', async () => {
  mockApi('listContacts', {
    items: [buildContact({ trade: '', recentVisits: [buildVisit({ date: '2025-10-03' })] })],
  });

  await renderApp('/place');

  expect(await screen.findByText('Last visit Oct 3, 2025')).toBeOnTheScreen();
});

test('another property shows its own guides and contacts', async () => {
  await renderApp('/place');

  await pressControl('radio', 'Ski Cabin');

  expect(await screen.findByText('No guides yet')).toBeOnTheScreen();
  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('Rules opens the booking rules of the selected property', async () => {
  const app = await renderApp('/place');

  await pressControl('radio', 'Ski Cabin');
  await pressButton('Booking rules');

  expect(app.getPathname()).toBe('/properties/property-2/rules');
});

test('a property admin can add only at their own property', async () => {
  mockApi('listGroups', {
    items: [buildGroup({ roles: ['propertyAdmin'], propertyAdminOf: ['property-2'] })],
  });
  await renderApp('/place');
  await screen.findByText('Check-in');
  expect(screen.queryAllByText('Add')).toHaveLength(0);

  await pressControl('radio', 'Ski Cabin');

  expect(screen.getAllByText('Add')).toHaveLength(2);
});

test('a guide that someone else adds appears at once', async () => {
  await renderApp('/place');
  await screen.findByText('Check-in');
  mockApi('listGuides', { items: [buildGuide(), buildGuide({ id: 'guide-2', title: 'Sauna' })] });

  await emitRealtimeEvent('guide.updated');

  expect(await screen.findByText('Sauna')).toBeOnTheScreen();
});

test('guides that fail to load can be retried', async () => {
  mockApiError('listGuides', 500, { code: 'internal', message: 'Something went wrong.' });
  await renderApp('/place');
  await screen.findByText('Something went wrong.');
  mockApi('listGuides', { items: [buildGuide()] });

  await pressButton('Retry');

  expect(await screen.findByText('Check-in')).toBeOnTheScreen();
});

test('a group without an active property is asked to add one', async () => {
  mockApi('listProperties', { items: [buildProperty({ archived: true })] });

  await renderApp('/place');

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});
