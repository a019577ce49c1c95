import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/services/api/generated';
import { photoColors, radius, spacing } from '@/theme';
import { formatCount } from '@/utils/formatCount';

/** A thumbnail in an album's grid, with a badge when the photo has comments. */
export function PhotoTile({ photo, index }: { photo: Photo; index: number }) {
  const { commentCount } = photo;
  const label = `Photo ${index + 1}, by ${photo.uploaderDisplayName}`;
  return (
    <Touchable
      aria-label={commentCount > 0 ? `${label}, ${formatCount(commentCount, 'comment')}` : label}
      onPress={() => router.push(`/albums/${photo.albumId}/${photo.id}`)}
      style={styles.tile}
    >
      <MediaImage storageKey={photo.storageKey} style={styles.image} />
      {commentCount > 0 && (
        <View style={styles.badge}>
          <Icon name="chatbubble" size={11} color={photoColors.onScrim} />
          <Text bold variant="caption" color={photoColors.onScrim}>
            {commentCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 1 },
  image: { aspectRatio: 1 },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: photoColors.scrim,
  },
});
