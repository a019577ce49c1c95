import { parseInviteToken } from './inviteLink';

const token = 'K7QX-2M4P_ZR6TWB3YDN5HJAVC';
const link = `https://kinstay.example.com/app/invite/${token}`;

test.each([
  ['a plain link', link],
  ['a link inside a message', `Join the Lindqvist family on Kinstay: ${link}. See you there!`],
  ['a link in angle brackets and white space', ` <${link}>\n`],
  ['a link with tracking parameters', `${link}/?fbclid=abc#top`],
  ['a link without its scheme', `kinstay.example.com/app/invite/${token}`],
  ['an app link', `kinstay://invite/${token}`],
  [
    'a link wrapped by a mail filter',
    `https://filter.example/?url=${encodeURIComponent(link)}&a=1`,
  ],
  ['a bare token', ` ${token} `],
])('finds the token in %s', (_description, text) => {
  expect(parseInviteToken(text, 'invite')).toBe(token);
});

test.each(['', 'Lindqvist family', 'https://kinstay.example.com/app/invite/'])(
  'finds no token in %j',
  (text) => {
    expect(parseInviteToken(text, 'invite')).toBeUndefined();
  },
);
