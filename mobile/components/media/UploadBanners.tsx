import { Banner } from '@/components/ui/Banner';
import type { PhotoUploads, SelectionProblems } from '@/hooks/usePhotoUploads';
import { openSettingsAction } from '@/services/systemSettings';
import { formatCount } from '@/utils/formatCount';

const MAX_LISTED_FILE_NAMES = 4;

/** Explains a denied permission, photos that were left out, and failed uploads. */
export function UploadBanners({ uploads }: { uploads: PhotoUploads }) {
  const failedUploads = uploads.pendingUploads.filter(({ errorMessage }) => errorMessage);
  const skippedMessage = describeSkippedPhotos(uploads.problems);
  return (
    <>
      {uploads.problems.pickerFailure === 'permissionDenied' && (
        <Banner
          tone="warning"
          title="Kinstay can’t see your photos"
          message="Allow photo access in Settings. Only the photos that you choose are shared."
          action={openSettingsAction}
        />
      )}
      {skippedMessage !== '' && (
        <Banner
          tone="warning"
          title="Not everything was added"
          message={skippedMessage}
          action={{ label: 'OK', onPress: uploads.clearProblems }}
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

function describeSkippedPhotos({
  pickerFailure,
  exceededLimit,
  unreadableFileNames,
}: SelectionProblems) {
  return [
    pickerFailure === 'loadFailed' &&
      'Your phone couldn’t load those photos. If they are in the cloud, check your connection.',
    exceededLimit && `Only ${formatCount(exceededLimit, 'photo')} could be added this time.`,
    unreadableFileNames &&
      `${listFileNames(unreadableFileNames)} can’t be opened here. Try a JPEG or PNG photo.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function listFileNames(fileNames: string[]) {
  const listedNames = fileNames.slice(0, MAX_LISTED_FILE_NAMES).join(', ');
  const otherCount = fileNames.length - MAX_LISTED_FILE_NAMES;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}
