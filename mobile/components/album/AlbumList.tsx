import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TileGrid } from '@/components/ui/TileGrid';
import type { Album } from '@/services/api/generated';
import { spacing } from '@/theme';

import { AlbumCard } from './AlbumCard';

/** A year is at least a third of a screen tall. */
const INITIAL_YEAR_COUNT = 3;

type AlbumListProps = { albums: Album[]; onRefresh: () => Promise<unknown>; onCreate: () => void };

/** The albums of each year under that year's heading. */
export function AlbumList({ albums, onRefresh, onCreate }: AlbumListProps) {
  const years = [...new Set(albums.map(({ year }) => year))];
  return (
    <CardList
      data={years}
      keyExtractor={String}
      initialNumToRender={INITIAL_YEAR_COUNT}
      onRefresh={onRefresh}
      renderItem={({ item: year }) => (
        <View style={styles.year}>
          <SectionHeader title={String(year)} />
          <TileGrid>
            {albums
              .filter((album) => album.year === year)
              .map((album) => (
                <AlbumCard key={album.id} album={album} />
              ))}
          </TileGrid>
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="images"
          title="No albums yet"
          message="Keep the family’s photos together, year by year."
          action={{ label: 'Make an album', onPress: onCreate }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  year: { gap: spacing.md },
});
