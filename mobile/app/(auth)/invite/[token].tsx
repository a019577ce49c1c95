import { useLocalSearchParams } from 'expo-router';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { ExitButton } from '@/components/auth/ExitButton';
import { InviteOffer } from '@/components/auth/InviteOffer';
import { QueryView } from '@/components/ui/QueryView';
import { useInvitePreview } from '@/hooks/useInvites';
import { getApiError, getErrorMessage, isPermanentError } from '@/services/api/errors';

export default function InviteScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const inviteQuery = useInvitePreview(token);

  if (isPermanentError(inviteQuery.error)) {
    return (
      <AuthScreen {...describeRefusal(inviteQuery.error)}>
        <ExitButton />
      </AuthScreen>
    );
  }

  if (inviteQuery.data) return <InviteOffer invite={inviteQuery.data} />;

  return (
    <AuthScreen>
      <QueryView query={inviteQuery}>{() => null}</QueryView>
      {!inviteQuery.isFetching && <ExitButton inviteToken={token} />}
    </AuthScreen>
  );
}

function describeRefusal(error: unknown) {
  return getApiError(error)?.code === 'invite_expired'
    ? { title: 'Invite expired', subtitle: 'Ask the person who invited you for a new link.' }
    : { title: 'This invite can’t be used', subtitle: getErrorMessage(error) };
}
