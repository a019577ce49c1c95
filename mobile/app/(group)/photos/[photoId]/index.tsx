import { Redirect, useLocalSearchParams } from 'expo-router';

import { QueryScreen } from '@/components/ui/QueryScreen';
import { usePhoto } from '@/hooks/usePhotos';

/** Opens a photo from a link that does not name its album. */
export default function PhotoLinkScreen() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const query = usePhoto(photoId);
  return (
    <QueryScreen title="Photo" fallbackHref="/photos" query={query}>
      {({ albumId }) => <Redirect href={`/albums/${albumId}/${photoId}`} />}
    </QueryScreen>
  );
}
