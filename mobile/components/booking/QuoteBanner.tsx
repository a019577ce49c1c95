import { Banner } from '@/components/ui/Banner';
import type { BookingQuoteQuery } from '@/hooks/useBookingQuote';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import type { BookingDates } from '@/utils/bookingDates';

type QuoteBannerProps = { dates: BookingDates; quote: BookingQuoteQuery };

/** Says what to select next, or whether the server would accept the selection. */
export function QuoteBanner({ dates, quote }: QuoteBannerProps) {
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
  if (quote.data.violation) return <Banner tone="danger" title={quote.data.violation.message} />;

  return <Banner tone="success" title="These dates are free" />;
}
