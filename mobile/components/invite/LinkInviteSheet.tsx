import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCreateInvite } from '@/hooks/useGroupInvites';
import { useCurrentGroup } from '@/hooks/useGroups';
import { getErrorMessage } from '@/services/api/errors';
import type { Invite } from '@/services/api/generated';
import { formatCount } from '@/utils/formatCount';

const DEFAULT_EXPIRY_DAYS = 7;
const EXPIRY_OPTIONS = [1, DEFAULT_EXPIRY_DAYS, 30].map((dayCount) => ({
  value: dayCount,
  label: formatCount(dayCount, 'day'),
}));

type LinkInviteSheetProps = {
  isOpen: boolean;
  onCreated: (invite: Invite) => void;
  onClose: () => void;
};

/** Creates a share link that anyone can use until it expires. */
export function LinkInviteSheet({ isOpen, onCreated, onClose }: LinkInviteSheetProps) {
  const group = useCurrentGroup();
  const [expiresInDays, setExpiresInDays] = useState(DEFAULT_EXPIRY_DAYS);
  const createInvite = useCreateInvite();

  function createLink() {
    createInvite.mutate(
      { path: { groupId: group.id }, body: { kind: 'link', expiresInDays } },
      { onSuccess: handleSuccess },
    );
  }

  function handleSuccess(invite: Invite) {
    onClose();
    onCreated(invite);
  }

  return (
    <Sheet isOpen={isOpen} title="Share a link" onClose={onClose} onClosed={createInvite.reset}>
      <Text tone="muted">
        Anyone who has the link can join your family until it expires or you revoke it.
      </Text>
      <Field label="Expires after">
        <SegmentedControl
          options={EXPIRY_OPTIONS}
          value={expiresInDays}
          onChange={setExpiresInDays}
        />
      </Field>
      {createInvite.isError && <Banner tone="danger" title={getErrorMessage(createInvite.error)} />}
      <Button label="Create link" isLoading={createInvite.isPending} onPress={createLink} />
    </Sheet>
  );
}
