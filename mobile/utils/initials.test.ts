import { getInitials } from './initials';

it.each([
  ['Maja Berg', 'MB'],
  ['  anna  maria lindqvist ', 'AL'],
  ['Grandma', 'G'],
  ['Øyvind Ås', 'ØÅ'],
  ['E\u0301lodie', 'E\u0301'],
  ['Ольга Иванова', 'ОИ'],
  ['山田 太郎', '山太'],
  ['𠮷田', '𠮷'],
  ['🎣 Per (Dad)', 'PD'],
  ['👩🏽‍🌾', '👩🏽‍🌾'],
  ['🇳🇴🇸🇪', '🇳🇴'],
  ['...', '?'],
])('abbreviates %j as %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
