import { buildWeather } from '@/test/builders/weather';
import { TEST_NOW } from '@/test/clock';
import { setDeviceTimeZone } from '@/test/deviceTimeZone';

import { addDays } from './dates';
import { getCurrentForecast } from './forecast';

const NOW_MS = Date.parse(TEST_NOW);

test("today is the property's date, whatever the device's zone", () => {
  setDeviceTimeZone('America/Los_Angeles');
  const weather = buildWeather({ utcOffsets: [{ startsAt: TEST_NOW, minutes: 765 }] });

  const actual = getCurrentForecast(weather, NOW_MS);

  expect(actual?.currentTime).toBe('2027-07-03T00:45');
  expect(actual?.today.date).toBe('2027-07-03');
});

test.each([
  ['before the fetch', '2027-03-13T11:59:00Z', '2027-03-13T06:59'],
  ['before DST starts', '2027-03-14T06:59:00Z', '2027-03-14T01:59'],
  ['after DST starts', '2027-03-14T07:00:00Z', '2027-03-14T03:00'],
])('the time at the property is correct %s', (_, instant, expected) => {
  const utcOffsets = [
    { startsAt: '2027-03-13T12:00:00Z', minutes: -300 },
    { startsAt: '2027-03-14T07:00:00Z', minutes: -240 },
  ];

  const actual = getCurrentForecast(buildWeather({ utcOffsets }), Date.parse(instant));

  expect(actual?.currentTime).toBe(expected);
});

test('a longer forecast is limited to seven days', () => {
  const days = Array.from({ length: 16 }, (_, index) => ({ date: addDays('2027-07-01', index) }));

  const actual = getCurrentForecast(buildWeather({ forecast: { days, hours: [] } }), NOW_MS);

  expect(actual?.days).toEqual(days.slice(1, 8));
});

test.each([
  ['2027-07-02T10:00', true],
  ['2027-07-02T09:00', false],
])('at noon, a last entry from %s is current: %s', (time, expected) => {
  const forecast = { days: [{ date: '2027-07-02' }], hours: [{ time }] };

  const actual = getCurrentForecast(buildWeather({ forecast }), NOW_MS);

  expect(actual?.currentHour !== undefined).toBe(expected);
});

test('a forecast is stale after an hour', () => {
  expect(getCurrentForecast(buildWeather(), NOW_MS + 59 * 60_000)?.isStale).toBe(false);
  expect(getCurrentForecast(buildWeather(), NOW_MS + 61 * 60_000)?.isStale).toBe(true);
});
