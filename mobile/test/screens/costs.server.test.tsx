import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { addMember } from '@/test/server/builders';
import { createGroupWithRate } from '@/test/server/costs';

test('four nights and an extra are estimated at 450 and raise the balance by 450', async () => {
  const member = await addMember(await createGroupWithRate(), 'Per Lindqvist');
  await renderApp('/bookings/new?checkIn=2027-07-12', { session: member });

  await pressButton('Friday, July 16, 2027');
  await pressButton('Increase Cleaning');
  expect(await screen.findByText('$450')).toBeOnTheScreen();

  await pressButton('Save');
  await pressControl('tab', 'More');
  await pressButton(/Costs/);
  expect(await screen.findByText('$450.00 charged · $0.00 paid')).toBeOnTheScreen();
  expect(screen.getByRole('summary')).toHaveTextContent(/^You owe\$450\.00/);
});
