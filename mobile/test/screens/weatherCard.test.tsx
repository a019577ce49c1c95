import { screen } from '@testing-library/react-native';

import { Icon } from '@/components/ui/Icon';
import { buildGroup } from '@/test/builders/group';
import { buildProperty } from '@/test/builders/property';
import { buildForecastDay, buildWeather, TEST_LOCATION } from '@/test/builders/weather';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { mockWeather } from '@/test/mockWeather';
import { renderApp, restartApp } from '@/test/renderApp';

beforeEach(() => mockWeather());

test('the card shows the current hour, the range and the UV index', async () => {
  await renderApp('/');

  const actual = await screen.findByRole('button', { name: /54°/ });

  expect(actual).toHaveTextContent(/54°ClearHigh 77° · Low 59°UV 7 · High/);
  expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
});

test('at night the UV index is named as the peak', async () => {
  const hours = [{ time: '2027-07-02T12:00', isNight: true }];
  mockWeather({ forecast: { days: [buildForecastDay()], hours } });

  await renderApp('/');

  expect(await screen.findByText('Peak UV 7 · High')).toBeOnTheScreen();
});

test('the temperature opens Today', async () => {
  await renderApp('/');

  await pressButton(/54°/);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('"7-day" opens Week', async () => {
  await renderApp('/');

  await pressButton('7-day');

  expect(await screen.findByRole('tab', { name: 'Week' })).toBeSelected();
});

test('a day opens Week with that day selected', async () => {
  await renderApp('/');

  await pressButton(/^Monday/);

  expect(await screen.findByRole('radio', { name: /^Monday/ })).toBeChecked();
});

test('a chip switches the property', async () => {
  const skiCabin = buildProperty({ ...TEST_LOCATION, id: 'property-2', name: 'Ski Cabin' });
  const snowForecast = { days: [buildForecastDay({ condition: 'snow' })], hours: [] };
  mockApi('listProperties', { items: [buildProperty(TEST_LOCATION), skiCabin] });
  mockApi('getWeather', ({ path }) =>
    buildWeather(path.propertyId === skiCabin.id ? { forecast: snowForecast } : {}),
  );
  await renderApp('/');

  await pressControl('radio', 'Ski Cabin');

  expect(await screen.findByText('Snow')).toBeOnTheScreen();
});

test('a clear day in the polar night has no sun icon', async () => {
  const days = [buildForecastDay({ condition: 'clear', polar: 'night' })];
  mockWeather({ forecast: { days, hours: [] } });

  await renderApp('/');
  await screen.findByText('Clear');

  const iconNames = screen.UNSAFE_getAllByType(Icon).map(({ props }) => props.name);
  expect(iconNames).not.toContain('sunny');
});

test('an archived property has no chip', async () => {
  const oldFarm = buildProperty({ id: 'property-2', name: 'Old Farm', archived: true });
  mockApi('listProperties', { items: [oldFarm, buildProperty(TEST_LOCATION)] });

  await renderApp('/');

  expect(await screen.findByRole('radio')).toHaveAccessibleName('Lake House');
});

test('the units selected in Settings apply to the card', async () => {
  await renderApp('/settings');

  await pressControl('radio', /^Metric/);
  await restartApp('/');

  expect(await screen.findByText('High 25° · Low 15°')).toBeOnTheScreen();
});

test('Home does not wait for the forecast', async () => {
  mockApi('getWeather', () => new Promise(() => {}));

  await renderApp('/');

  expect(await screen.findByText('No upcoming stays')).toBeOnTheScreen();
});

describe('a property without a location', () => {
  beforeEach(() => {
    mockApi('listProperties', { items: [buildProperty()] });
  });

  test('leads an admin to its form', async () => {
    const app = await renderApp('/');

    await pressButton('Add location');

    expect(app.getPathname()).toBe('/properties/property-1');
  });

  test('tells a member to ask an admin', async () => {
    mockApi('listGroups', { items: [buildGroup({ roles: [] })] });

    await renderApp('/');

    expect(await screen.findByText('Ask an admin to add a location.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add location' })).not.toBeOnTheScreen();
  });
});
