import * as fc from 'fast-check';

import { assertProperty } from '@/test/assertProperty';

import { parseInviteToken } from './inviteLink';

test('finds any token in a plain or percent-encoded link inside any message', () => {
  const messages = fc.record({
    token: fc.stringMatching(/^[A-Z2-7]{26}$/),
    encode: fc.constantFrom(encodeURI, encodeURIComponent),
    prefix: fc.string({ unit: 'grapheme' }),
    separator: fc.constantFrom(...' \n.,!?)>"/&#'),
    suffix: fc.string({ unit: 'grapheme' }),
  });

  assertProperty(messages, ({ token, encode, prefix, separator, suffix }) => {
    const link = encode(`https://kinstay.example.com/app/invite/${token}`);

    expect(parseInviteToken(prefix + link + separator + suffix, 'invite')).toBe(token);
  });
});
