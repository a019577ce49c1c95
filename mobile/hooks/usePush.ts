import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { isPermanentError } from '@/services/api/errors';
import { registerDeviceMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import {
  getPushPermission,
  requestPushPermission,
  watchPushTaps,
  watchPushToken,
} from '@/services/push';
import { selectGroup } from '@/stores/session';

const permissionOptions = queryOptions({
  queryKey: ['pushPermission'],
  queryFn: getPushPermission,
  networkMode: 'always',
  // Read again on every return to the app, which may be from the system settings.
  staleTime: 0,
});

/** Returns this device's permission, or undefined until it has been read. */
export function usePushPermission() {
  return useQuery(permissionOptions).data;
}

export function useRequestPushPermission() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestPushPermission,
    onSuccess: (permission) => queryClient.setQueryData(permissionOptions.queryKey, permission),
  });
}

/** Keeps the server informed of this session's push token, while push is permitted. */
export function useDeviceRegistration(): void {
  const isPermitted = usePushPermission() === 'granted';
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = useMutation({
    ...registerDeviceMutation(),
    // Until this succeeds, the token may belong to an account that signed out offline.
    retry: (_failureCount, error) => !isPermanentError(error),
  });

  useEffect(() => {
    if (!isPermitted || !isOnline) return;
    return watchPushToken((device) => registerDevice({ body: device }));
  }, [isPermitted, isOnline, registerDevice]);
}

/** Opens the screen of a tapped push, in its group. */
export function usePushNavigation(): void {
  useEffect(() => watchPushTaps(openPushPath), []);
}

function openPushPath(path: string): void {
  // At a cold start, the layout needs the group before any screen can read it from the path.
  const groupId = new URLSearchParams(path.split('?')[1]).get('groupId');
  if (groupId) selectGroup(groupId);
  router.navigate(path);
}
