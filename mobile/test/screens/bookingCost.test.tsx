import { screen, waitFor } from '@testing-library/react-native';

import type { Rate } from '@/services/api/generated';
import { buildBooking } from '@/test/builders/booking';
import { buildEstimate, buildRate } from '@/test/builders/cost';
import { buildProperty } from '@/test/builders/property';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookings } from '@/test/mockBookings';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const boat = { id: 'extra-2', name: 'Boat', price: '15.00', unit: 'perNight' } as const;

async function selectDates(rates = [buildRate()]) {
  mockApi('listRates', { items: rates });
  await renderApp('/bookings/new?checkIn=2027-09-13');
  await pressButton('Friday, September 17, 2027');
  await screen.findByText('These dates are free');
}

async function openPricedBooking(path: string, rates: Rate[] = []) {
  mockApi('listRates', { items: rates });
  mockBookings(buildBooking({ estimate: buildEstimate() }));
  await renderApp(`/bookings/booking-1${path}`);
}

/** Returns the extras that Save sends. */
async function saveForm(operationId: 'createBooking' | 'updateBooking') {
  const saveBooking = mockApi(operationId, buildBooking());
  await pressButton('Save');
  return saveBooking.mock.calls[0][0].body.extras;
}

beforeEach(() => {
  mockApi('quoteBooking', ({ body }) => ({
    estimate: buildEstimate(body.extras?.length ? {} : { amount: '400.00', extras: [] }),
  }));
});

test('a property without a rate shows no money', async () => {
  mockApi('quoteBooking', {});

  await selectDates([]);

  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});

test('the unit prices show before dates are selected', async () => {
  mockApi('listRates', { items: [buildRate()] });

  await renderApp('/bookings/new');

  expect(await screen.findByText('$100 per night')).toBeOnTheScreen();
  expect(screen.getByText('$50 per stay')).toBeOnTheScreen();
});

test('adding an extra shows the server’s itemised estimate', async () => {
  await selectDates();

  await pressButton('Increase Cleaning');

  expect(await screen.findByText('$450')).toBeOnTheScreen();
  expect(screen.getByText('4 × $100 + $50 Cleaning')).toBeOnTheScreen();
});

test('pressing the estimate shows each line', async () => {
  await selectDates();

  await pressButton(/\$400/);

  expect(await screen.findByText('4 nights × $100')).toBeOnTheScreen();
});

test('Save sends only the extras with a quantity', async () => {
  await selectDates([buildRate({ extras: [...buildRate().extras, boat] })]);

  await pressButton('Increase Cleaning');
  await pressButton('Increase Boat');
  await pressButton('Increase Boat');
  await pressButton('Decrease Cleaning');

  expect(await saveForm('createBooking')).toEqual([{ extraId: boat.id, qty: 2 }]);
});

test('an extra of the previously selected property is not sent', async () => {
  mockApi('listProperties', {
    items: [buildProperty(), buildProperty({ id: 'property-2', name: 'Ski Cabin' })],
  });
  await selectDates();
  await pressButton('Increase Cleaning');

  await pressControl('radio', 'Ski Cabin');

  expect(await saveForm('createBooking')).toBeUndefined();
});

test('a second attempt to save with an extra books without a further edit', async () => {
  await selectDates();
  await pressButton('Increase Cleaning');
  mockApiError('createBooking', 500, { code: 'internal', message: 'Something went wrong.' });
  await pressButton('Save');
  await screen.findByText('Something went wrong.');

  mockApi('createBooking', ({ body: { extras, ...values } }) =>
    buildBooking({ ...values, estimate: buildEstimate() }),
  );
  await pressButton('Save');

  expect(await screen.findByText('Stay booked')).toBeOnTheScreen();
});

test('a rate change refreshes the estimate', async () => {
  await selectDates();

  mockApi('quoteBooking', { estimate: buildEstimate({ amount: '24000', currency: 'JPY' }) });
  await emitRealtimeEvent('rate.updated');

  expect(await screen.findByText('¥24,000')).toBeOnTheScreen();
});

test('an extra deleted while the form is open is not sent', async () => {
  await selectDates();
  await pressButton('Increase Cleaning');

  mockApi('listRates', { items: [buildRate({ extras: [] })] });
  await emitRealtimeEvent('rate.updated');
  await waitFor(() => expect(screen.queryByText('Cleaning')).not.toBeOnTheScreen());

  expect(await saveForm('createBooking')).toEqual([]);
});

test('an edit that changes no quantity leaves the extras to the server', async () => {
  await openPricedBooking('/edit');

  await pressButton('Increase Guests');

  expect(await saveForm('updateBooking')).toBeUndefined();
});

test('an edit keeps an extra that is no longer offered when another is added', async () => {
  await openPricedBooking('/edit', [buildRate({ extras: [boat] })]);

  await pressButton('Increase Boat');

  expect(await saveForm('updateBooking')).toEqual([
    { extraId: 'extra-1', qty: 1 },
    { extraId: boat.id, qty: 1 },
  ]);
});

test('an edit shows the booking’s own prices and offers no extra in another currency', async () => {
  await openPricedBooking('/edit', [
    buildRate({ currency: 'EUR', extras: [...buildRate().extras, boat] }),
  ]);

  await screen.findByText('These dates are free');

  expect(screen.getByText('$50 per stay')).toBeOnTheScreen();
  expect(screen.queryByText('Boat')).not.toBeOnTheScreen();
});

test('Booking Detail itemises the cost', async () => {
  await openPricedBooking('');

  expect(await screen.findByText('$450.00')).toBeOnTheScreen();
  expect(screen.getByText('4 nights × $100')).toBeOnTheScreen();
  expect(screen.getByText('Cleaning')).toBeOnTheScreen();
});

test('cancelling says that the charge is removed', async () => {
  await openPricedBooking('');

  await pressButton('Cancel stay');

  expect(await screen.findByText(/The charge of \$450\.00 will be removed/)).toBeOnTheScreen();
});
