import { formatSignInCode } from './signInCode';

test.each([
  ['', ''],
  ['1234', '1234'],
  ['1234 ', '1234'],
  ['12345', '1234 5'],
  ['12345678', '1234 5678'],
  ['123456789', '1234 5678'],
  [' 1234-5678\n', '1234 5678'],
  ['Your code is 0234 5678. It works for 10 minutes.', '0234 5678'],
  ['１２３４５６７８', '1234 5678'],
])('formatSignInCode(%j) is %j', (text, expected) => {
  expect(formatSignInCode(text)).toBe(expected);
});
