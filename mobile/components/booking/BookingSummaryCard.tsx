import { StyleSheet, View } from 'react-native';

import { BookingDatesSummary } from '@/components/booking/BookingDatesSummary';
import { MemberAvatar } from '@/components/member/MemberAvatar';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import type { BookingEntry } from '@/utils/bookingEntries';
import { countDays } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange } from '@/utils/formatDate';

type BookingSummaryCardProps = { booking: BookingEntry; today: string };

export function BookingSummaryCard({ booking, today }: BookingSummaryCardProps) {
  const { property, userDisplayName, checkIn, checkOut, note } = booking;

  return (
    <ListCard edgeColor={property.color}>
      <View style={styles.section}>
        <View style={styles.captionRow}>
          <Text variant="overline" tone="muted" style={styles.caption}>
            {property.name}
          </Text>
          <StatusBadge booking={booking} today={today} />
        </View>
        <Text variant="title">{formatDateRange(checkIn, checkOut, { withYear: true })}</Text>
      </View>
      <BookingDatesSummary dates={booking} today={today} />
      <ListRow
        leading={<MemberAvatar userId={booking.userId} name={userDisplayName} />}
        title={booking.isOwn ? `${userDisplayName} (you)` : userDisplayName}
        subtitle={formatCount(booking.guests, 'guest')}
      />
      {note ? (
        <View style={styles.section}>
          <Text variant="overline" tone="muted">
            Note
          </Text>
          <Text selectable>{note}</Text>
        </View>
      ) : null}
    </ListCard>
  );
}

function StatusBadge({ booking, today }: BookingSummaryCardProps) {
  if (booking.status === 'cancelled') return <Badge tone="warning" label="Cancelled" />;
  if (booking.checkOut < today) return <Badge tone="muted" label="Ended" />;
  if (booking.checkOut === today) return <Badge tone="success" label="Ends today" />;
  if (booking.checkIn < today) return <Badge tone="success" label="There now" />;
  if (booking.checkIn === today) return <Badge tone="success" label="Starts today" />;

  const dayCount = countDays(today, booking.checkIn);
  return <Badge label={dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`} />;
}

const styles = StyleSheet.create({
  section: { gap: 2, paddingVertical: spacing.md },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
