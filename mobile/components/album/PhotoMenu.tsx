import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useDeletePhoto } from '@/hooks/usePhotos';
import type { Photo } from '@/services/api/generated';
import { isAdmin } from '@/utils/roles';

/** The overflow menu of a photo. */
export function PhotoMenu({ photo }: { photo: Photo }) {
  const user = useCurrentUser();
  const group = useCurrentGroup();
  const deletePhoto = useDeletePhoto();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (photo.uploaderId !== user.id && !isAdmin(group)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Photo options"
        tone="default"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title="Photo"
        actions={[
          {
            label: 'Delete photo',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title="Delete this photo?"
        message="It is deleted for everyone, with its comments. This can’t be undone."
        confirmLabel="Delete"
        onConfirm={() => deletePhoto.mutateAsync({ path: { photoId: photo.id } })}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
