import { assertProperty, generateText } from '@/test/assertProperty';

import { splitLinks } from './textLinks';

const SCHEMES = [
  'https://',
  'HTTP://',
  'mailto:',
  'javascript:',
  'file://',
  'ftp://',
  'kinstay://',
];
const texts = generateText([...SCHEMES, 'example.com', 'dana@', '\r\n', ...' \n./?()<>ø👍']);

test('the runs of any text join to that text', () => {
  assertProperty(texts, (expected) => {
    const actual = splitLinks(expected).map(({ text }) => text);

    expect(actual.join('')).toBe(expected);
  });
});

test('every link in any text is a web or email address', () => {
  assertProperty(texts, (text) => {
    const urls = splitLinks(text).flatMap(({ url }) => url ?? []);

    expect(urls.filter((url) => !/^(https?|mailto):/i.test(url))).toEqual([]);
  });
});
