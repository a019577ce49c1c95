import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Logo } from '@/components/ui/Logo';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { sizes, spacing } from '@/theme';

import { GroupSwitcher } from './GroupSwitcher';
import { ThemeToggle } from './ThemeToggle';

const AVATAR_MARGIN = 6;

/** The top bar of every tab. */
export function AppHeader() {
  const user = useCurrentUser();
  return (
    <HeaderBar
      sideWidth={2 * sizes.touchTarget + AVATAR_MARGIN}
      left={
        <View style={styles.logo}>
          <Logo />
        </View>
      }
      center={<GroupSwitcher />}
      right={
        <>
          <ThemeToggle />
          <Touchable
            aria-label="Your profile"
            onPress={() => router.push('/profile')}
            style={styles.avatar}
          >
            <Avatar name={user.displayName} url={user.avatarUrl} />
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  logo: { marginLeft: 10 },
  avatar: { padding: spacing.xs, marginRight: AVATAR_MARGIN },
});
