import { useForm } from 'react-hook-form';

import type { Property, PropertyInput } from '@/services/api/generated';
import { propertyColors } from '@/theme';
import { formatCoordinates, parseCoordinates } from '@/utils/coordinates';
import { getDeviceTimeZone } from '@/utils/timeZones';

export type PropertyFormValues = Pick<PropertyInput, 'name' | 'color' | 'timezone'> & {
  location: string;
};

export function usePropertyForm({ name, color, timezone, latitude, longitude }: PropertyInput) {
  const hasLocation = latitude !== undefined && longitude !== undefined;
  const location = hasLocation ? formatCoordinates({ latitude, longitude }) : '';
  return useForm<PropertyFormValues>({ defaultValues: { name, color, timezone, location } });
}

/** Returns a new property's values: the device's time zone and the first unused color. */
export function getDefaultPropertyInput(properties: readonly Property[]): PropertyInput {
  const usedColors = properties.map(({ color }) => color);
  const color =
    propertyColors.find(({ value }) => !usedColors.includes(value)) ?? propertyColors[0];
  return { name: '', color: color.value, timezone: getDeviceTimeZone() };
}

export function toPropertyInput({ location, ...values }: PropertyFormValues): PropertyInput {
  return { ...values, ...parseCoordinates(location) };
}
