import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from '@/services/secureStorage';

type Session = { token: string; userId: string };

type SessionState = {
  session: Session | null;
  selectedGroupId: string | null;
  /** The link that sign-in interrupted. It is stored because the emailed link opens a new tab. */
  returnHref: string | null;
  /** Whether the user chose to sign out since the app started. */
  hasSignedOut: boolean;
};

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      session: null,
      selectedGroupId: null,
      returnHref: null,
      hasSignedOut: false,
    }),
    {
      name: 'kinstay.session',
      storage: createJSONStorage(() => secureStorage),
      partialize: ({ hasSignedOut, ...storedState }) => storedState,
    },
  ),
);

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session });
}

/** Forgets the session at the user's request. */
export function endSession(): void {
  useSessionStore.setState({ ...useSessionStore.getInitialState(), hasSignedOut: true });
}

/** Forgets a session that the server no longer accepts. */
export function expireSession(): void {
  useSessionStore.setState({ session: null });
}

export function selectGroup(groupId: string): void {
  useSessionStore.setState({ selectedGroupId: groupId });
}

export function setReturnHref(returnHref: string | null): void {
  useSessionStore.setState({ returnHref });
}
