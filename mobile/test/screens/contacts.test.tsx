import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildContact } from '@/test/builders/contact';
import { buildGroup } from '@/test/builders/group';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

beforeEach(() => {
  mockApi('listContacts', { items: [buildContact()] });
  mockApi('listVisits', { items: [] });
});

test.each([
  ['/place', 'Call Dana Whitfield'],
  ['/contacts/contact-1', 'Call (603) 555-0142'],
])('the call button on %s opens the dialer', async (url, buttonName) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(url);

  await pressButton(buttonName);

  expect(openURL).toHaveBeenCalledWith('tel:6035550142');
});

test('a device without a dialer shows the number', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for tel:'));
  await renderApp('/place');

  await pressButton('Call Dana Whitfield');

  expect(await screen.findByText(/The number is \(603\) 555-0142/)).toBeOnTheScreen();
});

test('a contact without a number has no call button', async () => {
  mockApi('listContacts', { items: [buildContact({ phone: '', phoneUri: undefined })] });
  await renderApp('/place');

  await screen.findByText('Dana Whitfield');

  expect(screen.queryByRole('button', { name: /^Call/ })).not.toBeOnTheScreen();
});

test('an added contact appears in the list', async () => {
  const created = buildContact({ id: 'contact-2', name: 'Ray Okafor' });
  const createContact = mockApi('createContact', created);
  await renderApp('/place');
  await pressButton('Add contact');
  await fillField('Name', 'Ray Okafor');
  await fillField('Phone', '603.555.0117');
  mockApi('listContacts', { items: [buildContact(), created] });

  await pressButton('Save');

  expect(await screen.findByText('Ray Okafor')).toBeOnTheScreen();
  expect(createContact).toHaveBeenCalledWith({
    path: { propertyId: 'property-1' },
    body: { name: 'Ray Okafor', trade: '', phone: '603.555.0117', notes: '' },
  });
});

test('a refused number stays in its field with the reason', async () => {
  mockApiError('createContact', 422, {
    code: 'invalid_field',
    field: 'phone',
    message: 'Enter one number.',
  });
  await renderApp('/place');
  await pressButton('Add contact');
  await fillField('Phone', 'ask Ray');

  await pressButton('Save');

  expect(await screen.findByText('Enter one number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('ask Ray');
});

test('an edit starts from the contact’s details', async () => {
  const updateContact = mockApi('updateContact', undefined);
  const { name, trade, phone } = buildContact();
  await renderApp('/contacts/contact-1');
  await pressButton('Contact options');
  await pressButton('Edit contact');

  await fillField('Notes', '');
  await pressButton('Save');

  await waitFor(() =>
    expect(updateContact).toHaveBeenCalledWith({
      path: { contactId: 'contact-1' },
      body: { name, trade, phone, notes: '' },
    }),
  );
});

test('an admin deletes a contact after confirming', async () => {
  const deleteContact = mockApi('deleteContact', undefined);
  const app = await renderApp('/contacts/contact-1');
  await pressButton('Contact options');
  await pressButton('Delete contact');
  mockApi('listContacts', { items: [] });

  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/place'));
  expect(deleteContact).toHaveBeenCalledWith({ path: { contactId: 'contact-1' } });
});

test('a member reads the notes and is offered no editing', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });

  await renderApp('/contacts/contact-1');

  expect(await screen.findByText('Has a key.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Contact options' })).not.toBeOnTheScreen();
});
