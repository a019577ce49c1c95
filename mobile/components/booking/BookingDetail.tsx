import { router } from 'expo-router';

import { BookingSummaryCard } from '@/components/booking/BookingSummaryCard';
import { CancelBookingButton } from '@/components/booking/CancelBookingButton';
import { showInCalendar } from '@/components/booking/showInCalendar';
import { BookingCostCard } from '@/components/cost/BookingCostCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import { useToday } from '@/hooks/useToday';
import type { BookingEntry } from '@/utils/bookingEntries';
import { canCancelBooking, canEditBooking } from '@/utils/bookingPermissions';

export function BookingDetail({ booking }: { booking: BookingEntry }) {
  const group = useCurrentGroup();
  const today = useToday(booking.property);
  const refetchQueries = useRefetchActiveQueries();
  const editAction = canEditBooking(group, booking, today)
    ? { label: 'Edit', onPress: () => router.navigate(`/bookings/${booking.id}/edit`) }
    : undefined;

  return (
    <Screen
      header={<ScreenHeader title="Stay" fallbackHref="/calendar" action={editAction} />}
      onRefresh={refetchQueries}
    >
      {booking.status === 'cancelled' && <Banner tone="warning" title="This stay was cancelled" />}
      <BookingSummaryCard booking={booking} today={today} />
      {booking.estimate && <BookingCostCard estimate={booking.estimate} />}
      <Button
        variant="secondary"
        icon="calendar-outline"
        label="Show in calendar"
        onPress={() => showInCalendar(booking)}
      />
      {canCancelBooking(group, booking, today) && <CancelBookingButton booking={booking} />}
    </Screen>
  );
}
