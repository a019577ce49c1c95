import { type Control, useController } from 'react-hook-form';

import type { BookingFormValues } from '@/components/booking/bookingFormValues';
import { SelectField } from '@/components/ui/SelectField';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMembers } from '@/hooks/useMembers';
import type { Booking } from '@/services/api/generated';

type OwnerFieldProps = { control: Control<BookingFormValues>; editedBooking?: Booking };

/** Lets an admin book for another member. */
export function OwnerField({ control, editedBooking }: OwnerFieldProps) {
  const currentUser = useCurrentUser();
  const { data: members = [] } = useMembers();
  const { field } = useController({ control, name: 'userId' });
  const otherOptions = members
    .filter(({ userId }) => userId !== currentUser.id)
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));

  if (otherOptions.length === 0) return null;
  return (
    <SelectField
      label="Booked for"
      options={[{ value: currentUser.id, label: 'You' }, ...otherOptions]}
      value={field.value}
      // The owner of a past booking may no longer be a member, and then has no option.
      placeholder={editedBooking?.userDisplayName}
      onChange={field.onChange}
    />
  );
}
