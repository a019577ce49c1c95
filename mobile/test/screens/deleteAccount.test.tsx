import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

test('the confirmation names the bookings and groups that go with the account', async () => {
  mockApi('previewAccountDeletion', {
    cancelledBookingCount: 2,
    deletedGroupNames: ['Berg family'],
  });
  await renderApp('/profile');

  await pressButton('Delete account');

  expect(await screen.findByText(/2 upcoming stays will be cancelled/)).toHaveTextContent(
    /Berg family has no other members/,
  );
});

test('a last admin is told to hand over first', async () => {
  const message = 'You are the only admin of Lindqvist family. Make someone else an admin first.';
  mockApiError('previewAccountDeletion', 422, { code: 'last_admin', message });
  await renderApp('/profile');

  await pressButton('Delete account');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen();
});

test('deleting the account opens sign-in and says so', async () => {
  mockApi('previewAccountDeletion', { cancelledBookingCount: 0, deletedGroupNames: [] });
  mockApi('deleteAccount', undefined);
  await renderApp('/profile');

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
});
