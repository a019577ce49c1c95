import { setDeviceTimeZone } from '@/test/deviceTimeZone';

import { formatAge } from './formatAge';

test.each([
  ['2027-07-02T12:03:00Z', 'Just now'],
  ['2027-07-02T11:59:30Z', 'Just now'],
  ['2027-07-02T11:59:00Z', '1 minute ago'],
  ['2027-07-01T13:00:00Z', '23 hours ago'],
  ['2027-07-01T05:00:00Z', 'Yesterday'],
  ['2027-07-01T03:00:00Z', '2 days ago'],
  ['2027-06-25T12:00:00Z', 'Jun 25'],
  ['2026-12-24T12:00:00Z', 'Dec 24, 2026'],
])('at 08:00 on 2 July in New York, %s is "%s"', (instant, expected) => {
  setDeviceTimeZone('America/New_York');

  expect(formatAge(instant, Date.parse('2027-07-02T12:00:00Z'))).toBe(expected);
});
