import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showToast } from '@/components/ui/Toast';
import { useCancelBooking } from '@/hooks/useBookings';
import type { BookingEntry } from '@/utils/bookingEntries';
import { formatDateRange } from '@/utils/formatDate';
import { formatMoney } from '@/utils/money';
import { navigateBack } from '@/utils/navigation';

export function CancelBookingButton({ booking }: { booking: BookingEntry }) {
  const cancelBooking = useCancelBooking();
  const dates = formatDateRange(booking.checkIn, booking.checkOut);
  const { estimate } = booking;
  const chargeText = estimate
    ? ` The charge of ${formatMoney(estimate.amount, estimate.currency)} will be removed.`
    : '';

  async function confirmCancellation() {
    await cancelBooking.mutateAsync({ path: { bookingId: booking.id } });
    showToast('Stay cancelled');
    navigateBack('/calendar');
  }

  return (
    <ConfirmButton
      label="Cancel stay"
      title={booking.isOwn ? 'Cancel your stay?' : `Cancel ${booking.userDisplayName}’s stay?`}
      message={`${dates} at ${booking.property.name} will be free for anyone in the family to book.${chargeText}`}
      confirmLabel="Yes, cancel"
      cancelLabel="Keep stay"
      onConfirm={confirmCancellation}
    />
  );
}
