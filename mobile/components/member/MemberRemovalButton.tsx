import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { usePreviewMemberRemoval } from '@/hooks/useMembers';
import { getErrorMessage } from '@/services/api/errors';
import { formatCount } from '@/utils/formatCount';

type MemberRemovalButtonProps = {
  userId: string;
  label: string;
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => Promise<void>;
};

/** Asks the server what removing `userId` would cancel, then confirms with that count. */
export function MemberRemovalButton({
  userId,
  label,
  dialog,
  onConfirm,
}: MemberRemovalButtonProps) {
  const preview = usePreviewMemberRemoval(userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const bookingCount = preview.data?.cancelledBookingCount ?? 0;
  const bookingsText = bookingCount === 0 ? 'No stays' : formatCount(bookingCount, 'upcoming stay');

  return (
    <>
      <Button
        variant="danger"
        label={label}
        isLoading={preview.isPending}
        onPress={() => preview.mutate(undefined, { onSuccess: () => setIsConfirming(true) })}
      />
      {preview.isError && <Banner tone="warning" title={getErrorMessage(preview.error)} />}
      <ConfirmDialog
        isOpen={isConfirming}
        title={dialog.title}
        message={`${bookingsText} will be cancelled. ${dialog.message}`}
        confirmLabel={dialog.confirmLabel}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
