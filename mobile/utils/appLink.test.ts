import { getProtectedHref } from '@/utils/appLink';

test.each([
  { url: 'kinstay://bookings/1?groupId=2', expected: '/bookings/1?groupId=2' },
  { url: 'kinstay:///calendar', expected: '/calendar' },
  { url: 'kinstay://verify?token=1', expected: undefined },
  { url: 'kinstay://invite/1', expected: undefined },
  { url: 'https://example.com/calendar', expected: undefined },
])('getProtectedHref of $url is $expected', ({ url, expected }) => {
  expect(getProtectedHref(url)).toBe(expected);
});
