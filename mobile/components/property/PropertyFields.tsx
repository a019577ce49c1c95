import { useState } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { formatCoordinates, parseCoordinates, type Coordinates } from '@/utils/coordinates';
import { listTimeZoneOptions } from '@/utils/timeZones';

import { ColorField } from './ColorField';
import { DeviceLocationButton } from './DeviceLocationButton';
import type { PropertyFormValues } from './usePropertyForm';

/** The fields that adding and editing a property share. */
export function PropertyFields({ form }: { form: UseFormReturn<PropertyFormValues> }) {
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(form.getValues('timezone')));

  function setLocation(coordinates: Coordinates) {
    form.setValue('location', formatCoordinates(coordinates), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Lake House"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field, fieldState }) => (
          <ColorField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="timezone"
        render={({ field, fieldState }) => (
          <SelectField
            label="Time zone"
            hint="Dates and reminders follow the clock at the property."
            options={timeZoneOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="location"
        rules={{ validate: validateLocation }}
        label="Location (optional)"
        hint="For the weather. Paste coordinates from a map app, or use your location when you are there."
        placeholder="44.97, -79.31"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <DeviceLocationButton onLocate={setLocation} />
    </>
  );
}

function validateLocation(text: string) {
  const isValid = text.trim() === '' || parseCoordinates(text) !== null;
  return isValid || 'Enter a latitude and a longitude, like 44.97, -79.31.';
}
