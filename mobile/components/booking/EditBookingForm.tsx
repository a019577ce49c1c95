import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BookingForm } from '@/components/booking/BookingForm';
import {
  type BookingFormValues,
  rebaseFormValues,
  toFormValues,
} from '@/components/booking/bookingFormValues';
import { useBooking, useUpdateBooking } from '@/hooks/useBookings';
import { useProperties } from '@/hooks/useProperties';
import { getErrorStatus } from '@/services/api/errors';
import type { Booking } from '@/services/api/generated';
import type { BookingEntry } from '@/utils/bookingEntries';
import { getMonth } from '@/utils/dates';

export function EditBookingForm({ booking }: { booking: BookingEntry }) {
  const { data: properties = [booking.property] } = useProperties();
  const { refetch } = useBooking(booking.id);
  const updateBooking = useUpdateBooking();
  // Live updates change `booking`. Saving against this copy lets the server detect the conflict.
  const [baseBooking, setBaseBooking] = useState<Booking>(booking);
  const form = useForm({ defaultValues: toFormValues(baseBooking) });

  async function rebaseOnLatestVersion() {
    const { data: latestBooking } = await refetch();
    if (!latestBooking) return;
    const values = rebaseFormValues(form.getValues(), baseBooking, latestBooking);
    form.setValues(values, { shouldDirty: true });
    setBaseBooking(latestBooking);
  }

  async function saveBooking(values: BookingFormValues) {
    try {
      return await updateBooking.mutateAsync({
        path: { bookingId: booking.id },
        body: { ...values, version: baseBooking.version },
      });
    } catch (error) {
      if (getErrorStatus(error) === 409) await rebaseOnLatestVersion();
      throw error;
    }
  }

  return (
    <BookingForm
      form={form}
      properties={properties.filter(({ id, archived }) => !archived || id === booking.propertyId)}
      initialMonth={getMonth(booking.checkIn)}
      editedBooking={booking}
      onSave={saveBooking}
    />
  );
}
