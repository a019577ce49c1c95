import { findFocusedRoute, type NavigationState } from 'expo-router/react-navigation';

/**
 * Describes the link that `state` is opening. The router's URL hooks cannot: they omit a screen
 * and its parameters until every layout above it has rendered its navigator.
 */
export function getActiveLink(state: NavigationState) {
  const route = findFocusedRoute(state);
  const { groupId }: { groupId?: string } = route?.params ?? {};
  return { href: route?.path, groupId, isPublic: route?.name.startsWith('(auth)/') ?? false };
}
