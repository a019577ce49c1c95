import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { PhotoCaption } from '@/components/album/PhotoCaption';
import { PhotoMenu } from '@/components/album/PhotoMenu';
import { useSelectedPhoto } from '@/components/album/useSelectedPhoto';
import { CommentsButton } from '@/components/comment/CommentsButton';
import { ViewerLayout } from '@/components/media/ViewerLayout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { showToast } from '@/components/ui/Toast';
import { useAlbum } from '@/hooks/useAlbums';
import { navigateBack } from '@/utils/navigation';

export default function PhotoDetailScreen() {
  const { albumId, photoId } = useLocalSearchParams<{ albumId: string; photoId: string }>();
  const { data: album } = useAlbum(albumId);
  const { query, photos, index, isMissing, selectIndex } = useSelectedPhoto(albumId, photoId);
  const albumHref = `/albums/${albumId}` as const;

  useFocusEffect(
    useCallback(() => {
      if (!isMissing) return;
      showToast('That photo is no longer in the album');
      navigateBack(albumHref);
    }, [isMissing, albumHref]),
  );

  return (
    <QueryScreen title="Photo" fallbackHref={albumHref} query={{ ...query, data: photos[index] }}>
      {(photo) => (
        <ViewerLayout
          storageKeys={photos.map(({ storageKey }) => storageKey)}
          totalCount={album?.photoCount}
          index={index}
          onIndexChange={selectIndex}
          onClose={() => navigateBack(albumHref)}
          // The key closes an open dialog if its photo goes, so that it cannot act on the next one.
          menu={<PhotoMenu key={photo.id} photo={photo} />}
        >
          <PhotoCaption photo={photo}>
            <CommentsButton
              commentCount={photo.commentCount}
              onPress={() => router.push(`/photos/${photo.id}/comments`)}
            />
          </PhotoCaption>
        </ViewerLayout>
      )}
    </QueryScreen>
  );
}
