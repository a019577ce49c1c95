import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { usePhotos } from '@/hooks/usePhotos';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import type { Album, Photo } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/formatCount';

/** An album's thumbnails. The next page loads as the end comes near. */
export function PhotoGrid({ album }: { album: Album }) {
  const query = usePhotos(album.id);
  const refreshControl = useRefreshControl(useRefetchActiveQueries());
  const columnCount = useIsWideLayout() ? 4 : 3;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const footer = query.hasNextPage ? (
    <Button
      variant="link"
      label="Show more photos"
      isLoading={query.isFetching}
      onPress={loadNextPage}
    />
  ) : (
    <Text variant="label" tone="muted" style={styles.summary}>
      {formatCount(album.photoCount, 'photo')} · {album.year}
    </Text>
  );

  return (
    <QueryView query={query}>
      {(photos) =>
        photos.length === 0 ? (
          <EmptyState
            icon="image"
            title="No photos yet"
            message="Everyone in the family can add photos here."
          />
        ) : (
          <FlashList
            data={photos}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => <PhotoTile photo={item} index={index} />}
            // The default would keep a newly added photo above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            ListFooterComponent={footer}
          />
        )
      }
    </QueryView>
  );
}

function PhotoTile({ photo, index }: { photo: Photo; index: number }) {
  return (
    <Touchable
      aria-label={`Photo ${index + 1}, by ${photo.uploaderDisplayName}`}
      onPress={() => router.push(`/albums/${photo.albumId}/${photo.id}`)}
      style={styles.tile}
    >
      <MediaImage storageKey={photo.storageKey} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 1 },
  image: { aspectRatio: 1 },
  summary: { padding: spacing.lg, textAlign: 'center' },
});
