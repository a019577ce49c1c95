import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/useAuth';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Names the account, so that someone who used the wrong address can see it and start again. */
export function SignedInNote() {
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <View style={styles.note}>
      <Text variant="label" tone="muted" style={styles.text}>
        Signed in as {user.email}
      </Text>
      <Button variant="link" label="Sign out" onPress={() => signOut.mutateAsync()} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center' },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
