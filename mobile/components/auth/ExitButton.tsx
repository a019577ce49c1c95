import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useIsSignedIn } from '@/stores/session';
import { navigateBack } from '@/utils/navigation';

/** Leads on from a link that cannot be used. Signing in still accepts `inviteToken`. */
export function ExitButton({ inviteToken }: { inviteToken?: string }) {
  const isSignedIn = useIsSignedIn();

  if (isSignedIn) return <Button label="Back to Kinstay" onPress={() => navigateBack()} />;

  return (
    <Button
      label="Go to sign-in"
      onPress={() => router.dismissTo({ pathname: '/sign-in', params: { invite: inviteToken } })}
    />
  );
}
