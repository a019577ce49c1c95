import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BookingForm } from '@/components/booking/BookingForm';
import {
  type BookingFormValues,
  createFormValues,
  matchesBooking,
} from '@/components/booking/bookingFormValues';
import { useCreateBooking, useUpdateBooking } from '@/hooks/useBookings';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Property } from '@/services/api/generated';
import { getMonth, isValidDate, isValidMonth } from '@/utils/dates';

/** The route's parameters. An invalid one is ignored. */
export type NewBookingParams = { propertyId?: string; checkIn?: string; month?: string };

type NewBookingFormProps = { properties: Property[]; params: NewBookingParams };

export function NewBookingForm({ properties, params }: NewBookingFormProps) {
  const groupId = useCurrentGroup().id;
  const userId = useCurrentUser().id;
  const createBooking = useCreateBooking();
  const updateBooking = useUpdateBooking();
  // Every attempt sends the same ID, so a retry after a lost response cannot book twice.
  const [bookingId] = useState(() => randomUUID());

  const property = properties.find(({ id }) => id === params.propertyId) ?? properties[0];
  const checkIn = params.checkIn && isValidDate(params.checkIn) ? params.checkIn : '';
  const month = checkIn ? getMonth(checkIn) : params.month;
  const form = useForm({
    defaultValues: createFormValues({ propertyId: property.id, userId, checkIn }),
  });

  async function saveBooking(values: BookingFormValues) {
    const isRetry = createBooking.status !== 'idle';
    const booking = await createBooking.mutateAsync({
      path: { groupId },
      body: { ...values, id: bookingId },
    });
    if (!isRetry || matchesBooking(values, booking)) return booking;

    // The server returned an earlier attempt's booking, which lacks the edits made since.
    return updateBooking.mutateAsync({
      path: { bookingId },
      body: { ...values, version: booking.version },
    });
  }

  return (
    <BookingForm
      form={form}
      properties={properties}
      initialMonth={month && isValidMonth(month) ? month : undefined}
      onSave={saveBooking}
    />
  );
}
