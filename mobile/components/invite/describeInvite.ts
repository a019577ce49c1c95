import type { Invite } from '@/services/api/generated';
import { toDeviceDateTime } from '@/utils/dates';
import { formatLocalDateTime } from '@/utils/formatDate';

export function describeInvite({ email, expiresAt }: Invite) {
  return {
    title: email ?? 'Invite link',
    expiryText: `Expires ${formatLocalDateTime(toDeviceDateTime(expiresAt))}`,
  };
}
