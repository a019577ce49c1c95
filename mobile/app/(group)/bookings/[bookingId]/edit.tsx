import { useLocalSearchParams } from 'expo-router';

import { BookingDetail } from '@/components/booking/BookingDetail';
import { BookingLoader } from '@/components/booking/BookingLoader';
import { EditBookingForm } from '@/components/booking/EditBookingForm';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useToday } from '@/hooks/useToday';
import type { BookingEntry } from '@/utils/bookingEntries';
import { canEditBooking } from '@/utils/bookingPermissions';

export default function EditBookingScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();

  return (
    <BookingLoader bookingId={bookingId} title="Edit stay">
      {(booking) => <EditableBooking booking={booking} />}
    </BookingLoader>
  );
}

/** Falls back to the details of a booking that the user cannot edit, or that has been cancelled. */
function EditableBooking({ booking }: { booking: BookingEntry }) {
  const group = useCurrentGroup();
  const today = useToday(booking.property);

  return canEditBooking(group, booking, today) ? (
    <EditBookingForm booking={booking} />
  ) : (
    <BookingDetail booking={booking} />
  );
}
