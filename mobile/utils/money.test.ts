import { formatCurrencyName, formatMoney, formatShortMoney, getAmountSign } from './money';

test.each([
  ['1150.00', 'USD', '$1,150.00'],
  ['24000', 'JPY', '¥24,000'],
  ['1.250', 'KWD', 'KWD\u00a01.250'],
  ['99.50', 'HUF', 'HUF\u00a099.50'],
])('formatMoney prints %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  ['100.00', '$100'],
  ['7.50', '$7.50'],
])('formatShortMoney prints %s as %s', (amount, expected) => {
  expect(formatShortMoney(amount, 'USD')).toBe(expected);
});

test('formatCurrencyName returns the name without a number', () => {
  expect(formatCurrencyName('NOK')).toBe('Norwegian kroner');
});

test.each([
  ['0.01', 1],
  ['0.00', 0],
  ['-0.01', -1],
])('the sign of %s is %d', (amount, expected) => {
  expect(getAmountSign(amount)).toBe(expected);
});
