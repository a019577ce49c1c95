import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAcceptInvite } from '@/hooks/useInvites';
import { getErrorMessage } from '@/services/api/errors';
import type { InvitePreview } from '@/services/api/generated';
import { useIsSignedIn } from '@/stores/session';
import { navigateBack } from '@/utils/navigation';

import { AuthScreen } from './AuthScreen';
import { OpenInAppButton } from './OpenInAppButton';

/** Describes a valid invite. Continue joins the group, by way of sign-in when there is no session. */
export function InviteOffer({ invite }: { invite: InvitePreview }) {
  const { token, email, groupName, inviterName } = invite;
  const isSignedIn = useIsSignedIn();
  const acceptInvite = useAcceptInvite();

  function joinGroup() {
    acceptInvite.mutate({ path: { token } });
  }

  function openSignIn() {
    router.push({ pathname: '/sign-in', params: { invite: token, email } });
  }

  return (
    <AuthScreen
      title={`Join ${groupName}`}
      subtitle={`${inviterName} invited you to share the family’s calendar, news and photos on Kinstay.`}
    >
      {acceptInvite.error && <Banner tone="danger" title={getErrorMessage(acceptInvite.error)} />}
      <Button
        label="Continue"
        isLoading={acceptInvite.isPending}
        onPress={isSignedIn ? joinGroup : openSignIn}
      />
      <OpenInAppButton path={`invite/${token}`} />
      {isSignedIn && <Button variant="link" label="Not now" onPress={() => navigateBack()} />}
    </AuthScreen>
  );
}
