import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { usePhotos } from '@/hooks/usePhotos';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import type { Album } from '@/services/api/generated';
import { loadNextPage } from '@/services/query/paging';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/formatCount';

import { PhotoTile } from './PhotoTile';

/** An album's thumbnails. The next page loads as the end comes near. */
export function PhotoGrid({ album }: { album: Album }) {
  const query = usePhotos(album.id);
  const refreshControl = useRefreshControl(useRefetchActiveQueries());
  const columnCount = useIsWideLayout() ? 4 : 3;

  const footer = query.hasNextPage ? (
    <NextPageButton query={query} label="Show more photos" />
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
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={2}
            ListFooterComponent={footer}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, textAlign: 'center' },
});
