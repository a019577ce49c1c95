import * as fc from 'fast-check';

import { assertProperty } from '@/test/assertProperty';

import { formatCoordinates, parseCoordinates, type Coordinates } from './coordinates';

function generateDegrees(limit: number) {
  return fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
}

function formatWithHemispheres({ latitude, longitude }: Coordinates): string {
  return `${formatSexagesimal(latitude)}${latitude < 0 ? 'S' : 'N'} ${formatSexagesimal(longitude)}${longitude < 0 ? 'W' : 'E'}`;
}

function formatSexagesimal(degrees: number): string {
  const seconds = Math.round(Math.abs(degrees) * 3_600_000) / 1000;
  return `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${(seconds % 60).toFixed(3)}"`;
}

describe.each([formatCoordinates, formatWithHemispheres])('in the notation of %p', (format) => {
  test('any location is read back', () => {
    const locations = fc.record({ latitude: generateDegrees(90), longitude: generateDegrees(180) });

    assertProperty(locations, (expected) => {
      expect(parseCoordinates(format(expected))).toEqual({
        latitude: expect.closeTo(expected.latitude, 6),
        longitude: expect.closeTo(expected.longitude, 6),
      });
    });
  });

  test('exactly the angles that are out of range are refused', () => {
    const anglePairs = fc.record({
      latitude: generateDegrees(120),
      longitude: generateDegrees(240),
    });

    assertProperty(anglePairs, (angles) => {
      const isOutOfRange = Math.abs(angles.latitude) > 90 || Math.abs(angles.longitude) > 180;

      expect(parseCoordinates(format(angles)) === null).toBe(isOutOfRange);
    });
  });
});
