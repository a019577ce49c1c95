import { splitLinks } from './textLinks';

test.each([
  ['Ferry: https://example.com/times?day=sat.', ['https://example.com/times?day=sat']],
  ['(see www.example.com)', ['https://www.example.com']],
  ['Check example.no, it says rain', ['https://example.no']],
  ['https://example.com/Loon_(bird)', ['https://example.com/Loon_(bird)']],
  ['Write to dana@example.com!', ['mailto:dana@example.com']],
  ['Arriving at 5.30 p.m.', []],
  ['javascript:alert(1) file:///notes.txt', []],
])('finds the links in "%s"', (text, expected) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expected);
});

test('keeps every character of the text', () => {
  const expected = 'Sjøhytta <b>\n\n👍  HTTPS://Example.com/Ø';

  const actual = splitLinks(expected).map(({ text }) => text);

  expect(actual.join('')).toBe(expected);
});
