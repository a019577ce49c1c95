import { screen, waitFor } from '@testing-library/react-native';

import { shareFile } from '@/services/shareFile';
import { buildBalance, buildMemberBalances, buildPayment } from '@/test/builders/cost';
import { setDeviceTimeZone } from '@/test/deviceTimeZone';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { type CostData, mockCosts } from '@/test/mockCosts';
import { goOffline, goOnline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

jest.mock('@/services/shareFile');

const formerMember = buildMemberBalances({
  userId: 'user-2',
  displayName: 'Jonas Lindqvist',
  isFormerMember: true,
  balances: [buildBalance({ amount: '64.90' })],
});

async function openLedger(data?: CostData) {
  mockCosts({ roles: ['financialAdmin'], members: [buildMemberBalances(), formerMember], ...data });
  await renderApp('/costs');
  await pressControl('tab', 'Ledger');
  await screen.findByText('Balances');
}

async function selectMember(name: RegExp) {
  await pressButton(/^(Paid by|Charged to):/);
  await pressControl('radio', name);
}

async function startPayment() {
  await openLedger();
  await pressButton('Record payment');
  await selectMember(/Jonas/);
}

/** Returns the body of the request that Save sends. */
async function saveNewEntry() {
  const createEntry = mockApi('createLedgerEntry', buildPayment());
  await pressButton('Save');
  return createEntry.mock.lastCall?.[0].body;
}

test('a former member is listed with their balance', async () => {
  await openLedger();

  expect(screen.getByRole('button', { name: /Jonas/ })).toHaveTextContent(
    /Owes \$64\.90No longer in the family/,
  );
});

test('a payment offers the amount that the selected member owes', async () => {
  await startPayment();

  await selectMember(/Maja/);

  expect(await saveNewEntry()).toMatchObject({
    type: 'payment',
    userId: 'user-1',
    amount: '450.00',
    currency: 'USD',
  });
});

test('a typed amount survives a change of member, and is sent as a decimal', async () => {
  await startPayment();

  await fillField('Amount (USD)', '1 250,00');
  await selectMember(/Maja/);

  expect(await saveNewEntry()).toMatchObject({ amount: '1250.00' });
});

test('a payment from a member’s own ledger starts with their debt and its currency', async () => {
  const balances = [buildBalance({ currency: 'NOK', amount: '900.00' })];
  await openLedger({ members: [{ ...formerMember, balances }] });
  await pressButton(/Jonas/);
  await screen.findByText('Owes');

  await pressButton('Record payment');

  expect(await saveNewEntry()).toMatchObject({
    userId: 'user-2',
    amount: '900.00',
    currency: 'NOK',
  });
});

test('a payment at 20:00 on 31 December in Los Angeles is dated 31 December', async () => {
  setDeviceTimeZone('America/Los_Angeles');
  await openLedger();
  jest.setSystemTime(new Date('2027-12-31T20:00:00-08:00'));

  await pressButton('Record payment');
  await selectMember(/Jonas/);

  expect(await saveNewEntry()).toMatchObject({ date: '2027-12-31' });
});

test('an ambiguous amount is questioned and not sent', async () => {
  await startPayment();

  await fillField('Amount (USD)', '1.250');

  expect(await saveNewEntry()).toBeUndefined();
  expect(screen.getByText(/Is that 1250 or 1\.25\?/)).toBeOnTheScreen();
});

test('a retried payment keeps its ID and stores the edits made since', async () => {
  await startPayment();
  await goOffline();
  await pressButton('Save');
  await screen.findByText('Needs connection');
  await goOnline();
  const updateEntry = mockApi('updateLedgerEntry', buildPayment());

  await fillField('Amount (USD)', '60');
  const created = await saveNewEntry();

  await screen.findByText('Payment recorded');
  expect(updateEntry.mock.lastCall?.[0]).toMatchObject({
    path: { entryId: created?.id },
    body: { amount: '60' },
  });
});

test('a manual charge starts without an amount', async () => {
  await openLedger();
  await pressButton('Add charge');
  await selectMember(/Jonas/);
  expect(screen.getByLabelText('Amount (USD)')).toHaveDisplayValue('');

  await fillField('Amount (USD)', '$12.50');
  await fillField('Note', 'Paddle');

  expect(await saveNewEntry()).toMatchObject({ type: 'charge', amount: '12.50', note: 'Paddle' });
});

test('the payment instructions can be edited', async () => {
  const setPaymentInfo = mockApi('setPaymentInfo', undefined);
  await openLedger();

  await pressButton('Edit how to pay');
  await fillField('Instructions', 'Pay Elin in cash.');
  await pressButton('Save');

  expect(setPaymentInfo.mock.lastCall?.[0].body).toEqual({ instructions: 'Pay Elin in cash.' });
});

test.each(['', '\uFEFF'])(
  'an export received with the prefix %j has one byte order mark',
  async (prefix) => {
    mockApi('exportLedger', ({ query }) => `${prefix}Date\r\n${query.year}-01-01\r\n`);
    await openLedger();

    await pressButton('Export for a spreadsheet');
    await pressButton('2026');

    const expected = {
      name: 'kinstay-ledger-2026.csv',
      mimeType: 'text/csv',
      content: '\uFEFFDate\r\n2026-01-01\r\n',
    };
    await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expected));
  },
);

test('a failed export shows its reason', async () => {
  mockApiError('exportLedger', 500, { code: 'internal', message: 'Something went wrong.' });
  await openLedger();

  await pressButton('Export for a spreadsheet');
  await pressButton('2026');

  expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
});
