import { setDeviceTimeZone } from '@/test/deviceTimeZone';

/** Loads a new instance of the module, which reads the region once. */
function loadFormatters(deviceLocale: string, uses24HourClock: boolean | null = null) {
  jest.resetModules();
  jest.doMock('@/utils/region', () => ({ deviceLocale, uses24HourClock }));
  return jest.requireActual<typeof import('@/utils/formatDate')>('@/utils/formatDate');
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '1 August stays 1 August on a device in %s',
  (timeZone) => {
    setDeviceTimeZone(timeZone);

    const actual = loadFormatters('en-US').formatFullDate('2027-08-01');

    expect(actual).toBe('Sunday, August 1, 2027');
  },
);

test.each([
  { locale: 'en-US', options: {}, expected: 'Jul 12' },
  { locale: 'en-US', options: { withWeekday: true }, expected: 'Mon, Jul 12' },
  { locale: 'en-US', options: { withYear: true }, expected: 'Jul 12, 2027' },
  { locale: 'en-GB', options: { withYear: true }, expected: '12 Jul 2027' },
])('formatDate in $locale with $options is "$expected"', ({ locale, options, expected }) => {
  expect(loadFormatters(locale).formatDate('2027-07-12', options)).toBe(expected);
});

test.each([
  ['en-US', '2027-07-03', '2027-07-07', 'Jul 3 – 7'],
  ['en-GB', '2027-07-03', '2027-07-07', '3 – 7 Jul'],
  ['hu-HU', '2027-07-03', '2027-07-07', 'júl. 3 – 7.'],
  ['ja-JP', '2027-07-07', '2027-07-12', '7月7 – 12日'],
  ['en-US', '2027-07-03', '2027-07-03', 'Jul 3'],
  ['en-US', '2027-12-28', '2028-01-03', 'Dec 28 – Jan 3'],
])('formatDateRange in %s from %s to %s is "%s"', (locale, startDate, endDate, expected) => {
  expect(loadFormatters(locale).formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['2027-07-03', '2027-07-07', 'Jul 3 – 7, 2027'],
  ['2027-07-28', '2027-08-02', 'Jul 28 – Aug 2, 2027'],
  ['2027-12-28', '2028-01-03', 'Dec 28, 2027 – Jan 3, 2028'],
])('formatDateRange withYear from %s to %s is "%s"', (startDate, endDate, expected) => {
  const actual = loadFormatters('en-US').formatDateRange(startDate, endDate, { withYear: true });

  expect(actual).toBe(expected);
});

test.each([
  { locale: 'en-US', uses24HourClock: null, expected: /^9:05\sPM$/ },
  { locale: 'en-US', uses24HourClock: true, expected: /^21:05$/ },
  { locale: 'en-GB', uses24HourClock: null, expected: /^21:05$/ },
  { locale: 'en-GB', uses24HourClock: false, expected: /^9:05\spm$/ },
])(
  'formatTime in $locale with uses24HourClock $uses24HourClock matches $expected',
  ({ locale, uses24HourClock, expected }) => {
    const actual = loadFormatters(locale, uses24HourClock).formatTime('2027-07-05T21:05');

    expect(actual).toMatch(expected);
  },
);

test('a local date-time inside the DST gap of the device is not shifted', () => {
  setDeviceTimeZone('America/Los_Angeles');

  const actual = loadFormatters('en-US', true).formatLocalDateTime('2027-03-14T02:30');

  expect(actual).toBe('Sun, Mar 14, 02:30');
});
