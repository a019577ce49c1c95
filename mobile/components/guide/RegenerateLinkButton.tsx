import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showToast } from '@/components/ui/Toast';
import { useRegenerateGuestLink } from '@/hooks/useGuides';

export function RegenerateLinkButton({ guideId }: { guideId: string }) {
  const regenerateLink = useRegenerateGuestLink();

  async function replaceLink() {
    await regenerateLink.mutateAsync({ path: { guideId } });
    showToast('The new code is ready to print');
  }

  return (
    <ConfirmButton
      variant="link"
      label="Get a new code"
      title="Get a new code?"
      message="Every printed sign and shared link for this guide stops working. You will need to print a new sign."
      confirmLabel="Replace code"
      onConfirm={replaceLink}
    />
  );
}
