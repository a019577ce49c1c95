import type { Booking, MemberNights } from '@/services/api/generated';

import { countNights } from './bookingDates';

/** Returns the nights that each owner holds in `year`. A night belongs to the year it starts in. */
export function countYearNights(bookings: readonly Booking[], year: number): MemberNights[] {
  const [yearStart, nextYearStart] = [`${year}-01-01`, `${year + 1}-01-01`];
  const nightsByUserId = new Map<string, MemberNights>();
  for (const { userId, userDisplayName, checkIn, checkOut } of bookings) {
    const nightCount = countNights({
      checkIn: checkIn < yearStart ? yearStart : checkIn,
      checkOut: checkOut > nextYearStart ? nextYearStart : checkOut,
    });
    if (nightCount <= 0) continue;
    nightsByUserId.set(userId, {
      userId,
      displayName: userDisplayName,
      nightCount: nightCount + (nightsByUserId.get(userId)?.nightCount ?? 0),
    });
  }
  return [...nightsByUserId.values()];
}

/** Returns the nights of `userIds` together, or of everyone when it is omitted. */
export function sumNights(memberNights: readonly MemberNights[], userIds?: readonly string[]) {
  return memberNights
    .filter(({ userId }) => userIds?.includes(userId) ?? true)
    .reduce((total, { nightCount }) => total + nightCount, 0);
}
