import type { Weather } from '@/services/api/generated';

import { buildProperty } from './builders/property';
import { buildWeather, TEST_LOCATION } from './builders/weather';
import { mockApi, mockApiError } from './mockApi';

/** Gives the default property a location and a forecast. */
export function mockWeather(overrides: Partial<Weather> = {}): void {
  mockApi('listProperties', { items: [buildProperty(TEST_LOCATION)] });
  mockApi('getWeather', buildWeather(overrides));
}

export function mockWeatherFailure(): void {
  mockApiError('getWeather', 503, { code: 'unavailable', message: 'Forecast unavailable' });
}
