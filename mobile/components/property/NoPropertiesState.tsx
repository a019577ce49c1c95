import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentGroup } from '@/hooks/useGroups';
import { isAdmin } from '@/utils/roles';

/** Replaces content that needs a property while the group has none. */
export function NoPropertiesState() {
  const group = useCurrentGroup();

  if (!isAdmin(group)) {
    return (
      <EmptyState
        icon="home"
        title="No properties yet"
        message="Ask an admin of your family to add the place you share."
      />
    );
  }
  return (
    <EmptyState
      icon="home"
      title="Add your first property"
      message="Name the place you share, and everyone can start booking."
      action={{ label: 'Add property', onPress: () => router.push('/properties/new') }}
    />
  );
}
