import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateOperations } from '@/services/query/invalidate';
import { getStaleQueries } from '@/services/realtime/invalidations';
import { openSocket } from '@/services/realtime/socket';
import { clearSocketFailures, recordSocketFailure } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';

/** Refetches queries as the server reports changes, while the app is online in the foreground. */
export function useRealtime(): void {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    const closeSocket = openSocket(token, {
      onOpen: () => {
        clearSocketFailures();
        // Events are not replayed, so anything may have changed while there was no socket.
        void queryClient.invalidateQueries();
      },
      onDisconnect: () => {
        recordSocketFailure();
        // The server disconnects when a session or a membership ends; this request reveals which.
        void invalidateOperations(queryClient, ['listGroups']);
      },
      onEvent: (event) => invalidateOperations(queryClient, getStaleQueries(event.type)),
    });
    return () => {
      closeSocket();
      clearSocketFailures();
    };
  }, [queryClient, token, isOnline, isForeground]);
}
