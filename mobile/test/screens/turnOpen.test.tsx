import { screen, waitFor } from '@testing-library/react-native';

import type { PickingGroup } from '@/services/api/generated';
import { buildPickingGroup } from '@/test/builders/bookingRule';
import { advanceTime } from '@/test/clock';
import { pressButton } from '@/test/interactions';
import { mockBookingRule } from '@/test/mockBookingRule';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp, restartApp } from '@/test/renderApp';

const TITLE = 'Your turn is open';

function mockPickingGroup(overrides: Partial<PickingGroup>) {
  mockBookingRule({ pickingGroups: [buildPickingGroup(overrides)] });
}

async function openHomeWithBanner() {
  mockBookingRule();
  await renderApp('/');
  await screen.findByText(TITLE);
}

test('Home says where and until when the turn is open', async () => {
  await openHomeWithBanner();

  expect(screen.getByText('Lake House, Winter 2027–28 Until Sun, Jul 4, 21:00')).toBeOnTheScreen();
});

test('the banner appears on turn.open', async () => {
  mockPickingGroup({ windowStatus: 'upcoming' });
  await renderApp('/');
  await screen.findByText('Upcoming stays');
  expect(screen.queryByText(TITLE)).toBeNull();
  mockPickingGroup({ windowStatus: 'open' });

  await emitRealtimeEvent('turn.open');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('the banner goes when the member is taken out of the open group', async () => {
  await openHomeWithBanner();
  mockPickingGroup({ memberIds: ['user-2'] });

  await emitRealtimeEvent('bookingRule.updated');

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});

test('the banner goes within a minute of the window closing', async () => {
  await openHomeWithBanner();
  mockPickingGroup({ windowStatus: 'closed' });

  await advanceTime(60_000);

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});

test('an offline launch after the window shows no banner', async () => {
  await openHomeWithBanner();
  await goOffline();
  jest.setSystemTime(new Date('2027-07-06T12:00:00Z'));

  await restartApp('/');

  await screen.findByText('Upcoming stays');
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('Book opens the form at the season’s first month', async () => {
  await openHomeWithBanner();

  await pressButton('Book Winter 2027–28');

  expect(await screen.findByText('December 2027')).toBeOnTheScreen();
});
