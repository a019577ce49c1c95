import { parseAmount } from './parseAmount';

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['12,50', '12.50'],
    ['12.50', '12.50'],
    ['$12.50', '12.50'],
    ['1,250.00', '1250.00'],
    ['1 250,00', '1250.00'],
    ['1\u202f250,00\u00a0€', '1250.00'],
    ['1.250,00', '1250.00'],
    ['CHF 1’250.50', '1250.50'],
    ['1,250,000', '1250000'],
    ['₹1,25,000', '125000'],
    ['kr. 450,-', '450'],
    ['450 kr', '450'],
    [' US$ 7 ', '7'],
    ['.5', '0.5'],
    ['12.', '12'],
    ['0', '0'],
  ])('"%s" is %s', (text, expected) => {
    expect(parseAmount(text, 'USD', decimalSeparator)).toEqual({ amount: expected });
  });
});

test.each([
  ['1,250', '.'],
  ['1.250', ','],
])('"%s" is grouped where the decimal separator is "%s"', (text, decimalSeparator) => {
  expect(parseAmount(text, 'USD', decimalSeparator)).toEqual({ amount: '1250' });
});

test.each([
  ['1.250', '.', 'Is that 1250 or 1.25? Type the one you mean.'],
  ['1,250', ',', 'Is that 1250 or 1,25? Type the one you mean.'],
])('"%s" is ambiguous where the decimal separator is "%s"', (text, decimalSeparator, expected) => {
  expect(parseAmount(text, 'USD', decimalSeparator).error).toBe(expected);
});

test('three decimals are a fraction in a currency that has three', () => {
  expect(parseAmount('1.250', 'KWD', '.')).toEqual({ amount: '1.250' });
});

test.each(['', '.', 'ten', '12k', '1e3', '12 50', '1,25,0', '1.250.5', '10-20', '5%'])(
  '"%s" gets a message with an example',
  (text) => {
    expect(parseAmount(text, 'USD', ',').error).toBe('Enter an amount, such as 12,50.');
  },
);

test.each(['-5', '−$5.00', '$-5'])('"%s" gets a message about its sign', (text) => {
  expect(parseAmount(text, 'USD').error).toBe('Leave out the minus sign.');
});
