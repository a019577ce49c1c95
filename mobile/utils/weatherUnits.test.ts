import { formatDegrees, getRegionUnits, UNITS_BY_MODE } from './weatherUnits';

test.each([
  ['a phone in the US', 'US', 'us', 'fahrenheit', '°F mph in'],
  ['a phone in the US set to Celsius', 'US', 'us', 'celsius', '°C mph in'],
  ['a phone in Britain', 'GB', 'uk', 'celsius', '°C mph mm'],
  ['a phone in Canada', 'CA', 'metric', 'celsius', '°C km/h mm'],
  ['a browser in the US', 'US', null, 'fahrenheit', '°F mph in'],
  ['a browser without a region', null, null, null, '°C km/h mm'],
] as const)('the units of %s', (_, regionCode, measurementSystem, temperatureUnit, expected) => {
  const units = getRegionUnits({ regionCode, measurementSystem, temperatureUnit });

  const actual = units.temperature.suffix + units.windSpeed.suffix + units.precipitation.suffix;

  expect(actual).toBe(expected);
});

test.each([
  [-0.3, 'metric', '0°'],
  [-12.6, 'metric', '-13°'],
  [0, 'imperial', '32°'],
  [undefined, 'imperial', '–'],
] as const)('%s°C in %s units is %s', (celsius, mode, expected) => {
  expect(formatDegrees(celsius, UNITS_BY_MODE[mode])).toBe(expected);
});
