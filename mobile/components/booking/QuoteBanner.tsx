import { router } from 'expo-router';

import { describeSeasonUsage } from '@/components/booking/describeSeasonUsage';
import { Banner } from '@/components/ui/Banner';
import type { BookingQuoteQuery } from '@/hooks/useBookingQuote';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import type { BookingDates } from '@/utils/bookingDates';

type QuoteBannerProps = { dates: BookingDates; ownerId: string; quote: BookingQuoteQuery };

/** Says what to select next, or whether the server would accept the selection. */
export function QuoteBanner({ dates, ownerId, quote }: QuoteBannerProps) {
  const isOwnBooking = useCurrentUser().id === ownerId;
  if (!dates.checkIn) return <Banner tone="info" title="Tap the day you arrive" />;
  if (!dates.checkOut) return <Banner tone="info" title="Tap the day you leave" />;

  if (quote.fetchStatus === 'paused' || isConnectionError(quote.failureReason)) {
    return (
      <Banner tone="warning" icon="cloud-offline" title="These dates can’t be checked offline" />
    );
  }
  if (quote.error) {
    const action = { label: 'Retry', onPress: quote.refetch };
    return <Banner tone="danger" title={getErrorMessage(quote.error)} action={action} />;
  }
  if (!quote.data) return <Banner tone="info" icon="time" title="Checking these dates…" />;

  const { violation, seasons = [] } = quote.data;
  if (violation) {
    // A quote that reached the seasons passed every other check, so one of them refused it.
    const season = seasons.at(0);
    const action = season && {
      label: 'Rules',
      onPress: () => router.push(`/seasons/${season.ruleId}`),
    };
    return <Banner tone="danger" title={violation.message} action={action} />;
  }
  const usage = describeSeasonUsage(seasons, isOwnBooking);
  return <Banner tone="success" title="These dates are free" message={usage} />;
}
