import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { createGroupWithCap, createGroupWithTurns } from '@/test/server/bookingRules';
import { addMember, createGroupWithProperty, type Account } from '@/test/server/builders';

/** Selects three nights in September, and expects `message` from both the quote and the save. */
async function expectRefusal(session: Account, message: string) {
  await renderApp('/bookings/new?checkIn=2027-09-13', { session });
  await pressButton('Thursday, September 16, 2027');
  const quotedMessage = await screen.findByText(message);

  await pressButton('Save');

  await waitFor(() => expect(quotedMessage).not.toBeOnTheScreen());
  expect(await screen.findByText(message)).toBeOnTheScreen();
}

test('a member of the second picking group is blocked with the date their turn opens', async () => {
  const { member } = await createGroupWithTurns();

  await expectRefusal(member, 'Your turn opens on Jul 8, 2027 at 9:00 AM.');
});

test('with a cap of 7 and 5 nights held, 3 more are refused with the cap message', async () => {
  const { member } = await createGroupWithCap();

  await expectRefusal(
    member,
    'Autumn allows 7 nights per person. You have booked 5 and have 2 left.',
  );
});

test('the server accepts the editor’s season and its copy for next year', async () => {
  const fixture = await createGroupWithProperty();
  await addMember(fixture, 'Per Lindqvist');
  await renderApp(`/seasons/new?propertyId=${fixture.property.id}`, { session: fixture.admin });
  await fillField('Season name', 'Summer 2028');
  await pressButton('Give each person a turn');
  await pressButton('Save');

  await pressButton('Copy to next year');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Summer 2029' })).toBeOnTheScreen();
});
