import { router } from 'expo-router';

import { NoPropertiesState } from '@/components/property/NoPropertiesState';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useMembers } from '@/hooks/useMembers';
import { useProperties } from '@/hooks/useProperties';
import { isAdmin } from '@/utils/roles';

/** Shows a new group its next step: add a property, then invite someone. */
export function SetupPrompt() {
  const group = useCurrentGroup();
  const { data: properties } = useProperties();
  const { data: members } = useMembers();

  if (properties?.length === 0) {
    return (
      <Card>
        <NoPropertiesState />
      </Card>
    );
  }
  if (properties && isAdmin(group) && members?.length === 1) {
    return (
      <Banner
        tone="info"
        icon="people"
        title="Bring in the family"
        message="Only you can see this calendar so far."
        action={{ label: 'Invite', onPress: () => router.push('/members') }}
      />
    );
  }
  return null;
}
