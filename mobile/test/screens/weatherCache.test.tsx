import { screen } from '@testing-library/react-native';

import { buildProperty } from '@/test/builders/property';
import { TEST_LOCATION } from '@/test/builders/weather';
import { advanceTime, TEST_NOW } from '@/test/clock';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { mockWeather, mockWeatherFailure } from '@/test/mockWeather';
import { goOffline, goOnline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp, restartApp } from '@/test/renderApp';

beforeEach(() => mockWeather());

async function loadForecast() {
  await renderApp('/');
  await screen.findByText('54°');
}

async function restartOffline(instant: string) {
  await goOffline();
  jest.setSystemTime(new Date(instant));
  await restartApp('/');
}

test('after a restart in airplane mode, the card shows the last forecast and its time', async () => {
  await loadForecast();

  await restartOffline('2027-07-02T12:10:00Z');

  expect(await screen.findByText('Last updated 12:00')).toBeOnTheScreen();
  expect(screen.getByText('54°')).toBeOnTheScreen();
});

test('the forecast of a property that was never selected is available offline', async () => {
  const skiCabin = buildProperty({ ...TEST_LOCATION, id: 'property-2', name: 'Ski Cabin' });
  mockApi('listProperties', { items: [buildProperty(TEST_LOCATION), skiCabin] });
  await loadForecast();
  await restartOffline('2027-07-02T12:10:00Z');

  await pressControl('radio', 'Ski Cabin');

  expect(screen.getByText('Last updated 12:00')).toBeOnTheScreen();
});

test('a two-day-old forecast has its date, the current hour and no past day', async () => {
  await loadForecast();

  await restartOffline('2027-07-04T20:10:00Z');

  expect(await screen.findByText('Last updated Fri, Jul 2, 12:00')).toBeOnTheScreen();
  expect(screen.getByText('68°')).toBeOnTheScreen();
  expect(screen.getByText('Sun')).toBeOnTheScreen();
  expect(screen.queryByText('Sat')).not.toBeOnTheScreen();
});

test('a forecast whose days have all passed is unavailable', async () => {
  await loadForecast();

  await restartOffline('2027-07-09T00:10:00Z');

  expect(await screen.findByText('Forecast unavailable')).toBeOnTheScreen();
});

test('an open card moves to the next hour while offline', async () => {
  await loadForecast();
  await restartOffline('2027-07-02T12:59:00Z');
  await screen.findByText('54°');

  await advanceTime(60_000);

  expect(screen.getByText('55°')).toBeOnTheScreen();
});

test('reconnecting replaces the cached forecast', async () => {
  await loadForecast();
  await restartOffline('2027-07-02T15:00:00Z');
  await screen.findByText('Last updated 12:00');
  const days = [{ date: '2027-07-02', condition: 'fog' as const }];
  mockWeather({ fetchedAt: '2027-07-02T15:00:00Z', forecast: { days, hours: [] } });

  await goOnline();

  expect(await screen.findByText('Fog')).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
});

test('a failed refetch keeps the last forecast', async () => {
  await loadForecast();
  mockWeatherFailure();

  await emitRealtimeEvent('property.updated');

  expect(await screen.findByText('Last updated 12:00')).toBeOnTheScreen();
  expect(screen.getByText('54°')).toBeOnTheScreen();
});

test('the forecast of a former location is not shown', async () => {
  await loadForecast();
  mockApi('listProperties', { items: [buildProperty({ ...TEST_LOCATION, latitude: 60.86 })] });
  mockWeatherFailure();

  await emitRealtimeEvent('property.updated');

  expect(await screen.findByText('Forecast unavailable')).toBeOnTheScreen();
});

test("the server's stale forecast is labelled in the property's time", async () => {
  mockWeather({ isStale: true, utcOffsets: [{ startsAt: TEST_NOW, minutes: 120 }] });

  await renderApp('/');

  expect(await screen.findByText('Last updated 14:00 (Lake House time)')).toBeOnTheScreen();
});

test('Retry loads a forecast that was unavailable', async () => {
  mockWeatherFailure();
  await renderApp('/');
  await screen.findByText('Forecast unavailable');
  mockWeather();

  await pressButton('Retry');

  expect(await screen.findByText('54°')).toBeOnTheScreen();
});
