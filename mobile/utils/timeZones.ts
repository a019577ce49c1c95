// Hermes has no Intl.supportedValuesOf, so the list is bundled.
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { getCalendars } from 'expo-localization';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Lists time zones by city, after `firstName`, which can be any IANA name or alias. */
export function listTimeZoneOptions(firstName: string) {
  const otherOptions = timeZones
    .filter(({ name }) => name !== firstName)
    .map((timeZone) => createOption(timeZone.name, timeZone))
    .sort((left, right) => (left.label < right.label ? -1 : 1));
  const firstTimeZone = timeZones.find(({ group }) => group.includes(firstName));
  return [createOption(firstName, firstTimeZone), ...otherOptions];
}

function createOption(name: string, timeZone: (typeof timeZones)[number] | undefined) {
  if (!timeZone) return { value: name, label: getCityName(name) };
  return {
    value: name,
    label: `${getCityName(name)}, ${timeZone.countryName}`,
    description: `${timeZone.alternativeName} · ${timeZone.mainCities.join(', ')}`,
    keywords: [name, ...timeZone.group.map(getCityName)].join(' '),
  };
}

/** "New York" for the IANA name "America/New_York". */
export function getCityName(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
