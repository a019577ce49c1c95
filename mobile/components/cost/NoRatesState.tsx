import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentGroup } from '@/hooks/useGroups';
import { canManageCosts, isAdmin } from '@/utils/roles';

/** Says that cost sharing is off, and how the current user's role can turn it on. */
export function NoRatesState({ onOpenRates }: { onOpenRates: () => void }) {
  const group = useCurrentGroup();
  const heading = { icon: 'wallet', title: 'Cost sharing is off' } as const;

  if (canManageCosts(group)) {
    return (
      <EmptyState
        {...heading}
        message="Set a nightly rate to turn it on. Each new stay is then charged to whoever booked it."
        action={{ label: 'Go to Rates', onPress: onOpenRates }}
      />
    );
  }
  if (isAdmin(group)) {
    return (
      <EmptyState
        {...heading}
        message="A financial admin turns it on by setting a nightly rate here. You can give that role to anyone, yourself included."
        action={{ label: 'Choose a financial admin', onPress: () => router.push('/members') }}
      />
    );
  }
  return <EmptyState {...heading} message="Your family doesn’t charge for stays in Kinstay." />;
}
