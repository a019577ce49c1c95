import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useDeleteAlbum, useUpdateAlbum } from '@/hooks/useAlbums';
import type { Album } from '@/services/api/generated';
import { formatCount } from '@/utils/formatCount';
import { navigateBack } from '@/utils/navigation';

import { AlbumSheet } from './AlbumSheet';

type AlbumMenuProps = { album: Album; isOpen: boolean; onClose: () => void };

/** Edits or deletes an album. */
export function AlbumMenu({ album, isOpen, onClose }: AlbumMenuProps) {
  const updateAlbum = useUpdateAlbum();
  const deleteAlbum = useDeleteAlbum();
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const path = { albumId: album.id };

  const actions: SheetAction[] = [
    { label: 'Change title or year', icon: 'pencil', onPress: () => setIsEditing(true) },
  ];
  if (album.canDelete) {
    actions.push({
      label: 'Delete album',
      icon: 'trash',
      isDestructive: true,
      onPress: () => setIsConfirmingDelete(true),
    });
  }

  async function handleDelete() {
    await deleteAlbum.mutateAsync({ path });
    showToast('Album deleted');
    navigateBack('/photos');
  }

  return (
    <>
      <ActionSheet isOpen={isOpen} title={album.title} actions={actions} onClose={onClose} />
      <AlbumSheet
        isOpen={isEditing}
        album={album}
        onSubmit={(body) => updateAlbum.mutateAsync({ path, body })}
        onClose={() => setIsEditing(false)}
      />
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={`Delete ${album.title}?`}
        message={
          album.photoCount === 0
            ? 'The album is deleted for everyone.'
            : `Its ${formatCount(album.photoCount, 'photo')} and any comments are deleted for everyone. This can’t be undone.`
        }
        confirmLabel="Delete"
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
