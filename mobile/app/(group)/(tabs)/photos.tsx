import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumList } from '@/components/album/AlbumList';
import { AlbumSheet } from '@/components/album/AlbumSheet';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAlbums, useCreateAlbum } from '@/hooks/useAlbums';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { AlbumInput } from '@/services/api/generated';
import { spacing } from '@/theme';

export default function PhotosScreen() {
  const group = useCurrentGroup();
  const query = useAlbums();
  const createAlbum = useCreateAlbum();
  const [isCreating, setIsCreating] = useState(false);

  async function handleCreate(body: AlbumInput) {
    const album = await createAlbum.mutateAsync({ path: { groupId: group.id }, body });
    router.push(`/albums/${album.id}`);
  }

  return (
    <Screen scrollable={false}>
      <View style={styles.toolbar}>
        <Text role="heading" variant="title">
          Photos
        </Text>
        <IconButton
          variant="filled"
          icon="add"
          label="New album"
          onPress={() => setIsCreating(true)}
        />
      </View>
      <QueryView query={query}>
        {(albums) => (
          <AlbumList
            albums={albums}
            onRefresh={query.refetch}
            onCreate={() => setIsCreating(true)}
          />
        )}
      </QueryView>
      <AlbumSheet
        isOpen={isCreating}
        onSubmit={handleCreate}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 14,
    paddingLeft: spacing.lg,
    paddingRight: 14,
  },
});
