import type { ForecastHour } from '@/services/api/generated';
import { weatherColors } from '@/theme';
import { formatHour } from '@/utils/formatDate';
import { formatNumber, formatQuantity, type Unit, type WeatherUnits } from '@/utils/weatherUnits';

import { getRange, roundRange, type Range } from './chartScale';

type Metric = keyof WeatherUnits;

/** `value` is in the unit of its series. */
export type ChartPoint = { time: string; value: number | undefined };

export type HourlySeries = {
  title: string;
  /** Undefined when no point has a value. */
  summary: string | undefined;
  shape: 'line' | 'bars';
  color: string;
  unit: Unit;
  points: ChartPoint[];
  axis: Range;
};

/** Returns the data of a day's four charts. */
export function buildHourlySeries(hours: ForecastHour[], units: WeatherUnits): HourlySeries[] {
  const hasSnow = hours.some(({ condition }) => condition === 'snow' || condition === 'sleet');

  function buildSeries(metric: Metric, title: string): HourlySeries {
    const unit = units[metric];
    const points = hours.map(({ time, [metric]: value }) => ({
      time,
      value: value === undefined ? undefined : unit.convertValue(value),
    }));
    const values = points.map(({ value }) => value).filter((value) => value !== undefined);
    return {
      title,
      summary: values.length > 0 ? summarizeValues(metric, values, unit) : undefined,
      shape: metric === 'precipitation' ? 'bars' : 'line',
      color: weatherColors[metric],
      unit,
      points,
      axis: roundRange(getRange(metric === 'temperature' ? values : [0, ...values]), unit.axisStep),
    };
  }

  return [
    buildSeries('temperature', 'Temperature'),
    buildSeries('precipitation', hasSnow ? 'Rain and snow' : 'Rain'),
    buildSeries('windSpeed', 'Wind'),
    buildSeries('humidity', 'Humidity'),
  ];
}

/** "3 PM · 79°F". */
export function describePoint({ time, value }: ChartPoint, unit: Unit): string {
  return `${formatHour(time)} · ${value === undefined ? 'no forecast' : formatQuantity(value, unit)}`;
}

function summarizeValues(metric: Metric, values: number[], unit: Unit): string {
  const { min, max } = getRange(values);
  const total = values.reduce((sum, value) => sum + value);
  switch (metric) {
    case 'temperature':
      // A dash next to a minus sign is hard to read.
      return `${formatNumber(min, unit)}° ${min < 0 ? 'to' : '–'} ${formatQuantity(max, unit)}`;
    case 'precipitation':
      if (total === 0) return 'None expected';
      return formatNumber(total, unit) === '0' ? 'A trace' : formatQuantity(total, unit);
    case 'windSpeed':
      return `up to ${formatQuantity(max, unit)}`;
    case 'humidity':
      return `${formatQuantity(min, unit)} – ${formatQuantity(max, unit)}`;
  }
}
