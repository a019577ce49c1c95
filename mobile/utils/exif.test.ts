import { parseExifDateTime } from './exif';

test('converts a camera time to a local date-time', () => {
  expect(parseExifDateTime('2027:07:03 14:05:09')).toBe('2027-07-03T14:05');
});

test.each([undefined, '', '0000:00:00 00:00:00', '2027:02:30 10:00:00', '2027:07:03 24:05:09'])(
  'ignores the camera time %p',
  (value) => {
    expect(parseExifDateTime(value)).toBeUndefined();
  },
);
