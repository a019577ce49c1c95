import { router } from 'expo-router';

import { MemberAvatar } from '@/components/member/MemberAvatar';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { type BookingEntry, getOwnerLabel } from '@/utils/bookingEntries';

type BookingCardProps = {
  booking: BookingEntry;
  /** Follows the owner's name. */
  titleSuffix?: string;
  /** Precede the property's name in the subtitle. */
  details: string[];
};

export function BookingCard({ booking, titleSuffix, details }: BookingCardProps) {
  const ownerLabel = getOwnerLabel(booking);

  return (
    <ListCard edgeColor={booking.property.color}>
      <ListRow
        leading={<MemberAvatar userId={booking.userId} name={booking.userDisplayName} />}
        title={titleSuffix ? `${ownerLabel} · ${titleSuffix}` : ownerLabel}
        subtitle={[...details, booking.property.name].join(' · ')}
        onPress={() => router.navigate(`/bookings/${booking.id}`)}
      />
    </ListCard>
  );
}
