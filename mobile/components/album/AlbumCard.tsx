import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Album } from '@/services/api/generated';
import { spacing, useTheme } from '@/theme';
import { formatCount } from '@/utils/formatCount';

/** An album's cover, title and photo count. */
export function AlbumCard({ album }: { album: Album }) {
  const { colors } = useTheme();
  const countText =
    album.photoCount === 0 ? 'No photos yet' : formatCount(album.photoCount, 'photo');
  return (
    <Card
      accessibilityLabel={`${album.title}, ${countText}`}
      onPress={() => router.push(`/albums/${album.id}`)}
      style={styles.card}
    >
      {album.coverKey ? (
        <MediaImage storageKey={album.coverKey} style={styles.cover} />
      ) : (
        <View style={[styles.cover, { backgroundColor: colors.primaryTint }]}>
          <Icon name="images" size={32} tone="primary" />
        </View>
      )}
      <View style={styles.text}>
        <Text bold numberOfLines={2}>
          {album.title}
        </Text>
        <Text variant="label" tone="muted">
          {countText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
  text: { padding: spacing.md },
});
