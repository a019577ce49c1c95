import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toast';
import { signOut } from '@/services/api/generated';
import {
  requestSignInMutation,
  verifySignInMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { endSession, selectGroup, startSession } from '@/stores/session';

const SIGN_OUT_TIMEOUT_MS = 5000;

export function useRequestSignIn() {
  return useMutation(requestSignInMutation());
}

/** Starts a session, after which the root layout leaves the sign-in screens. */
export function useVerifySignIn() {
  return useMutation({
    ...verifySignInMutation(),
    onSuccess: ({ token, user, joinedGroupId, inviteError }) => {
      if (joinedGroupId) selectGroup(joinedGroupId);
      if (inviteError) showToast(inviteError.message, 'danger');
      startSession({ token, userId: user.id });
    },
  });
}

/** Signs out on this device, even when the server cannot be reached to revoke the session. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => signOut({ throwOnError: false, timeout: SIGN_OUT_TIMEOUT_MS }),
    onSuccess: endSession,
  });
}
