import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { readDeviceLocation, type LocationFailure } from '@/services/location';
import { openSettingsAction } from '@/services/systemSettings';
import type { Coordinates } from '@/utils/coordinates';

type DeviceLocationButtonProps = { onLocate: (coordinates: Coordinates) => void };

/** Reads the device's position, and explains a failure. */
export function DeviceLocationButton({ onLocate }: DeviceLocationButtonProps) {
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function locateDevice() {
    setFailure(null);
    const result = await readDeviceLocation();
    if (result.status === 'found') {
      onLocate(result.coordinates);
    } else {
      setFailure(result.status);
    }
  }

  return (
    <>
      <Button variant="secondary" icon="locate" label="Use my location" onPress={locateDevice} />
      {failure === 'denied' && (
        <Banner
          tone="warning"
          title="Location access is off"
          message="Allow it for Kinstay, or paste the coordinates."
          action={openSettingsAction}
        />
      )}
      {failure === 'unavailable' && (
        <Banner
          tone="warning"
          title="Your location was not found"
          message="Check that location services are on, or paste the coordinates."
        />
      )}
    </>
  );
}
