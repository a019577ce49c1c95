import { Banner } from '@/components/ui/Banner';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { openSettingsAction } from '@/services/systemSettings';
import { formatCount } from '@/utils/formatCount';

/** Explains a denied permission, photos that were left out, and failed uploads. */
export function UploadBanners({ uploads }: { uploads: PhotoUploads }) {
  const failedUploads = uploads.pendingUploads.filter(({ errorMessage }) => errorMessage);
  return (
    <>
      {uploads.isPermissionDenied && (
        <Banner
          tone="warning"
          title="Kinstay can’t see your photos"
          message="Allow photo access in Settings. Only the photos that you choose are shared."
          action={openSettingsAction}
        />
      )}
      {uploads.skipMessages.length > 0 && (
        <Banner
          tone="warning"
          title="Not everything was added"
          message={uploads.skipMessages.join('\n')}
          action={{ label: 'OK', onPress: uploads.clearSkipMessages }}
        />
      )}
      {failedUploads.length > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(failedUploads.length, 'photo')} didn’t upload`}
          message={failedUploads[0].errorMessage}
          action={{
            label: 'Retry',
            accessibilityLabel: 'Retry failed uploads',
            onPress: () => failedUploads.forEach(uploads.retryUpload),
          }}
        />
      )}
    </>
  );
}
