import { ConfirmWithPreviewButton } from '@/components/ui/ConfirmWithPreviewButton';
import { usePreviewMemberRemoval } from '@/hooks/useMembers';
import type { MemberRemoval } from '@/services/api/generated';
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

  function getMessage({ cancelledBookingCount }: MemberRemoval) {
    const bookingsText =
      cancelledBookingCount === 0
        ? 'No stays'
        : formatCount(cancelledBookingCount, 'upcoming stay');
    return `${bookingsText} will be cancelled. ${dialog.message}`;
  }

  return (
    <ConfirmWithPreviewButton
      label={label}
      preview={preview}
      title={dialog.title}
      getMessage={getMessage}
      confirmLabel={dialog.confirmLabel}
      onConfirm={onConfirm}
    />
  );
}
