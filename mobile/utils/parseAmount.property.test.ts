import * as fc from 'fast-check';

import { assertProperty, generateText } from '@/test/assertProperty';

import { parseAmount } from './parseAmount';

test.each([
  ['en-US', 'USD'],
  ['en-IN', 'INR'],
  ['en-ZA', 'ZAR'],
  ['en-GB', 'KWD'],
  ['de-DE', 'EUR'],
  ['de-CH', 'CHF'],
  ['fr-CA', 'CAD'],
  ['fr-CA', 'USD'],
  ['fr-FR', 'USD'],
  ['sv-SE', 'SEK'],
  ['da-DK', 'DKK'],
  ['pl-PL', 'PLN'],
  ['pt-BR', 'BRL'],
  ['ja-JP', 'JPY'],
])('reads any amount as %s formats it in %s', (locale, currency) => {
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency });
  const { maximumFractionDigits = 0 } = formatter.resolvedOptions();
  const decimalSeparator = (1.5).toLocaleString(locale)[1];

  assertProperty(fc.nat(999_999_999), (minorUnitCount) => {
    const value = minorUnitCount / 10 ** maximumFractionDigits;

    const actual = parseAmount(formatter.format(value), currency, decimalSeparator);

    expect(actual).toEqual({ amount: value.toFixed(maximumFractionDigits) });
  });
});

test('any text gives an error, or a decimal string with exactly the typed digits', () => {
  const extractDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+/, '');

  assertProperty(generateText([...'015.,’ $-', '250', 'kr']), (text) => {
    const { amount, error } = parseAmount(text, 'USD', '.');

    expect(amount).toMatch(error ? /^$/ : /^\d+(\.\d+)?$/);
    expect(extractDigits(amount)).toBe(error ? '' : extractDigits(text));
  });
});
