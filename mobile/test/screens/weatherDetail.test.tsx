import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ForecastDay, ForecastHour } from '@/services/api/generated';
import { buildForecastDay, buildForecastHours } from '@/test/builders/weather';
import { advanceTime, TEST_DATE } from '@/test/clock';
import { pressControl } from '@/test/interactions';
import { mockWeather } from '@/test/mockWeather';
import { renderApp } from '@/test/renderApp';

const HOUR_WIDTH = 10;

async function openToday(days: ForecastDay[], hours: ForecastHour[] = buildForecastHours()) {
  mockWeather({ forecast: { days, hours } });
  await renderApp('/properties/property-1/weather');
  await screen.findByText('UV index');
}

function touchTemperatureChart(hour: number) {
  const chart = screen.getByLabelText(/^Temperature by hour/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 24 * HOUR_WIDTH } } });
  const x = (hour + 0.5) * HOUR_WIDTH;
  act(() => fireGestureHandler(getByGestureTestId('Temperature cursor'), [{ x }]));
}

test('Today shows sunrise, sunset, the UV index and a summary of each chart', async () => {
  await openToday([buildForecastDay()]);

  const summaries = ['32° – 73°F', '0.12 in', 'up to 14 mph', '50% – 73%'];
  for (const expected of [/5:41/, '21:08', '7 · High', ...summaries]) {
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
});

test('a chart shows the value under the finger until shortly after it lifts', async () => {
  await openToday([buildForecastDay()]);

  touchTemperatureChart(15);
  expect(screen.getByText('15:00 · 59°F')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.queryByText('15:00 · 59°F')).not.toBeOnTheScreen();
});

test('an hour without a value is not read as zero', async () => {
  const hours = [{ time: '2027-07-02T14:00', temperature: 20 }, { time: '2027-07-02T15:00' }];
  await openToday([buildForecastDay()], hours);

  touchTemperatureChart(15);

  expect(screen.getByText('15:00 · no forecast')).toBeOnTheScreen();
  expect(screen.getByText('68° – 68°F')).toBeOnTheScreen();
});

test('a chart without any value says so', async () => {
  await openToday([{ date: TEST_DATE }], [{ time: '2027-07-02T15:00', precipitation: 0 }]);

  expect(screen.getAllByText('No forecast')).toHaveLength(3);
  expect(screen.getByText('None expected')).toBeOnTheScreen();
});

test.each([
  ['day', 'Sun is up all day'],
  ['night', 'Sun doesn’t rise'],
] as const)('a polar %s replaces sunrise and sunset', async (polar, expected) => {
  await openToday([{ date: TEST_DATE, polar }]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('Sunrise')).not.toBeOnTheScreen();
});

test('Week shows the details of the selected day', async () => {
  const saturday = { date: '2027-07-03', condition: 'rain', precipitationProbability: 80 } as const;
  await openToday([buildForecastDay(), saturday]);

  await pressControl('tab', 'Week');
  await pressControl('radio', 'Saturday, Rain, 80% chance of precipitation');

  expect(screen.getByRole('heading', { name: 'Sat, Jul 3 · Rain' })).toBeOnTheScreen();
  expect(screen.getByText('No hourly forecast for this day')).toBeOnTheScreen();
});
