import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BookingForm } from '@/components/booking/BookingForm';
import {
  type BookingFormValues,
  rebaseFormValues,
  toFormValues,
} from '@/components/booking/bookingFormValues';
import { Banner } from '@/components/ui/Banner';
import { useBooking, useUpdateBooking } from '@/hooks/useBookings';
import { useProperties } from '@/hooks/useProperties';
import { getErrorStatus } from '@/services/api/errors';
import type { Booking } from '@/services/api/generated';
import type { BookingEntry } from '@/utils/bookingEntries';
import { getMonth } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange } from '@/utils/formatDate';

export function EditBookingForm({ booking }: { booking: BookingEntry }) {
  const { data: properties = [booking.property] } = useProperties();
  const { refetch } = useBooking(booking.id);
  const updateBooking = useUpdateBooking();
  // Live updates change `booking`. Saving against this copy lets the server detect the conflict.
  const [baseBooking, setBaseBooking] = useState<Booking>(booking);
  const [isRebased, setIsRebased] = useState(false);
  const form = useForm({ defaultValues: toFormValues(baseBooking) });

  async function rebaseOnLatestVersion() {
    const { data: latestBooking } = await refetch();
    if (!latestBooking) return;
    const values = rebaseFormValues(form.getValues(), baseBooking, latestBooking);
    form.setValues(values, { shouldDirty: true });
    setBaseBooking(latestBooking);
    setIsRebased(true);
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
      banner={isRebased && <ConflictBanner booking={booking} />}
      onSave={saveBooking}
    />
  );
}

function ConflictBanner({ booking }: { booking: BookingEntry }) {
  const dates = formatDateRange(booking.checkIn, booking.checkOut);
  const guests = formatCount(booking.guests, 'guest');

  return (
    <Banner
      tone="warning"
      title={`This stay is now ${dates} at ${booking.property.name}, ${guests}`}
      message="Your own changes are still here. Check them and save again."
    />
  );
}
