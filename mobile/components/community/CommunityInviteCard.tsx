import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ShareLink } from '@/components/ui/ShareLink';
import { showErrorToast } from '@/components/ui/showErrorToast';
import { Text } from '@/components/ui/Text';
import { useCreateCommunityInvite, useRevokeCommunityInvite } from '@/hooks/useCommunity';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Community } from '@/services/api/generated';
import { spacing } from '@/theme';
import { toDeviceDateTime } from '@/utils/dates';
import { formatLocalDateTime } from '@/utils/formatDate';

/** Creates, shares or revokes the current group's link to its community. */
export function CommunityInviteCard({ community: { name, invite } }: { community: Community }) {
  const path = { groupId: useCurrentGroup().id };
  const createInvite = useCreateCommunityInvite();
  const revokeInvite = useRevokeCommunityInvite();
  return (
    <Card style={styles.card}>
      <Text variant="label" tone="muted">
        An admin of another family opens the link to join.{' '}
        {invite
          ? `Expires ${formatLocalDateTime(toDeviceDateTime(invite.expiresAt))}.`
          : 'It works for 7 days.'}
      </Text>
      {invite ? (
        <>
          <ShareLink url={invite.url} message={`Join ${name} on Kinstay:`} />
          <ConfirmButton
            variant="link"
            label="Revoke link"
            title="Revoke this link?"
            message="It stops working at once. Families that have already joined stay."
            confirmLabel="Revoke"
            onConfirm={() => revokeInvite.mutateAsync({ path })}
          />
        </>
      ) : (
        <Button
          icon="link"
          label="Create a link"
          onPress={() => createInvite.mutateAsync({ path }).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
