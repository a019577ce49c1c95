import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingUploadTiles } from '@/components/media/PendingUploadTiles';
import { UploadBanners } from '@/components/media/UploadBanners';
import { UploadGuard } from '@/components/media/UploadGuard';
import { PersonSummary, SUMMARY_AVATAR_SIZE } from '@/components/member/PersonSummary';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser, useRemoveAvatar, useSetAvatar } from '@/hooks/useCurrentUser';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { radius, useTheme } from '@/theme';

/** The signed-in user's summary, with an avatar that can be changed or removed. */
export function AvatarEditor() {
  const { colors } = useTheme();
  const { displayName, email, avatarUrl } = useCurrentUser();
  const setAvatar = useSetAvatar();
  const removeAvatar = useRemoveAvatar();
  const uploads = usePhotoUploads(({ storageKey }) =>
    setAvatar.mutateAsync({ body: { storageKey } }),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const pickPhoto = () => uploads.pickPhotos(1);

  const avatarButton = (
    <Touchable
      aria-label={avatarUrl ? 'Change your photo' : 'Add your photo'}
      onPress={avatarUrl ? () => setIsMenuOpen(true) : pickPhoto}
    >
      <Avatar name={displayName} url={avatarUrl} size={SUMMARY_AVATAR_SIZE} />
      <View
        style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]}
      >
        <Icon name="camera" size={16} color={colors.onPrimary} />
      </View>
    </Touchable>
  );

  return (
    <>
      <PersonSummary
        displayName={displayName}
        email={email}
        avatar={
          uploads.pendingUploads.length > 0 ? (
            <PendingUploadTiles uploads={uploads} />
          ) : (
            avatarButton
          )
        }
      />
      <UploadBanners uploads={uploads} />
      <UploadGuard uploads={uploads} />
      <ActionSheet
        isOpen={isMenuOpen}
        title="Your photo"
        actions={[
          { label: 'Choose another photo', icon: 'image', onPress: pickPhoto },
          {
            label: 'Remove photo',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        title="Remove your photo?"
        message="People will see your initials instead."
        confirmLabel="Remove"
        onConfirm={() => removeAvatar.mutateAsync({})}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -2,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
  },
});
