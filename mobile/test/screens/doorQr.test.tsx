import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import QRCode from 'react-native-qrcode-svg';

import { buildGuide } from '@/test/builders/guide';
import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const GUEST_URL = 'https://kinstay.example/guest/FIRST';
const NEW_GUEST_URL = 'https://kinstay.example/guest/SECOND';
const PRINT_FAILURE = 'That couldn’t be printed. Try again.';

async function openDoorQr(guide = buildGuide()) {
  mockApi('listGuides', { items: [guide] });
  mockApi('getGuestLink', { url: GUEST_URL });
  await renderApp('/guides/guide-1/qr');
}

function getPrintedHtml() {
  return jest.mocked(printAsync).mock.lastCall?.[0].html;
}

test('the screen shows the code and says who can read the guide', async () => {
  await openDoorQr();

  expect(await screen.findByText('Anyone with this code can read this guide')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(GUEST_URL);
});

test('the printed sign names the property, the guide and the link', async () => {
  await openDoorQr();

  await pressButton('Print sign');

  expect(getPrintedHtml()).toMatch(/Lake House[^]*Check-in[^]*<svg[^]*guest\/FIRST/);
});

test('markup in a title is printed as text', async () => {
  await openDoorQr(buildGuide({ title: 'Sjøhytta <b>' }));

  await pressButton('Print sign');

  expect(getPrintedHtml()).toContain('<h1>Sjøhytta &lt;b&gt;</h1>');
});

test('a failed print is reported', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing job failed'));
  await openDoorQr();

  await pressButton('Print sign');

  expect(await screen.findByText(PRINT_FAILURE)).toBeOnTheScreen();
});

test('closing the print dialog is not a failure', async () => {
  const cancellation = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(cancellation);
  await openDoorQr();

  await pressButton('Print sign');

  expect(printAsync).toHaveBeenCalled();
  expect(screen.queryByText(PRINT_FAILURE)).not.toBeOnTheScreen();
});

test('a new code needs a confirmation', async () => {
  const regenerateLink = mockApi('regenerateGuestLink', { url: NEW_GUEST_URL });
  await openDoorQr();

  await pressButton('Get a new code');

  expect(await screen.findByText('Get a new code?')).toBeOnTheScreen();
  expect(regenerateLink).not.toHaveBeenCalled();
});

test('a new code is printed even when the link cannot be refetched', async () => {
  mockApi('regenerateGuestLink', { url: NEW_GUEST_URL });
  await openDoorQr();
  await pressButton('Get a new code');
  mockApiError('getGuestLink', 500, { code: 'internal', message: 'Something went wrong.' });

  await pressButton('Replace code');
  await screen.findByText('The new code is ready to print');
  await pressButton('Print sign');

  expect(getPrintedHtml()).toContain(NEW_GUEST_URL);
});
