import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Coordinates } from '@/utils/coordinates';

export type LocationFailure = 'denied' | 'unavailable';

type LocationResult = { status: 'found'; coordinates: Coordinates } | { status: LocationFailure };

/** Asks for the foreground permission, then reads the device's position once. */
export async function readDeviceLocation(): Promise<LocationResult> {
  try {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const { coords } = await getCurrentPositionAsync();
    return { status: 'found', coordinates: coords };
  } catch {
    // Location services are off, or the device has no position fix.
    return { status: 'unavailable' };
  }
}
