import { ContentMenu } from '@/components/content/ContentMenu';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useDeletePhoto } from '@/hooks/usePhotos';
import type { Photo } from '@/services/api/generated';
import { isAdmin } from '@/utils/roles';

/** The overflow menu of a photo. Its uploader or an admin can delete it. */
export function PhotoMenu({ photo }: { photo: Photo }) {
  const user = useCurrentUser();
  const group = useCurrentGroup();
  const deletePhoto = useDeletePhoto();
  const deletion = {
    message: 'It is deleted for everyone, with its comments. This can’t be undone.',
    onConfirm: () => deletePhoto.mutateAsync({ path: { photoId: photo.id } }),
  };
  return (
    <ContentMenu
      tone="default"
      target={{ targetType: 'photo', targetId: photo.id }}
      author={{ id: photo.uploaderId, displayName: photo.uploaderDisplayName }}
      deletion={photo.uploaderId === user.id || isAdmin(group) ? deletion : undefined}
    />
  );
}
