import { useLocalSearchParams } from 'expo-router';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { ExitButton } from '@/components/auth/ExitButton';
import { OpenInAppButton } from '@/components/auth/OpenInAppButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useVerifySignIn } from '@/hooks/useAuth';
import { getErrorMessage, isPermanentError } from '@/services/api/errors';

/** The emailed link's page. It waits for a press, because mail scanners also load the link. */
export default function VerifyScreen() {
  const { token = '', invite } = useLocalSearchParams<{ token?: string; invite?: string }>();
  const { mutate: verifySignIn, error, isPending } = useVerifySignIn();

  if (!token || isPermanentError(error)) {
    return (
      <AuthScreen
        title="This link no longer works"
        subtitle="A sign-in link works once, for 10 minutes."
      >
        <ExitButton inviteToken={invite} />
      </AuthScreen>
    );
  }

  const linkQuery = new URLSearchParams(invite ? { token, invite } : { token });

  return (
    <AuthScreen title="Sign in to Kinstay" subtitle="One more tap and you’re in.">
      {error && <Banner tone="danger" title={getErrorMessage(error)} />}
      <Button
        label="Continue"
        isLoading={isPending}
        onPress={() => verifySignIn({ body: { token, inviteToken: invite } })}
      />
      <OpenInAppButton path={`verify?${linkQuery}`} />
    </AuthScreen>
  );
}
