import { Stack } from 'expo-router';

import { CurrentGroupProvider } from '@/components/app/CurrentGroupProvider';
import { CurrentUserProvider } from '@/components/app/CurrentUserProvider';
import { useOpenReturnLink } from '@/hooks/useReturnLink';

/** Screens that show one group's data. */
export default function GroupLayout() {
  return (
    <CurrentUserProvider>
      <CurrentGroupProvider>
        <GroupNavigator />
      </CurrentGroupProvider>
    </CurrentUserProvider>
  );
}

function GroupNavigator() {
  useOpenReturnLink();

  // The first screen is the initial route. The others need no entry here.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
