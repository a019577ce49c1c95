import { DiscardGuard } from '@/components/ui/DiscardGuard';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { formatCount } from '@/utils/formatCount';

/** Asks before the screen is left with photos that are not uploaded yet. */
export function UploadGuard({ uploads }: { uploads: PhotoUploads }) {
  const pendingCount = uploads.pendingUploads.length;
  return (
    <DiscardGuard
      hasUnsavedChanges={pendingCount > 0}
      wording={{
        title: 'Stop uploading?',
        message: `If you leave now, ${formatCount(pendingCount, 'photo')} will not be added.`,
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
      }}
    />
  );
}
