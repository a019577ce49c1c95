import { formatCount } from '@/utils/formatCount';

test.each([
  { count: 0, expected: '0 nights' },
  { count: 1, expected: '1 night' },
  { count: 4, expected: '4 nights' },
])('a count of $count reads "$expected"', ({ count, expected }) => {
  expect(formatCount(count, 'night')).toBe(expected);
});

test('an irregular plural replaces the default', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});
