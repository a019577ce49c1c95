import { screen, waitFor } from '@testing-library/react-native';

import { buildContact, buildVisit } from '@/test/builders/contact';
import { buildGroup } from '@/test/builders/group';
import { TEST_DATE } from '@/test/clock';
import { pickDate } from '@/test/datePicker';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const CONTACT_URL = '/contacts/contact-1';
const otherMembersVisit = buildVisit({
  id: 'visit-2',
  date: '2026-10-03',
  userId: 'user-2',
  displayName: 'Per Lindqvist',
  note: 'Drained the pipes.',
});

beforeEach(() => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  mockApi('listContacts', { items: [buildContact()] });
  mockApi('listVisits', { items: [buildVisit(), otherMembersVisit] });
});

test('a member adds a visit, dated today at the property', async () => {
  const created = buildVisit({ date: TEST_DATE, note: 'Fixed the tap.' });
  const createVisit = mockApi('createVisit', created);
  await renderApp(CONTACT_URL);
  await pressButton('Add visit');
  await fillField('Note', created.note);
  mockApi('listVisits', { items: [created] });

  await pressButton('Save');

  expect(await screen.findByText(created.note)).toBeOnTheScreen();
  expect(createVisit).toHaveBeenCalledWith({
    path: { contactId: 'contact-1' },
    body: { date: TEST_DATE, note: created.note },
  });
});

test('a member changes the date of their visit', async () => {
  const updateVisit = mockApi('updateVisit', undefined);
  await renderApp(CONTACT_URL);
  await pressButton('Edit visit on May 14, 2027');

  await pickDate('Date', '2027-05-12');
  await pressButton('Save');

  await waitFor(() =>
    expect(updateVisit).toHaveBeenCalledWith({
      path: { visitId: 'visit-1' },
      body: { date: '2027-05-12', note: 'Primed the pump.' },
    }),
  );
});

test('a member deletes their visit after confirming', async () => {
  const deleteVisit = mockApi('deleteVisit', undefined);
  await renderApp(CONTACT_URL);
  await pressButton('Edit visit on May 14, 2027');
  await pressButton('Delete visit');
  mockApi('listVisits', { items: [] });

  await pressButton('Delete');

  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
  expect(deleteVisit).toHaveBeenCalledWith({ path: { visitId: 'visit-1' } });
});

test('a member cannot edit someone else’s visit', async () => {
  await renderApp(CONTACT_URL);

  expect(await screen.findByText('Added by Per Lindqvist')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit visit on Oct 3, 2026' })).not.toBeOnTheScreen();
});

test('an admin can edit anyone’s visit', async () => {
  mockApi('listGroups', { items: [buildGroup()] });

  await renderApp(CONTACT_URL);

  expect(
    await screen.findByRole('button', { name: 'Edit visit on Oct 3, 2026' }),
  ).toBeOnTheScreen();
});

test('earlier visits load on request', async () => {
  mockApi('listVisits', ({ query }) =>
    query?.cursor ? { items: [otherMembersVisit] } : { items: [buildVisit()], nextCursor: 'next' },
  );
  await renderApp(CONTACT_URL);

  await pressButton('Show earlier');

  expect(await screen.findByText('Drained the pipes.')).toBeOnTheScreen();
  expect(screen.getByText('Primed the pump.')).toBeOnTheScreen();
});
