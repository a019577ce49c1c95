import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentGroup } from '@/hooks/useGroups';
import { canManageProperty, isAdmin } from '@/utils/roles';

type AdminOnlyProps = {
  title: string;
  /** Also admits the admins of this property. */
  propertyId?: string;
  children: ReactNode;
};

/** Replaces an admin screen with an explanation when another member opens a link to it. */
export function AdminOnly({ title, propertyId, children }: AdminOnlyProps) {
  const group = useCurrentGroup();
  if (propertyId ? canManageProperty(group, propertyId) : isAdmin(group)) return children;
  return (
    <Screen header={<ScreenHeader title={title} fallbackHref="/more" />}>
      <EmptyState
        icon="lock-closed"
        title="Only an admin can open this"
        message={`Ask an admin of ${group.name}.`}
      />
    </Screen>
  );
}
