import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showToast } from '@/components/ui/Toast';
import { useDeleteGuide } from '@/hooks/useGuides';
import type { Guide } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';

export function DeleteGuideButton({ guide }: { guide: Guide }) {
  const deleteGuide = useDeleteGuide();

  async function handleDelete() {
    await deleteGuide.mutateAsync({ path: { guideId: guide.id } });
    showToast('Guide deleted');
    navigateBack('/place');
  }

  return (
    <ConfirmButton
      label="Delete guide"
      title={`Delete ${guide.title}?`}
      message="Its steps and photos are deleted for everyone, and its printed code stops working."
      confirmLabel="Delete"
      onConfirm={handleDelete}
    />
  );
}
