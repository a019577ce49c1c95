import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildBooking } from '@/test/builders/booking';
import {
  buildBalance,
  buildBookingCharge,
  buildMemberBalances,
  buildPayment,
} from '@/test/builders/cost';
import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookings } from '@/test/mockBookings';
import { type CostData, mockCosts } from '@/test/mockCosts';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const withoutCosts = { rates: [], members: [buildMemberBalances({ balances: [] })] };

function openCosts(data?: CostData) {
  mockCosts(data);
  return renderApp('/costs');
}

function withBalance(amount: string): CostData {
  return { members: [buildMemberBalances({ balances: [buildBalance({ amount })] })] };
}

test('More leads a member to their balance, without the Ledger and Rates segments', async () => {
  mockCosts();
  await renderApp('/more');

  await pressButton(/Costs/);

  expect(await screen.findByText('$450.00')).toBeOnTheScreen();
  expect(screen.getByText('$1,150.00 charged · $700.00 paid')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /Ledger|Rates/ })).not.toBeOnTheScreen();
});

test.each([
  ['25.00', 'You owe', '$25.00'],
  ['-25.00', 'Your credit', '$25.00'],
  ['0.00', 'All settled', '$0.00'],
])('a balance of %s reads "%s %s"', async (amount, expectedLabel, expectedAmount) => {
  await openCosts(withBalance(amount));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

test('each currency has its own balance', async () => {
  const yenBalance = { currency: 'JPY', amount: '24000', charged: '24000', paid: '0' };
  await openCosts({ members: [buildMemberBalances({ balances: [yenBalance, buildBalance()] })] });

  expect(await screen.findByText('¥24,000')).toBeOnTheScreen();
  expect(screen.getByText('$450.00')).toBeOnTheScreen();
});

test('the payment instructions can be copied', async () => {
  await openCosts();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('Transfer to account 1234.');
});

test('a booking’s charge opens the booking', async () => {
  mockBookings(buildBooking());
  const app = await openCosts({ entries: [buildBookingCharge()] });

  await pressButton(/Jul 3 – 7 · 4 nights/);

  expect(app.getPathname()).toBe('/bookings/booking-1');
});

test('a member can edit neither a payment nor the instructions', async () => {
  await openCosts({ entries: [buildPayment()] });

  expect(await screen.findByText('−$700.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Payment|Edit/ })).not.toBeOnTheScreen();
});

test('the next page continues the list under each year’s heading', async () => {
  mockCosts();
  const earlierEntries = ['2027-01-05', '2026-12-31'].map((date) =>
    buildPayment({ id: date, date }),
  );
  mockApi('listLedgerEntries', ({ query }) =>
    query?.cursor === 'page-2'
      ? { items: earlierEntries }
      : { items: [buildPayment()], nextCursor: 'page-2' },
  );
  await renderApp('/costs');

  await pressButton('Show earlier');

  expect(await screen.findByRole('heading', { name: '2026' })).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: '2027' })).toHaveLength(1);
});

test.each(['ledger.updated', 'booking.cancelled'] as const)(
  '%s refreshes the balance',
  async (eventType) => {
    await openCosts();
    await screen.findByText('You owe');

    mockCosts(withBalance('0.00'));
    await emitRealtimeEvent(eventType);

    expect(await screen.findByText('All settled')).toBeOnTheScreen();
  },
);

test('a failed load can be retried', async () => {
  mockCosts();
  mockApiError('listBalances', 500, { code: 'internal', message: 'Something went wrong.' });
  await renderApp('/costs');
  await screen.findByText('Something went wrong.');

  mockCosts();
  await pressButton('Retry');

  expect(await screen.findByText('You owe')).toBeOnTheScreen();
});

test('without rates, a member is told that cost sharing is off', async () => {
  await openCosts(withoutCosts);

  expect(await screen.findByText(/doesn’t charge for stays/)).toBeOnTheScreen();
});

test('without rates, an admin is led to choose a financial admin', async () => {
  const app = await openCosts({ ...withoutCosts, roles: ['admin'] });

  await pressButton('Choose a financial admin');

  expect(app.getPathname()).toBe('/members');
});

test('without rates, a financial admin is led to set one', async () => {
  await openCosts({ ...withoutCosts, roles: ['financialAdmin'] });

  await pressButton('Go to Rates');

  expect(await screen.findByText('Set a nightly rate')).toBeOnTheScreen();
});

test('a link to another member’s ledger leads an admin without the financial role to their own', async () => {
  mockCosts({ roles: ['admin'] });
  const app = await renderApp('/costs/user-2');

  await screen.findByText('You owe');

  expect(app.getPathname()).toBe('/costs');
});
