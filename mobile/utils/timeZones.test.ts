import { listTimeZoneOptions } from './timeZones';

it.each([
  ['Europe/Oslo', 'Oslo, Norway'],
  ['America/New_York', 'New York, United States'],
  ['America/Detroit', 'Detroit, United States'],
  ['Asia/Calcutta', 'Calcutta, India'],
  ['UTC', 'UTC'],
])('lists %s first, as %j', (name, expectedLabel) => {
  expect(listTimeZoneOptions(name)[0]).toMatchObject({ value: name, label: expectedLabel });
});

it('lists each time zone once', () => {
  const names = listTimeZoneOptions('Europe/Oslo').map(({ value }) => value);

  expect(names).toEqual([...new Set(names)]);
});
