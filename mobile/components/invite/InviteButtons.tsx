import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Invite, InviteKind } from '@/services/api/generated';
import { spacing } from '@/theme';

import { EmailInviteSheet } from './EmailInviteSheet';
import { LinkInviteSheet } from './LinkInviteSheet';
import { PendingInviteSheet } from './PendingInviteSheet';

/** The two ways to invite someone, with their sheets. */
export function InviteButtons({ onCreated }: { onCreated: () => void }) {
  const [openKind, setOpenKind] = useState<InviteKind | null>(null);
  const [linkInvite, setLinkInvite] = useState<Invite | null>(null);

  function handleLinkCreated(invite: Invite) {
    setLinkInvite(invite);
    onCreated();
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Share a link"
          onPress={() => setOpenKind('link')}
          style={styles.button}
        />
        <Button
          label="Invite by email"
          onPress={() => setOpenKind('email')}
          style={styles.button}
        />
      </View>
      <EmailInviteSheet
        isOpen={openKind === 'email'}
        onCreated={onCreated}
        onClose={() => setOpenKind(null)}
      />
      <LinkInviteSheet
        isOpen={openKind === 'link'}
        onCreated={handleLinkCreated}
        onClose={() => setOpenKind(null)}
      />
      {linkInvite && (
        <PendingInviteSheet invite={linkInvite} onClosed={() => setLinkInvite(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
