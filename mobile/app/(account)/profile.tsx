import { useState } from 'react';

import { AvatarEditor } from '@/components/profile/AvatarEditor';
import { DeleteAccountButton } from '@/components/profile/DeleteAccountButton';
import { DisplayNameSheet } from '@/components/profile/DisplayNameSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSignOut } from '@/hooks/useAuth';
import { useTheme } from '@/theme';

export default function ProfileScreen() {
  const { colors } = useTheme();
  const signOut = useSignOut();
  const [isEditingName, setIsEditingName] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <AvatarEditor />
      <ListCard>
        <ListRow
          title="Change name"
          subtitle="How your relatives see you"
          leading={<IconTile icon="pencil" />}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          title="Sign out"
          subtitle="On this device only"
          leading={<IconTile icon="log-out" color={colors.danger} />}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListCard>
      <DeleteAccountButton />
      <DisplayNameSheet isOpen={isEditingName} onClose={() => setIsEditingName(false)} />
      <ConfirmDialog
        isOpen={isConfirmingSignOut}
        title="Sign out?"
        message="What is saved on this device for offline use is erased. You sign in again with a code by email."
        confirmLabel="Yes, sign out"
        onConfirm={() => signOut.mutateAsync()}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
