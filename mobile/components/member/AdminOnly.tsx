import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentGroup } from '@/hooks/useGroups';
import { isAdmin } from '@/utils/roles';

type AdminOnlyProps = { title: string; children: ReactNode };

/** Replaces an admin screen with an explanation when another member opens a link to it. */
export function AdminOnly({ title, children }: AdminOnlyProps) {
  const group = useCurrentGroup();
  if (isAdmin(group)) return children;
  return (
    <Screen header={<ScreenHeader title={title} fallbackHref="/more" />}>
      <EmptyState
        icon="lock-closed"
        title="Only an admin can change this"
        message={`Ask an admin of ${group.name}.`}
      />
    </Screen>
  );
}
