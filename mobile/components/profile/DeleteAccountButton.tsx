import { StyleSheet, View } from 'react-native';

import { ConfirmWithPreviewButton } from '@/components/ui/ConfirmWithPreviewButton';
import { showToast } from '@/components/ui/Toast';
import { useDeleteAccount, usePreviewAccountDeletion } from '@/hooks/useCurrentUser';
import type { AccountDeletionPreview } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/formatCount';

/** Deletes the signed-in user's account after naming what goes with it. */
export function DeleteAccountButton() {
  const preview = usePreviewAccountDeletion();
  const deleteAccount = useDeleteAccount();

  async function handleConfirm() {
    await deleteAccount.mutateAsync({});
    showToast('Your account is deleted');
  }

  return (
    <View style={styles.section}>
      <ConfirmWithPreviewButton
        label="Delete account"
        preview={preview}
        title="Delete your account?"
        getMessage={describeDeletion}
        confirmLabel="Delete for good"
        onConfirm={handleConfirm}
      />
    </View>
  );
}

function describeDeletion({ cancelledBookingCount, deletedGroupNames }: AccountDeletionPreview) {
  return [
    'Your profile, posts, comments and album photos are deleted. This can’t be undone.',
    cancelledBookingCount > 0 &&
      `${formatCount(cancelledBookingCount, 'upcoming stay')} will be cancelled.`,
    ...deletedGroupNames.map(
      (name) => `${name} has no other members, so it is deleted with everything in it.`,
    ),
    'Past stays, visits and costs that you share with others remain under “Former member”.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.xl },
});
