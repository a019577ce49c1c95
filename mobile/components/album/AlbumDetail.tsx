import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PendingUploadTiles } from '@/components/media/PendingUploadTiles';
import { UploadBanners } from '@/components/media/UploadBanners';
import { UploadGuard } from '@/components/media/UploadGuard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { useAddPhoto } from '@/hooks/usePhotos';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import type { Album } from '@/services/api/generated';
import { spacing } from '@/theme';

import { AlbumMenu } from './AlbumMenu';
import { PhotoGrid } from './PhotoGrid';

const MAX_PHOTOS_PER_UPLOAD = 20;

/** An album's photos, with the uploads in progress below them. */
export function AlbumDetail({ album }: { album: Album }) {
  const addPhoto = useAddPhoto();
  const uploads = usePhotoUploads((body) =>
    addPhoto.mutateAsync({ path: { albumId: album.id }, body }),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuAction: HeaderAction = {
    label: 'Album options',
    icon: 'ellipsis-horizontal',
    onPress: () => setIsMenuOpen(true),
  };

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={album.title}
          fallbackHref="/photos"
          action={album.canEdit ? menuAction : undefined}
        />
      }
      footer={
        <>
          {uploads.pendingUploads.length > 0 && (
            <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.stripContent}>
              <PendingUploadTiles uploads={uploads} />
            </ScrollView>
          )}
          <UploadBanners uploads={uploads} />
          <Button
            icon="add"
            label="Add photos"
            onPress={() => void uploads.pickPhotos(MAX_PHOTOS_PER_UPLOAD)}
          />
        </>
      }
    >
      <PhotoGrid album={album} />
      <AlbumMenu album={album} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      <UploadGuard uploads={uploads} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The padding is inside the scroll view, which would otherwise clip the remove buttons.
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  stripContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
