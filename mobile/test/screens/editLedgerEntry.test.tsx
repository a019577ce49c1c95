import { screen } from '@testing-library/react-native';

import { buildPayment } from '@/test/builders/cost';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockCosts } from '@/test/mockCosts';
import { renderApp } from '@/test/renderApp';

/** Returns the request that Save sends. */
async function saveEntry() {
  const updateEntry = mockApi('updateLedgerEntry', buildPayment());
  await pressButton('Save');
  return updateEntry.mock.lastCall?.[0];
}

beforeEach(async () => {
  mockCosts({ roles: ['financialAdmin'], entries: [buildPayment()] });
  await renderApp('/costs');
  await pressButton(/Bank transfer/);
});

test('a payment can be corrected', async () => {
  await fillField('Amount (USD)', '70');

  expect(await saveEntry()).toMatchObject({
    path: { entryId: 'entry-1' },
    body: { amount: '70', date: '2027-03-20', note: 'Bank transfer', version: 1 },
  });
});

test('deleting a payment names its consequence first', async () => {
  const deleteEntry = mockApi('deleteLedgerEntry', undefined);

  await pressButton('Delete payment');
  await screen.findByText('Maja Berg will owe $700.00 more.');
  await pressButton('Delete');

  expect(deleteEntry).toHaveBeenCalledWith({ path: { entryId: 'entry-1' } });
});

describe('when someone else corrected the amount first', () => {
  beforeEach(async () => {
    mockApi('listLedgerEntries', { items: [buildPayment({ amount: '70.00', version: 2 })] });
    mockApiError('updateLedgerEntry', 409, { code: 'conflict', message: 'Someone changed this.' });
    await fillField('Note', 'Cash');
    await pressButton('Save');
    await screen.findByText('Someone changed this.');
  });

  test('the sheet says what the payment is now', () => {
    expect(screen.getByText('This payment is now $70.00 on Mar 20')).toBeOnTheScreen();
  });

  test('saving again keeps both corrections', async () => {
    const request = await saveEntry();

    expect(request?.body).toMatchObject({ amount: '70.00', note: 'Cash', version: 2 });
  });

  test('closing the sheet still asks first', async () => {
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});
