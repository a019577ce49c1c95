import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { LedgerEntry, Property } from '@/services/api/generated';
import { useTheme } from '@/theme';
import { countNights } from '@/utils/bookingDates';
import { formatCount } from '@/utils/formatCount';
import { formatDate, formatDateRange } from '@/utils/formatDate';
import { formatMoney } from '@/utils/money';

import { entryTypeDetails } from './entryTypeDetails';

/** In a narrower window, or with larger text, the amount and description need the icon's space. */
const MIN_WIDTH_FOR_ICON = 340;

type LedgerEntryRowProps = {
  entry: LedgerEntry;
  /** The property of a booking's charge. */
  property?: Property;
  showsMember: boolean;
  /** Not called for a booking's charge, which opens its booking. */
  onEdit?: () => void;
};

export function LedgerEntryRow({ entry, property, showsMember, onEdit }: LedgerEntryRowProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { booking } = entry;
  const { label, icon, color } = entryTypeDetails[entry.type];
  const isPayment = entry.type === 'payment';

  const subject = property?.name ?? label;
  const dates = booking
    ? formatDateRange(booking.checkIn, booking.checkOut)
    : formatDate(entry.date);
  const detail = booking ? formatCount(countNights(booking), 'night') : entry.note;
  const subtitleParts = [dates, showsMember ? entry.note || subject : detail];

  return (
    <ListRow
      leading={
        width / fontScale >= MIN_WIDTH_FOR_ICON && (
          <IconTile icon={booking ? 'bed' : icon} color={property?.color ?? colors[color]} />
        )
      }
      title={showsMember ? entry.userDisplayName : subject}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        <Text bold tone={isPayment ? 'success' : 'default'} maxFontSizeMultiplier={1.4}>
          {isPayment && '−'}
          {formatMoney(entry.amount, entry.currency)}
        </Text>
      }
      onPress={booking ? () => router.push(`/bookings/${booking.id}`) : onEdit}
    />
  );
}
