import { Stack } from 'expo-router';

import { CurrentUserProvider } from '@/components/app/CurrentUserProvider';

/** Screens that need a session but no group. */
export default function AccountLayout() {
  return (
    <CurrentUserProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </CurrentUserProvider>
  );
}
