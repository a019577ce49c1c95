import { Redirect, router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { CurrentGroupContext, useGroups } from '@/hooks/useGroups';
import type { Group } from '@/services/api/generated';
import { selectGroup, useSessionStore } from '@/stores/session';
import { getActiveLink } from '@/utils/activeLink';

import { PendingScreen } from './PendingScreen';

/** Renders `children` for the selected group, after asking for a missing name or selection. */
export function CurrentGroupProvider({ children }: { children: ReactNode }) {
  const user = useCurrentUser();
  const groupsQuery = useGroups();
  const group = useSelectedGroup(groupsQuery.data ?? []);

  if (!user.displayName) return <Redirect href="/welcome" />;
  if (!groupsQuery.data) return <PendingScreen query={groupsQuery} />;
  if (!group) return <Redirect href="/groups" />;

  // The key discards screen state, such as a chosen property, that belongs to another group.
  return (
    <CurrentGroupContext key={group.id} value={group}>
      {children}
    </CurrentGroupContext>
  );
}

/** Returns the group that `?groupId=` names, else the last one selected, else the only one. */
function useSelectedGroup(groups: Group[]): Group | undefined {
  const linkedGroupId = useNavigationState((state) => getActiveLink(state).groupId);
  const selectedGroupId = useSessionStore((state) => state.selectedGroupId);
  const group =
    groups.find(({ id }) => id === linkedGroupId) ??
    groups.find(({ id }) => id === selectedGroupId) ??
    (groups.length === 1 ? groups[0] : undefined);
  const groupId = group?.id;

  useEffect(() => {
    if (!groupId) return;
    selectGroup(groupId);
    // Left in the URL, the parameter would override every later selection.
    if (groupId === linkedGroupId) router.setParams({ groupId: undefined });
  }, [groupId, linkedGroupId]);

  return group;
}
