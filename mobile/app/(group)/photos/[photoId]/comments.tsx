import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { PhotoCaption } from '@/components/album/PhotoCaption';
import { CommentScreen } from '@/components/comment/CommentScreen';
import { MediaImage } from '@/components/media/MediaImage';
import { Card } from '@/components/ui/Card';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { usePhoto } from '@/hooks/usePhotos';

export default function PhotoCommentsScreen() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const query = usePhoto(photoId);
  return (
    <QueryScreen title="Comments" fallbackHref="/photos" query={query}>
      {(photo) => (
        <CommentScreen
          title="Comments"
          fallbackHref={`/photos/${photoId}`}
          target={{ targetType: 'photo', targetId: photoId }}
        >
          <Card style={styles.card}>
            <MediaImage storageKey={photo.storageKey} size="full" style={styles.image} />
            <PhotoCaption photo={photo} />
          </Card>
        </CommentScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  image: { aspectRatio: 16 / 9 },
});
