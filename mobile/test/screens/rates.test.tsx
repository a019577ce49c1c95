import { screen } from '@testing-library/react-native';

import { buildRate } from '@/test/builders/cost';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { type CostData, mockCosts } from '@/test/mockCosts';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const propertyPath = { propertyId: 'property-1' };

async function openRates(data?: CostData) {
  mockCosts({ roles: ['financialAdmin'], ...data });
  await renderApp('/costs');
  await pressControl('tab', 'Rates');
}

test('a first rate is saved with its currency', async () => {
  const setRate = mockApi('setRate', undefined);
  await openRates({ rates: [] });

  await pressButton(/Set a nightly rate/);
  await pressButton(/^Currency:/);
  await pressControl('radio', /Japanese yen/);
  await fillField('Price per night (JPY)', '¥8,000');
  await pressButton('Save');

  expect(setRate).toHaveBeenCalledWith({
    path: propertyPath,
    body: { nightly: '8000', currency: 'JPY' },
  });
});

test('a nightly rate of 0 is shown as a rate', async () => {
  await openRates({ rates: [buildRate({ nightly: '0.00' })] });

  expect(await screen.findByText('$0 per night')).toBeOnTheScreen();
});

test('a refused rate keeps the typed amount and shows the reason', async () => {
  const message = 'An amount in USD has at most 2 decimals.';
  mockApiError('setRate', 422, { code: 'invalid_field', field: 'nightly', message });
  await openRates();

  await pressButton(/Nightly rate/);
  await fillField('Price per night (USD)', '12.3456');
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price per night (USD)')).toHaveDisplayValue('12.3456');
});

test('a rate changed elsewhere does not replace a typed amount', async () => {
  await openRates();
  await pressButton(/Nightly rate/);
  await fillField('Price per night (USD)', '110');

  mockApi('listRates', { items: [buildRate({ nightly: '120.00' })] });
  await emitRealtimeEvent('rate.updated');

  await screen.findByText('$120 per night', { includeHiddenElements: true });
  expect(screen.getByLabelText('Price per night (USD)')).toHaveDisplayValue('110');
});

test('deleting a rate names its consequence first', async () => {
  const deleteRate = mockApi('deleteRate', undefined);
  await openRates();
  await pressButton(/Nightly rate/);

  await pressButton('Delete rate');
  await screen.findByText(/Its extras are deleted too/);
  await pressButton('Delete');

  expect(deleteRate).toHaveBeenCalledWith({ path: propertyPath });
});

test('an extra is added with its unit', async () => {
  const createExtra = mockApi('createExtra', buildRate().extras[0]);
  await openRates();

  await pressButton('Add extra at Lake House');
  await fillField('Name', 'Boat');
  await fillField('Price (USD)', '12,50');
  await pressControl('tab', 'Per night');
  await pressButton('Save');

  expect(createExtra).toHaveBeenCalledWith({
    path: propertyPath,
    body: { name: 'Boat', price: '12.50', unit: 'perNight' },
  });
});

test('an extra can be repriced', async () => {
  const updateExtra = mockApi('updateExtra', buildRate().extras[0]);
  await openRates();

  await pressButton(/Cleaning/);
  await fillField('Price (USD)', '60');
  await pressButton('Save');

  expect(updateExtra).toHaveBeenCalledWith({
    path: { extraId: 'extra-1' },
    body: { name: 'Cleaning', price: '60', unit: 'perStay' },
  });
});

test('an extra can be deleted', async () => {
  const deleteExtra = mockApi('deleteExtra', undefined);
  await openRates();

  await pressButton(/Cleaning/);
  await pressButton('Delete extra');
  await pressButton('Delete');

  expect(deleteExtra).toHaveBeenCalledWith({ path: { extraId: 'extra-1' } });
});
