import { formatCoordinates, parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '44.97, -79.31',
    '(44.97,-79.31)',
    '44.97° N, 79.31° W',
    '44.97n 79.31w',
    '  44.97 \u00a0 −79.31\n',
    '79.31° W, 44.97° N',
    '44,97, -79,31',
    '44,97° N; 79,31° W',
    `44°58'12.0"N 79°18'36.0"W`,
    '44° 58′ 12″ N, 79° 18′ 36″ W',
  ])('reads %j as the same location', (text) => {
    const expected = { latitude: expect.closeTo(44.97, 8), longitude: expect.closeTo(-79.31, 8) };

    expect(parseCoordinates(text)).toEqual(expected);
  });

  it('accepts zero', () => {
    expect(parseCoordinates('0, 0')).toEqual({ latitude: 0, longitude: 0 });
  });

  it.each([
    '12 Lake Road',
    '44.97',
    '44,97',
    '44.97, -79.31, 15',
    '91, 10',
    '44.97, 181',
    '44.97 N, 79.31 S',
    '44.97 N, -79.31 W',
    `44°61'N 79°18'W`,
  ])('rejects %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('formatCoordinates', () => {
  it('rounds to five decimal places without trailing zeros', () => {
    const actual = formatCoordinates({ latitude: 44.970000001, longitude: -79.3123456 });

    expect(actual).toBe('44.97, -79.31235');
  });
});
