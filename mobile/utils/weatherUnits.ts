import { getLocales, type Locale } from 'expo-localization';

import { deviceDecimalSeparator } from '@/utils/region';

export const MISSING_VALUE = '–';

export type Unit = {
  /** Includes the space after the number, where one belongs. */
  suffix: string;
  fractionDigits: number;
  /** A chart's axis ends on multiples of this value. */
  axisStep: number;
  /** Converts a value from the metric unit that the API uses. */
  convertValue: (metricValue: number) => number;
};

export type WeatherUnits = Record<'temperature' | 'precipitation' | 'windSpeed' | 'humidity', Unit>;

const keepValue = (value: number) => value;

const METRIC_UNITS: WeatherUnits = {
  temperature: { suffix: '°C', fractionDigits: 0, axisStep: 5, convertValue: keepValue },
  precipitation: { suffix: ' mm', fractionDigits: 1, axisStep: 2, convertValue: keepValue },
  windSpeed: { suffix: ' km/h', fractionDigits: 0, axisStep: 10, convertValue: keepValue },
  humidity: { suffix: '%', fractionDigits: 0, axisStep: 100, convertValue: keepValue },
};

const toFahrenheit = (celsius: number) => celsius * 1.8 + 32;
const toInches = (millimeters: number) => millimeters / 25.4;
const toMiles = (kilometers: number) => kilometers / 1.609344;

const IMPERIAL_UNITS: WeatherUnits = {
  temperature: { suffix: '°F', fractionDigits: 0, axisStep: 5, convertValue: toFahrenheit },
  precipitation: { suffix: ' in', fractionDigits: 2, axisStep: 0.1, convertValue: toInches },
  windSpeed: { suffix: ' mph', fractionDigits: 0, axisStep: 5, convertValue: toMiles },
  humidity: METRIC_UNITS.humidity,
};

/** For a browser, which reports no measurement system. */
const SYSTEMS_BY_REGION: Record<string, Locale['measurementSystem']> = { US: 'us', GB: 'uk' };

/** A region can mix the systems: Britain measures temperature in °C and wind in mph. */
export function getRegionUnits(
  locale: Pick<Locale, 'measurementSystem' | 'regionCode' | 'temperatureUnit'>,
): WeatherUnits {
  const system = locale.measurementSystem ?? SYSTEMS_BY_REGION[locale.regionCode ?? ''] ?? 'metric';
  return {
    ...METRIC_UNITS,
    ...(locale.temperatureUnit === 'fahrenheit' && { temperature: IMPERIAL_UNITS.temperature }),
    ...(system === 'us' && { precipitation: IMPERIAL_UNITS.precipitation }),
    ...(system !== 'metric' && { windSpeed: IMPERIAL_UNITS.windSpeed }),
  };
}

export const UNITS_BY_MODE = {
  region: getRegionUnits(getLocales()[0]),
  metric: METRIC_UNITS,
  imperial: IMPERIAL_UNITS,
};

export type UnitMode = keyof typeof UNITS_BY_MODE;

/** "0.12" for a `value` that is already in `unit`. It has no trailing zeros and is never "-0". */
export function formatNumber(value: number, unit: Unit): string {
  return String(Number(value.toFixed(unit.fractionDigits))).replace('.', deviceDecimalSeparator);
}

/** "0.12 in" for a `value` that is already in `unit`. */
export function formatQuantity(value: number, unit: Unit): string {
  return formatNumber(value, unit) + unit.suffix;
}

/** "74°". */
export function formatDegrees(celsius: number | undefined, { temperature }: WeatherUnits): string {
  if (celsius === undefined) return MISSING_VALUE;
  return `${formatNumber(temperature.convertValue(celsius), temperature)}°`;
}
