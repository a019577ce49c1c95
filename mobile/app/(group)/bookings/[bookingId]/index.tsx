import { useLocalSearchParams } from 'expo-router';

import { BookingDetail } from '@/components/booking/BookingDetail';
import { BookingLoader } from '@/components/booking/BookingLoader';

export default function BookingScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();

  return (
    <BookingLoader bookingId={bookingId} title="Stay">
      {(booking) => <BookingDetail booking={booking} />}
    </BookingLoader>
  );
}
